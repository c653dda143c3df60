import type { PushMessage, PushSender } from '../../src/adapters/push/pushSender.js';

interface FakePushSender extends PushSender {
  sentMessages: PushMessage[];
  invalidTokens: Set<string>;
}

export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = [];
  const invalidTokens = new Set<string>();
  return {
    sentMessages,
    invalidTokens,
    async sendPush(message) {
      if (invalidTokens.has(message.token)) return 'invalid_token';
      sentMessages.push(message);
      return 'sent';
    },
  };
}
