import { waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import { fcmChannel } from './fcmChannel';

const mockGetToken = jest.fn<Promise<string | null>, []>();

jest.mock('../specs/NativeFcmAndroid', () => ({ getToken: () => mockGetToken() }));

function returnToForeground() {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
}

async function runHeadlessTask(data: object) {
  const handler = jest.fn();
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
  fcmChannel.setMessageHandler(handler);
  await registerTask.mock.lastCall?.[1]()(data);
  return handler;
}

test('reports each distinct token once', async () => {
  const listener = jest.fn();
  mockGetToken.mockResolvedValueOnce('first').mockResolvedValueOnce('first').mockResolvedValueOnce('second');

  fcmChannel.subscribeToPushToken(listener);
  returnToForeground();
  returnToForeground();

  await waitFor(() => expect(listener.mock.calls.map(([{ token }]) => token)).toEqual(['first', 'second']));
});

test('retries a failed token request on the next foreground', async () => {
  const listener = jest.fn();
  mockGetToken.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE')).mockResolvedValueOnce('token');

  fcmChannel.subscribeToPushToken(listener);
  returnToForeground();

  await waitFor(() => expect(listener.mock.calls).toEqual([[{ platform: 'android', token: 'token' }]]));
});

test('passes a data message to the handler', async () => {
  const message = { title: 'Order shipped', body: 'It is on its way.', path: '/app/orders/1' };

  expect(await runHeadlessTask(message)).toHaveBeenCalledWith(message);
});

test('ignores a data message without a path', async () => {
  expect(await runHeadlessTask({ title: 'Order shipped', body: 'It is on its way.' })).not.toHaveBeenCalled();
});
