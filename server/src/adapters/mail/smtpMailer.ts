import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../../config.js';
import type { Mailer } from './mailer.js';

const TIMEOUT_MS = 20_000;

const smtpConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
});

export function createSmtpMailer(environment: Environment): Mailer {
  const { SMTP_URL, MAIL_FROM } = parseEnvironment(smtpConfigSchema, environment);
  const url = new URL(SMTP_URL);
  // Credentials never travel in cleartext, unless SMTP_URL ends in `?requireTLS=false`.
  if (url.username && !url.searchParams.has('requireTLS')) url.searchParams.set('requireTLS', 'true');
  const transport = createTransport({
    url: url.href,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
