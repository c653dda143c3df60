import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/checkout';
import { buildCredential } from '../../../test/factories/finance';
import type { ApiRequest } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { CredentialsScreen } from './CredentialsScreen';

const routes = {
  'GET /credentials': ({ query }: ApiRequest) => buildPage(query.scope === 'team' ? [buildCredential()] : []),
  'GET /credential-types': buildPage([{ type: 'medical_license', label: 'Medical license' }]),
};

test("an admin is offered to revoke a colleague's credential", async () => {
  await renderScreen(CredentialsScreen, { routes });

  fireEvent.press(screen.getByRole('tab', { name: 'Whole team' }));

  expect(await screen.findByRole('button', { name: 'Revoke Medical license' })).toBeOnTheScreen();
});

test('a link from a product names the credential that it needs', async () => {
  await renderScreen(CredentialsScreen, { routes, params: { type: 'medical_license' } });

  expect(await screen.findByText('Medical license needed')).toBeOnTheScreen();
});
