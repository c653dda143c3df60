import type { Notifications, PushMessage, PushToken } from '../../src/services/device/notifications';
import { createEmitter } from '../../src/services/device/subscription';
import { createTapQueue } from '../../src/services/device/tapQueue';

export interface FakeNotifications extends Notifications {
  displayedMessages: PushMessage[];
  getPushToken: () => PushToken;
  setPushToken: (pushToken: PushToken) => void;
  /** Delivers a push message to the app in the foreground. */
  receiveMessage: (message: PushMessage) => void;
  tapNotification: (path: string) => void;
}

export function createFakeNotifications(): FakeNotifications {
  const displayedMessages: PushMessage[] = [];
  const messages = createEmitter<PushMessage>();
  const tokenChanges = createEmitter<PushToken>();
  const taps = createTapQueue();
  let currentToken: PushToken = { platform: 'android', token: `fake-${Math.random().toString(36).slice(2)}` };

  return {
    subscribeToPushToken: listener => {
      listener(currentToken);
      return tokenChanges.subscribe(listener);
    },
    subscribeToMessages: messages.subscribe,
    displayNotification: async message => {
      displayedMessages.push(message);
    },
    subscribeToTaps: taps.subscribe,
    displayedMessages,
    getPushToken: () => currentToken,
    setPushToken: pushToken => {
      currentToken = pushToken;
      tokenChanges.emit(pushToken);
    },
    receiveMessage: messages.emit,
    tapNotification: taps.pushTap,
  };
}
