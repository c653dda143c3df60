import { screen } from '@testing-library/react-native';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/userActions';
import { ResetPasswordScreen } from './ResetPasswordScreen';

const renderLink = (previewReply: unknown, params?: object) =>
  renderScreen(ResetPasswordScreen, {
    member: null,
    params,
    routes: { 'POST /password-resets/preview': previewReply },
  });

test('an expired link offers a new one', async () => {
  const { navigationActions } = await renderLink(buildErrorReply(410, 'link_expired', 'Expired.'), { token: 'abc' });

  await pressButton('Get a new link');

  expect(navigationActions).toMatchObject([{ payload: { name: 'ForgotPassword' } }]);
});

test('a link without a token is explained as expired', async () => {
  await renderLink(buildErrorReply(422, 'invalid_input', 'Invalid token.'));

  expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
});

test('a server failure offers Retry instead of calling the link expired', async () => {
  await renderLink(buildErrorReply(500, 'internal_error', 'Something went wrong.'), { token: 'abc' });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a link that was opened offline loads on reconnect', async () => {
  const { device } = await renderScreen(ResetPasswordScreen, {
    member: null,
    isOffline: true,
    params: { token: 'abc' },
    routes: { 'POST /password-resets/preview': { email: 'ana@example.com' } },
  });
  await screen.findByText('No connection');

  device.network.setConnected(true);

  expect(await screen.findByText('Set a new password')).toBeOnTheScreen();
});
