import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/checkout';
import { buildPolicy } from '../../../test/factories/governance';
import { buildMember } from '../../../test/factories/member';
import { renderScreen } from '../../../test/support/renderScreen';
import { PoliciesScreen } from './PoliciesScreen';

test('a block shows its reason', async () => {
  await renderScreen(PoliciesScreen, { routes: { 'GET /policies': buildPage([buildPolicy()]) } });

  expect(await screen.findByText('Blocked · Ask Facilities')).toBeOnTheScreen();
});

test('a member who is not an admin has no access', async () => {
  await renderScreen(PoliciesScreen, { member: buildMember({ roles: ['buyer'] }) });

  expect(screen.getByText("You don't have access")).toBeOnTheScreen();
});

test.each([
  ['costCentres', 'Cost centres'],
  ['unknown', 'Buying'],
])('the section "%s" in the route selects %s', async (section, expectedTab) => {
  await renderScreen(PoliciesScreen, { params: { section } });

  expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
});
