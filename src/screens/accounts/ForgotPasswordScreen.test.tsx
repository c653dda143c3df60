import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import { fillField, pressButton } from '../../../test/support/userActions';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

async function requestLink() {
  const { api } = await renderScreen(ForgotPasswordScreen, { member: null, routes: { 'POST /password-resets': {} } });
  await fillField('Work e-mail', 'dana@example.com');
  await pressButton('Send reset link');
  return api;
}

test('the confirmation does not say whether the address has an account', async () => {
  await requestLink();

  expect(await screen.findByText(/^If dana@example.com has an account/)).toBeOnTheScreen();
});

test('Send again repeats the request', async () => {
  const api = await requestLink();

  await pressButton('Send again');

  await screen.findByText('Sent again');
  expect(api.getRequests('POST /password-resets')).toHaveLength(2);
});

test('starts with the address that was typed on Sign-in', async () => {
  await renderScreen(ForgotPasswordScreen, { member: null, params: { email: 'dana@example.com' } });

  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('dana@example.com');
});
