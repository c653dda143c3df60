import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSession } from '../../../test/factories/member';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/userActions';
import { SignInScreen } from './SignInScreen';

function submitCredentials(email: string) {
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signing in stores the tokens in the keychain', async () => {
  const { device } = await renderScreen(SignInScreen, { member: null, routes: { 'POST /auth/login': buildSession() } });

  submitCredentials(' dana@example.com ');

  await waitFor(async () => expect(await device.tokenStorage.getTokens()).toMatchObject({ refreshToken: 'refresh-1' }));
});

test('a malformed e-mail address is explained beside its field', async () => {
  await renderScreen(SignInScreen, { member: null });

  submitCredentials('dana');

  expect(await screen.findByText('Enter an e-mail like you@company.com.')).toBeOnTheScreen();
});

test("a refusal shows the server's message and keeps the input", async () => {
  const refusal = buildErrorReply(401, 'invalid_credentials', "That e-mail and password don't match.");
  await renderScreen(SignInScreen, { member: null, routes: { 'POST /auth/login': refusal } });

  submitCredentials('dana@example.com');

  expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('dana@example.com');
});

test('a wrong password does not offer to delete the account', async () => {
  const refusal = buildErrorReply(401, 'invalid_credentials', 'Wrong password.');
  await renderScreen(SignInScreen, { member: null, routes: { 'POST /auth/login': refusal } });

  submitCredentials('dana@example.com');

  await screen.findByText('Wrong password.');
  expect(screen.queryByRole('button', { name: 'Delete this account' })).toBeNull();
});

test('a deletion names the refused account, even after the e-mail field is edited', async () => {
  const routes = { 'POST /auth/login': buildErrorReply(403, 'no_business', 'No business.'), 'POST /users/delete': {} };
  const { api } = await renderScreen(SignInScreen, { member: null, routes });
  submitCredentials('dana@example.com');
  await screen.findByText('No business.');
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), 'sam@example.com');

  await pressButton('Delete this account');
  await pressButton('Delete my account');

  await waitFor(() => expect(screen.queryByText('No business.')).toBeNull());
  expect(api.getRequests('POST /users/delete')).toMatchObject([{ body: { email: 'dana@example.com' } }]);
});

test.each([
  ['Forgot password?', 'ForgotPassword'],
  ['Create a business account', 'CreateAccount'],
])('"%s" opens %s', async (label, routeName) => {
  const { navigationActions } = await renderScreen(SignInScreen, { member: null });

  fireEvent.press(screen.getByRole('button', { name: label }));

  expect(navigationActions).toMatchObject([{ payload: { name: routeName } }]);
});
