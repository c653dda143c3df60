import { expect, test } from 'vitest';
import { readLinkToken, readMail } from '../../../test/emailLinks.js';
import { createUser } from '../../../test/factories/accounts.js';
import { createEmailAddress, createSoleAdmin } from '../../../test/factories/team.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { deleteExpiredLinks } from './accounts.jobs.js';
import { signUps } from './emailLinks.tables.js';

const server = setUpTestServer();

const PASSWORD = 'a long new password';
const SIGN_UP = { displayName: 'Riley', businessName: 'Elm School', businessType: 'school', timeZone: 'Europe/Paris' };

const requestSignUp = (email: string, values = {}) =>
  server.anonymous.post('/sign-ups').send({ ...SIGN_UP, email, ...values });
const completeSignUp = (token: string, password = PASSWORD) =>
  server.anonymous.post('/sign-ups/complete').send({ token, password });

async function requestSignUpToken(email = createEmailAddress()) {
  await requestSignUp(email).expect(202);
  return readLinkToken(server, email);
}

test('the e-mailed link creates a business whose first member has every role and no limit', async () => {
  const response = await completeSignUp(await requestSignUpToken()).expect(201);

  expect(response.body.member).toMatchObject({
    displayName: 'Riley',
    roles: ['buyer', 'approver', 'admin'],
    approvalLimitCents: null,
    business: { name: 'Elm School', type: 'school', timeZone: 'Europe/Paris', plan: 'standard' },
  });
});

test.each([
  ['a new address', async () => createEmailAddress()],
  ['a user without a business', async () => (await createUser(server.database)).email],
])('%s signs in with the chosen password', async (_description, createEmail) => {
  const email = await createEmail();
  await completeSignUp(await requestSignUpToken(email)).expect(201);

  const response = await server.anonymous.post('/auth/login').send({ email, password: PASSWORD });

  expect(response.status).toBe(200);
});

test("the reply for a member's address equals the reply for a new one", async () => {
  const { admin } = await createSoleAdmin(server);

  const responses = [await requestSignUp(admin.email), await requestSignUp(createEmailAddress())];

  expect(responses.map(({ status, text }) => [status, text])).toEqual([
    [202, ''],
    [202, ''],
  ]);
});

test('a member is e-mailed a reminder without a link token', async () => {
  const { admin } = await createSoleAdmin(server);

  await requestSignUp(admin.email);

  expect(await readMail(server, admin.email)).toMatchObject([
    { subject: 'You already have a Tallycrate account', text: expect.not.stringContaining('token=') },
  ]);
});

test('a preview does not use the link', async () => {
  const token = await requestSignUpToken();

  await server.anonymous.post('/sign-ups/preview').send({ token }).expect(200);

  expect((await completeSignUp(token)).status).toBe(201);
});

test('a link expires after 24 hours', async () => {
  const token = await requestSignUpToken();

  server.clock.advanceTime({ hours: 24 });

  expect((await completeSignUp(token)).body.code).toBe('link_expired');
});

test('two links of one address, used at once, create one business', async () => {
  const email = createEmailAddress();
  const tokens = [await requestSignUpToken(email), await requestSignUpToken(email)];

  const responses = await Promise.all(tokens.map(token => completeSignUp(token)));

  expect(responses.filter(response => response.ok)).toHaveLength(1);
  expect(responses.filter(response => response.clientError)).toHaveLength(1);
});

test('refuses a short password', async () => {
  const response = await completeSignUp(await requestSignUpToken(), 'too short');

  expect(response.body.details.fields).toEqual({ password: 'Use at least 10 characters.' });
});

test.each(['Mars/Olympus', '+02:00', 'CET'])('refuses the time zone %s', async timeZone => {
  const response = await requestSignUp(createEmailAddress(), { timeZone });

  expect(response.body.details.fields).toHaveProperty('timeZone');
});

test('refuses the sixth link to one address within an hour', async () => {
  const email = createEmailAddress();
  await Promise.all(Array.from({ length: 5 }, () => requestSignUp(email).expect(202)));

  expect((await requestSignUp(email)).status).toBe(429);
});

test('expired sign-ups are deleted', async () => {
  await requestSignUpToken();
  server.clock.advanceTime({ days: 2 });

  await deleteExpiredLinks.run(server.context, {});

  expect(await server.database.$count(signUps)).toBe(0);
});
