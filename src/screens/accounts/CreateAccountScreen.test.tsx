import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { fillField, pressButton } from '../../../test/support/userActions';
import { CreateAccountScreen } from './CreateAccountScreen';

async function submitSignUp(reply: unknown = {}) {
  const routes = { 'GET /time-zones': { items: ['UTC'], nextCursor: null }, 'POST /sign-ups': reply };
  const { api } = await renderScreen(CreateAccountScreen, { member: null, routes });
  await fillField('Your name', 'Riley Chen');
  await fillField('Work e-mail', 'riley@example.com');
  await fillField('Business name', 'Elm School');
  fireEvent.press(screen.getByRole('radio', { name: /School/ }));
  await pressButton('Continue');
  return api;
}

test('submitting requests the link and asks the user to check their e-mail', async () => {
  const api = await submitSignUp();

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  expect(api.getRequests('POST /sign-ups')).toMatchObject([
    { body: { businessName: 'Elm School', businessType: 'school' } },
  ]);
});

test('going back to correct the address keeps the input', async () => {
  await submitSignUp();

  await pressButton('Use a different address');

  expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Elm School');
});

test("a refusal shows the server's message", async () => {
  await submitSignUp(buildErrorReply(429, 'rate_limited', 'Too many attempts.'));

  expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
});

test('Continue is disabled offline', async () => {
  await renderScreen(CreateAccountScreen, { member: null, isOffline: true });

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
});
