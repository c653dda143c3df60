import type { Mailer, MailMessage } from '../../src/adapters/mail/mailer.js';

interface FakeMailer extends Mailer {
  sentMessages: MailMessage[];
}

export function createFakeMailer(): FakeMailer {
  const sentMessages: MailMessage[] = [];
  return {
    sentMessages,
    async sendMail(message) {
      sentMessages.push(message);
    },
  };
}
