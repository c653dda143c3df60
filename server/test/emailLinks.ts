import type { MailMessage } from '../src/adapters/mail/mailer.js';
import type { TestServer } from './testServer.js';

/** Runs the due jobs, and returns the e-mails to `email`, oldest first. */
export async function readMail(server: TestServer, email: string): Promise<MailMessage[]> {
  await server.runJobs();
  return server.context.mailer.sentMessages.filter(message => message.to === email);
}

/** Returns the token of the link in the latest e-mail to `email`. */
export async function readLinkToken(server: TestServer, email: string): Promise<string> {
  const token = /\?token=([\w-]+)/.exec((await readMail(server, email)).at(-1)?.text ?? '')?.[1];
  if (!token) throw new Error(`The latest e-mail has no link token: to=${email}`);
  return token;
}
