import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { z } from 'zod';
import { pushMessageSchema, type PushChannel } from './pushChannel';

const alertSchema = pushMessageSchema.omit({ path: true });
const dataSchema = pushMessageSchema.pick({ path: true });
const payloadSchema = z.object({ alert: alertSchema, data: dataSchema });

export const apnsChannel: PushChannel = {
  subscribeToPushToken: listener => {
    PushNotificationIOS.addEventListener('register', token => listener({ platform: 'ios', token }));
    // This is the library's only call to registerForRemoteNotifications. A failure leaves push off until the next start.
    PushNotificationIOS.requestPermissions({ alert: true, sound: true }).catch(() => undefined);
    return () => PushNotificationIOS.removeEventListener('register');
  },
  // AppDelegate forwards foreground messages only; iOS displays the others itself.
  setMessageHandler: handler => {
    PushNotificationIOS.addEventListener('notification', notification => {
      const { data: payload } = payloadSchema.safeParse({
        alert: notification.getAlert(),
        data: notification.getData(),
      });
      if (payload) {
        void handler({ ...payload.alert, ...payload.data });
      }
    });
  },
};
