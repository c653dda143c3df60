import type { Unsubscribe } from './subscription';

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushMessage {
  title: string;
  body: string;
  /** The link path that a tap opens, such as `/app/orders/ID`. */
  path: string;
}

export interface Notifications {
  /** Registers with the platform, and calls `listener` with the token and each replacement. A build without push never calls it. */
  subscribeToPushToken: (listener: (pushToken: PushToken) => void) => Unsubscribe;
  /** Reports messages that arrive in the foreground, which the platform does not display. */
  subscribeToMessages: (listener: (message: PushMessage) => void) => Unsubscribe;
  displayNotification: (message: PushMessage) => Promise<void>;
  /** Reports the path of each tapped notification once. A tap that precedes the subscription, as on a cold start, is held for it. */
  subscribeToTaps: (listener: (path: string) => void) => Unsubscribe;
}
