import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { getListeningPort } from '../../../test/mocks/getListeningPort.js';
import { createSmtpMailer } from './smtpMailer.js';

const MAIL_FROM = 'Tallycrate <orders@example.com>';
const MESSAGE = { to: 'buyer@example.com', subject: 'Order shipped', html: '<p>On its way</p>', text: 'On its way' };

async function startSmtpServer(options: SMTPServerOptions = {}) {
  const deliveries: { recipients: string[]; source: string; user?: string }[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: (auth, _session, callback) => callback(null, { user: `${auth.username}:${auth.password}` }),
    async onData(stream, { envelope, user }, callback) {
      deliveries.push({ recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream), user });
      callback();
    },
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  return { deliveries, host: `127.0.0.1:${getListeningPort(smtpServer.server)}` };
}

test('delivers the HTML and the text as alternatives', async () => {
  const { deliveries, host } = await startSmtpServer();

  await createSmtpMailer({ SMTP_URL: `smtp://${host}`, MAIL_FROM }).sendMail(MESSAGE);

  expect(deliveries).toMatchObject([{ recipients: ['buyer@example.com'] }]);
  expect(deliveries[0]?.source).toContain(`From: ${MAIL_FROM}`);
  expect(deliveries[0]?.source).toMatch(/multipart\/alternative.*text\/plain.*On its way.*text\/html.*<p>On its way/s);
});

test('keeps a line break in the subject from starting a header', async () => {
  const { deliveries, host } = await startSmtpServer();
  const mailer = createSmtpMailer({ SMTP_URL: `smtp://${host}`, MAIL_FROM });

  await mailer.sendMail({ ...MESSAGE, subject: 'Shipped\r\nNote: fragile' });

  expect(deliveries[0]?.source).not.toMatch(/^Note:/m);
});

test('rejects when the server refuses the recipient, so that the job retries', async () => {
  const { host } = await startSmtpServer({ onRcptTo: (_address, _session, callback) => callback(new Error('Full')) });

  const delivery = createSmtpMailer({ SMTP_URL: `smtp://${host}`, MAIL_FROM }).sendMail(MESSAGE);

  await expect(delivery).rejects.toThrow('Full');
});

test('refuses to send credentials to a server without TLS', async () => {
  const { host } = await startSmtpServer();

  const delivery = createSmtpMailer({ SMTP_URL: `smtp://store:secret@${host}`, MAIL_FROM }).sendMail(MESSAGE);

  await expect(delivery).rejects.toThrow('STARTTLS');
});

test('authenticates without TLS when SMTP_URL allows it', async () => {
  const { deliveries, host } = await startSmtpServer();

  await createSmtpMailer({ SMTP_URL: `smtp://store:secret@${host}?requireTLS=false`, MAIL_FROM }).sendMail(MESSAGE);

  expect(deliveries).toMatchObject([{ user: 'store:secret' }]);
});

test('names the missing variables', () => {
  expect(() => createSmtpMailer({})).toThrow(/SMTP_URL: is not set\n.*MAIL_FROM: is not set/);
});
