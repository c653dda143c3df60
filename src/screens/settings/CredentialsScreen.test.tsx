import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/checkout';
import { buildCredential } from '../../../test/factories/finance';
import { buildMember } from '../../../test/factories/member';
import type { ApiRequest } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { CredentialsScreen } from './CredentialsScreen';

const routes = {
  'GET /credentials': ({ query }: ApiRequest) => buildPage(query.scope === 'team' ? [buildCredential()] : []),
};

test("an admin is offered to revoke a colleague's credential", async () => {
  await renderScreen(CredentialsScreen, { routes });

  fireEvent.press(screen.getByRole('tab', { name: 'Whole team' }));

  expect(await screen.findByRole('button', { name: 'Revoke Medical license' })).toBeOnTheScreen();
});

test('a rejected credential leads to a new upload of its type', async () => {
  const member = buildMember();
  const credential = buildCredential({ memberId: member.id, status: 'rejected', rejectionReason: 'Not legible.' });
  const { navigationActions } = await renderScreen(CredentialsScreen, {
    member,
    routes: { 'GET /credentials': buildPage([credential]) },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Upload again' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'CredentialForm', params: { type: credential.type } } }]);
});

test('a rejected credential that was replaced offers no new upload', async () => {
  const member = buildMember();
  const credentials = [
    buildCredential({ memberId: member.id, status: 'pending' }),
    buildCredential({ memberId: member.id, status: 'rejected', rejectionReason: 'Not legible.' }),
  ];

  await renderScreen(CredentialsScreen, { member, routes: { 'GET /credentials': buildPage(credentials) } });

  await screen.findByText('Not legible.');
  expect(screen.queryByRole('button', { name: 'Upload again' })).not.toBeOnTheScreen();
});
