import { DeviceEventEmitter, NativeModules } from 'react-native';
import { apnsChannel } from './apnsChannel';

// The library's JavaScript runs; only its native module is replaced.
jest.mock('@react-native-community/push-notification-ios', () => {
  jest.requireActual('react-native').NativeModules.RNCPushNotificationIOS = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermissions: jest.fn(async () => ({})),
  };
  return jest.requireActual('@react-native-community/push-notification-ios');
});

const alert = { title: 'Order shipped', body: 'It is on its way.' };

test('reports the device token from APNs', () => {
  const listener = jest.fn();
  NativeModules.RNCPushNotificationIOS.requestPermissions.mockImplementationOnce(async () =>
    DeviceEventEmitter.emit('remoteNotificationsRegistered', { deviceToken: 'ab12' }),
  );

  apnsChannel.subscribeToPushToken(listener);

  expect(listener).toHaveBeenCalledWith({ platform: 'ios', token: 'ab12' });
});

test('reads the title, body and path of an alert', () => {
  const handler = jest.fn();
  apnsChannel.setMessageHandler(handler);

  DeviceEventEmitter.emit('remoteNotificationReceived', { remote: true, aps: { alert }, path: '/app/orders/1' });

  expect(handler).toHaveBeenCalledWith({ ...alert, path: '/app/orders/1' });
});

test('ignores an alert without a path', () => {
  const handler = jest.fn();
  apnsChannel.setMessageHandler(handler);

  DeviceEventEmitter.emit('remoteNotificationReceived', { remote: true, aps: { alert } });

  expect(handler).not.toHaveBeenCalled();
});
