import { AppRegistry, AppState } from 'react-native';
import NativeFcmAndroid from '../specs/NativeFcmAndroid';
import { pushMessageSchema, type PushChannel } from './pushChannel';

/** Must equal TASK_KEY in PushMessageTaskService.kt. */
const PUSH_MESSAGE_TASK_KEY = 'PushMessage';

export const fcmChannel: PushChannel = {
  // Reading the token on each return to the foreground covers both a rotated token and an earlier network failure.
  subscribeToPushToken: listener => {
    let isSubscribed = true;
    let reportedToken: string | null = null;

    async function reportToken(): Promise<void> {
      const token = await NativeFcmAndroid?.getToken().catch(() => null);
      if (isSubscribed && token && token !== reportedToken) {
        reportedToken = token;
        listener({ platform: 'android', token });
      }
    }

    void reportToken();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void reportToken();
      }
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
  setMessageHandler: handler => {
    AppRegistry.registerHeadlessTask(PUSH_MESSAGE_TASK_KEY, () => async (data: unknown) => {
      const { data: message } = pushMessageSchema.safeParse(data);
      if (message) {
        await handler(message);
      }
    });
  },
};
