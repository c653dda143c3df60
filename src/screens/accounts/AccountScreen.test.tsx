import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../test/factories/member';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { fillField, pressButton } from '../../../test/support/userActions';
import { AccountScreen } from './AccountScreen';

test('a saved name shows on the screen', async () => {
  const member = buildMember();
  await renderScreen(AccountScreen, { member, routes: { 'PATCH /me': { ...member, displayName: 'Dana Lee' } } });
  await pressButton(/Name/);
  await fillField('Your name', 'Dana Lee');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Dana Lee' })).toBeOnTheScreen();
});

test('a wrong current password is explained beside its field', async () => {
  const refusal = buildErrorReply(422, 'invalid_input', 'Invalid.', { fields: { currentPassword: 'Wrong password.' } });
  await renderScreen(AccountScreen, { routes: { 'PUT /me/password': refusal } });
  await pressButton(/Change password/);
  await fillField('Current password', 'a guess');
  await fillField('New password', 'a long new password');

  await pressButton('Save password');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
});

test('the last admin who deletes their account is led to closing the business', async () => {
  const routes = { 'POST /me/delete': buildErrorReply(409, 'last_admin', "You're the last admin.") };
  const { navigationActions } = await renderScreen(AccountScreen, { routes });
  await pressButton(/Delete account/);
  await fillField('Your password', 'correct horse');
  await pressButton('Delete my account');

  await pressButton(/Close the business/);

  expect(navigationActions).toMatchObject([{ payload: { name: 'BusinessProfile' } }]);
});
