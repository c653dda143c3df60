import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../test/factories/member';
import { buildTeamMember, buildTeamPage } from '../../../test/factories/team';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Role } from '../../types/member';
import { MenuScreen } from './MenuScreen';

const ROW_NAMES = ['Orders', 'Approvals', 'Lists', 'Receive a delivery', 'Dashboard', 'Team', 'Policies', 'Settings'];

const routes = {
  'GET /approvals/count': { waitingCount: 3 },
  'GET /team/members': buildTeamPage([buildTeamMember(), buildTeamMember()]),
  'GET /accounting': { failedCount: 1 },
};

test.each<[Role, string[]]>([
  ['buyer', ['Orders', 'Lists', 'Receive a delivery', 'Settings']],
  ['approver', ['Orders', 'Approvals', 'Lists', 'Settings']],
  ['admin', ROW_NAMES],
])('the %s role sees only its own rows', async (role, expectedRowNames) => {
  await renderScreen(MenuScreen, { member: buildMember({ roles: [role] }), routes });

  expect(ROW_NAMES.filter(name => screen.queryByText(name))).toEqual(expectedRowNames);
});

test('Approvals shows the waiting count', async () => {
  await renderScreen(MenuScreen, { routes });

  expect(await screen.findByRole('button', { name: 'Approvals, 3 waiting' })).toBeOnTheScreen();
});

test('Settings shows a failed accounting sync', async () => {
  await renderScreen(MenuScreen, { routes });

  expect(await screen.findByText('Sync failed')).toBeOnTheScreen();
});
