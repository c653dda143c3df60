import notifee, { EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { createNotifeeNotifications } from './notifeeNotifications';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const message = { title: 'Order shipped', body: 'It is on its way.', path: '/app/orders/1' };
const notification = { id: 'notification-1', data: { path: message.path } };

function createNotifications(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const channel = { subscribeToPushToken: jest.fn(), setMessageHandler: jest.fn() };
  const notifications = createNotifeeNotifications(channel);
  async function receiveMessage(appState: AppStateStatus) {
    AppState.currentState = appState;
    await channel.setMessageHandler.mock.lastCall[0](message);
  }
  return { notifications, receiveMessage };
}

function emitEvent(type: EventType) {
  jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0]({ type, detail: { notification } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

test('displays a message that arrives in the background', async () => {
  await createNotifications('android').receiveMessage('background');

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: message.title, body: message.body, data: { path: message.path } }),
  );
});

test('passes a message that arrives in the foreground to subscribers', async () => {
  const { notifications, receiveMessage } = createNotifications('ios');
  const listener = jest.fn();
  notifications.subscribeToMessages(listener);

  await receiveMessage('active');

  expect(listener).toHaveBeenCalledWith(message);
});

test.each([
  ['android', '&lt;b&gt;R&amp;D'],
  ['ios', '<b>R&D'],
] as const)("shows a member's markup as text on %s", async (platform, expectedBody) => {
  await createNotifications(platform).notifications.displayNotification({ ...message, body: '<b>R&D' });

  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ body: expectedBody }));
});

test('holds a tap until a listener subscribes', () => {
  const { notifications } = createNotifications('ios');
  const listener = jest.fn();
  emitEvent(EventType.PRESS);

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(message.path);
});

test('does not treat a dismissal as a tap', () => {
  const listener = jest.fn();
  createNotifications('ios').notifications.subscribeToTaps(listener);

  emitEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the tap that started the app on Android once', async () => {
  const listener = jest.fn();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({ notification, pressAction: { id: 'default' } });
  createNotifications('android').notifications.subscribeToTaps(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());

  emitEvent(EventType.PRESS);

  expect(listener.mock.calls).toEqual([[message.path]]);
});
