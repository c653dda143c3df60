import { screen, waitFor } from '@testing-library/react-native';
import { buildSession } from '../../../test/factories/member';
import { renderScreen } from '../../../test/support/renderScreen';
import { fillField, pressButton } from '../../../test/support/userActions';
import { VerifyEmailScreen } from './VerifyEmailScreen';

async function submitPassword(password: string) {
  const routes = {
    'POST /sign-ups/preview': { email: 'riley@example.com', displayName: 'Riley', businessName: 'Elm School' },
    'POST /sign-ups/complete': buildSession(),
  };
  const { device } = await renderScreen(VerifyEmailScreen, { member: null, params: { token: 'abc' }, routes });
  await fillField('Choose a password', password);
  await pressButton('Open my account');
  return device;
}

test('choosing a password signs in', async () => {
  const device = await submitPassword('a long new password');

  await waitFor(async () => expect(await device.tokenStorage.getTokens()).toMatchObject({ refreshToken: 'refresh-1' }));
});

test('a short password is explained beside its field', async () => {
  await submitPassword('short');

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
});
