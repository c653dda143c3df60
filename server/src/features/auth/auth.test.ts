import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../../dev/devConfig.js';
import { createBusiness, createMember, createUser } from '../../../test/factories/accounts.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { members, users } from '../accounts/accounts.tables.js';

const server = setUpTestServer();
const { database } = server;

const createBuyer = async () => createMember(database, await createBusiness(database));
const logIn = (email: string, password = DEV_PASSWORD) =>
  server.anonymous.post('/auth/login').send({ email, password });
const refreshTokens = (refreshToken: string) => server.anonymous.post('/auth/refresh').send({ refreshToken });
const getMe = (accessToken: string) => server.createClient(accessToken).get('/me');
const startSession = async () => (await logIn((await createBuyer()).email)).body;

test('signs in with an e-mail address in any case and with surrounding spaces', async () => {
  const member = await createBuyer();

  const response = await logIn(` ${member.email.toUpperCase()} `);

  expect(response.body.member).toMatchObject({ id: member.id, businessId: member.businessId, roles: ['buyer'] });
});

test('stores passwords as argon2id', async () => {
  const user = await createUser(database);

  const [row] = await database.select().from(users).where(eq(users.id, user.id));

  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
});

test('gives a wrong password and an unknown address the same 401', async () => {
  const wrongPassword = await logIn((await createBuyer()).email, 'incorrect');
  const unknownAddress = await logIn('unknown@example.com');

  expect([wrongPassword.status, wrongPassword.body]).toEqual([401, unknownAddress.body]);
});

test('refuses a user without a business with 403', async () => {
  const response = await logIn((await createUser(database)).email);

  expect([response.status, response.body.code]).toEqual([403, 'no_business']);
});

test('refuses the attempt after ten failures with 429', async () => {
  const { email } = await createBuyer();
  await Promise.all(Array.from({ length: 10 }, () => logIn(email, 'incorrect')));

  const response = await logIn(email);

  expect(response.status).toBe(429);
});

test('does not count successful sign-ins toward the rate limit', async () => {
  const { email } = await createBuyer();
  for (let count = 0; count < 10; count++) await logIn(email);

  expect((await logIn(email)).status).toBe(200);
});

test('expires an access token after 15 minutes', async () => {
  const session = await startSession();

  server.clock.advanceTime({ minutes: 15 });

  expect((await getMe(session.accessToken)).status).toBe(401);
});

test('keeps a refresh token valid until its successor is used', async () => {
  const session = await startSession();
  await refreshTokens(session.refreshToken);

  const retry = await refreshTokens(session.refreshToken);

  expect((await getMe(retry.body.accessToken)).status).toBe(200);
});

test('revokes the token family when a superseded refresh token is reused', async () => {
  const first = await startSession();
  const second = (await refreshTokens(first.refreshToken)).body;
  const third = (await refreshTokens(second.refreshToken)).body;

  await refreshTokens(first.refreshToken).expect(401);

  expect((await refreshTokens(third.refreshToken)).status).toBe(401);
});

test('revokes the access token on sign-out', async () => {
  const session = await startSession();

  await server.anonymous.post('/auth/logout').send({ refreshToken: session.refreshToken });

  expect((await getMe(session.accessToken)).status).toBe(401);
});

test("reads the member's status on every request", async () => {
  const session = await startSession();

  await database.update(members).set({ status: 'removed' }).where(eq(members.id, session.member.id));

  expect((await getMe(session.accessToken)).status).toBe(401);
});
