import { z } from 'zod';
import type { Notifications, PushMessage } from '../../services/device/notifications';

export const pushMessageSchema = z.object({ title: z.string(), body: z.string(), path: z.string() });

/** The platform's transport. Notifee displays messages, but can neither obtain a token nor receive a message. */
export interface PushChannel {
  subscribeToPushToken: Notifications['subscribeToPushToken'];
  /** Call it once, at module scope. The platform may suspend the app after the promise of `handler` settles. */
  setMessageHandler: (handler: (message: PushMessage) => Promise<void>) => void;
}
