import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createBusiness, createMember, createSession } from '../../../test/factories/accounts.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { runTransaction } from '../../database/database.js';
import type { Member } from '../accounts/accounts.tables.js';
import { enqueueNotification, type Notification } from './enqueueNotification.js';

// One test makes a job fail, which is logged as an error.
const server = setUpTestServer({ LOG_LEVEL: 'silent' });
const { mailer, pushSender } = server.context;

const NOTIFICATION: Notification = {
  category: 'approvals',
  title: 'Order needs approval',
  body: 'Sam placed an order.',
  path: '/app/approvals',
};
const ALL_TOGGLES = { approvals: true, shipments: true };

async function createRecipient(values: Partial<Member> = {}) {
  return createMember(server.database, await createBusiness(server.database), values);
}

async function registerDevice(member: Member, { token = String(randomUUID()), toggles = ALL_TOGGLES } = {}) {
  const { accessToken, refreshToken } = await createSession(server.database, member);
  const client = server.createClient(accessToken);
  await client.put('/me/device').send({ platform: 'ios', token, toggles }).expect(204);
  return { client, token, refreshToken };
}

async function notifyMembers(recipients: Member[], values: Partial<Notification> = {}) {
  const memberIds = recipients.map(member => member.id);
  await enqueueNotification(server.database, memberIds, { ...NOTIFICATION, ...values });
  await server.runJobs();
}

const getMailTo = (member: Member) => mailer.sentMessages.filter(message => message.to === member.email);
const getPushesTo = (token: string) => pushSender.sentMessages.filter(message => message.token === token);

test('e-mails a recipient a link to the app', async () => {
  const member = await createRecipient();

  await notifyMembers([member]);

  const link = expect.stringContaining(`${server.context.config.PUBLIC_BASE_URL}/app/approvals`);
  expect(getMailTo(member)).toEqual([{ to: member.email, subject: 'Order needs approval', html: link, text: link }]);
});

test('pushes to every device of a recipient', async () => {
  const member = await createRecipient();
  const devices = [await registerDevice(member), await registerDevice(member)];

  await notifyMembers([member]);

  expect(devices.flatMap(device => getPushesTo(device.token))).toMatchObject([
    { title: 'Order needs approval', path: '/app/approvals' },
    { title: 'Order needs approval', path: '/app/approvals' },
  ]);
});

test.each([
  ['approvals', 0],
  ['shipments', 1],
  ['account', 1],
] as const)('with approvals toggled off, a notification about %s sends %i pushes', async (category, pushCount) => {
  const member = await createRecipient();
  const { token } = await registerDevice(member, { toggles: { approvals: false, shipments: true } });

  await notifyMembers([member], { category });

  expect(getPushesTo(token)).toHaveLength(pushCount);
});

test('sends nothing to a removed member', async () => {
  const member = await createRecipient({ status: 'removed' });

  await notifyMembers([member]);

  expect(getMailTo(member)).toEqual([]);
});

test('sends nothing when the transaction rolls back', async () => {
  const member = await createRecipient();

  const work = runTransaction(server.database, async transaction => {
    await enqueueNotification(transaction, [member.id], NOTIFICATION);
    throw new Error('Rollback');
  });
  await expect(work).rejects.toThrow('Rollback');
  await server.runJobs();

  expect(getMailTo(member)).toEqual([]);
});

test('delivers to the other recipients when one delivery fails', async () => {
  const recipients = [await createRecipient(), await createRecipient()];
  const sendMail = vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('Simulated SMTP failure'));
  onTestFinished(() => sendMail.mockRestore());

  await notifyMembers(recipients);

  expect(recipients.flatMap(getMailTo)).toHaveLength(1);
});

test('drops a queued push after sign-out', async () => {
  const member = await createRecipient();
  const { token, refreshToken } = await registerDevice(member);
  await enqueueNotification(server.database, [member.id], NOTIFICATION);

  await server.anonymous.post('/auth/logout').send({ refreshToken }).expect(204);
  await server.runJobs();

  expect(getPushesTo(token)).toEqual([]);
});

test('stops pushes to an unregistered device', async () => {
  const member = await createRecipient();
  const { client, token } = await registerDevice(member);

  await client.delete('/me/device').expect(204);
  await notifyMembers([member]);

  expect(getPushesTo(token)).toEqual([]);
});

test('moves a token to the member who registers it last', async () => {
  const [firstMember, lastMember] = [await createRecipient(), await createRecipient()];
  const { token } = await registerDevice(firstMember);
  await registerDevice(lastMember, { token });

  await notifyMembers([firstMember], { title: 'First' });
  await notifyMembers([lastMember], { title: 'Last' });

  expect(getPushesTo(token)).toMatchObject([{ title: 'Last' }]);
});

test("replaces a session's token when the platform rotates it", async () => {
  const member = await createRecipient();
  const { client, token } = await registerDevice(member);
  const newToken = randomUUID();

  await client.put('/me/device').send({ platform: 'ios', token: newToken, toggles: ALL_TOGGLES }).expect(204);
  await notifyMembers([member]);

  expect([getPushesTo(token).length, getPushesTo(newToken).length]).toEqual([0, 1]);
});

test('drops a token that the platform reports as invalid', async () => {
  const member = await createRecipient();
  const { token } = await registerDevice(member);
  pushSender.invalidTokens.add(token);
  await notifyMembers([member]);
  pushSender.invalidTokens.delete(token);

  await notifyMembers([member]);

  expect(getPushesTo(token)).toEqual([]);
});

test('keeps a push with long text within the 4,096-byte payload limit', async () => {
  const member = await createRecipient();
  const { token } = await registerDevice(member);

  await notifyMembers([member], { title: '📦'.repeat(1000), body: '📦'.repeat(2000) });

  expect(getPushesTo(token).map(push => Buffer.byteLength(JSON.stringify(push)) <= 4096)).toEqual([true]);
});

test('refuses a token with URL path characters', async () => {
  const client = await server.signIn(await createRecipient());

  const response = await client.put('/me/device').send({ platform: 'ios', token: 'a/b', toggles: ALL_TOGGLES });

  expect(response.status).toBe(422);
});
