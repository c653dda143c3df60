export interface PushMessage {
  platform: 'ios' | 'android';
  token: string;
  title: string;
  body: string;
  /** The app link that a tap opens, such as `/app/orders/{id}`. */
  path: string;
}

export interface PushSender {
  /** Rejects on a failure that a retry can fix. */
  sendPush(message: PushMessage): Promise<'sent' | 'invalid_token' | 'not_configured'>;
}
