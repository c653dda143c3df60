import { describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../../dev/devConfig.js';
import { readLinkToken, readMail } from '../../../test/emailLinks.js';
import { createSession, createUser } from '../../../test/factories/accounts.js';
import { createEmailAddress, createSoleAdmin } from '../../../test/factories/team.js';
import { setUpTestServer, type TestClient } from '../../../test/testServer.js';

const server = setUpTestServer();

const NEW_PASSWORD = 'a long new password';

const signIn = (email: string, password: string) => server.anonymous.post('/auth/login').send({ email, password });
const requestReset = (email: string) => server.anonymous.post('/password-resets').send({ email });
const completeReset = (token: string) =>
  server.anonymous.post('/password-resets/complete').send({ token, password: NEW_PASSWORD });
const changePassword = (client: TestClient, currentPassword = DEV_PASSWORD) =>
  client.put('/me/password').send({ currentPassword, password: NEW_PASSWORD });

async function requestResetToken(email: string) {
  await requestReset(email).expect(202);
  return readLinkToken(server, email);
}

describe('reset', () => {
  test('replaces the password', async () => {
    const { admin } = await createSoleAdmin(server);

    await completeReset(await requestResetToken(admin.email)).expect(200);

    expect((await signIn(admin.email, NEW_PASSWORD)).status).toBe(200);
    expect((await signIn(admin.email, DEV_PASSWORD)).status).toBe(401);
  });

  test('signs the member in', async () => {
    const { admin } = await createSoleAdmin(server);

    const { body } = await completeReset(await requestResetToken(admin.email));

    expect((await server.createClient(body.session.accessToken).get('/me')).body.id).toBe(admin.id);
  });

  test('gives a user without a business no session', async () => {
    const user = await createUser(server.database);

    const response = await completeReset(await requestResetToken(user.email));

    expect(response.body).toEqual({ session: null });
  });

  test('revokes every refresh token', async () => {
    const { admin } = await createSoleAdmin(server);
    const { refreshToken } = await createSession(server.database, admin);

    await completeReset(await requestResetToken(admin.email)).expect(200);

    expect((await server.anonymous.post('/auth/refresh').send({ refreshToken })).status).toBe(401);
  });

  test('accepts an unknown address and sends nothing', async () => {
    const email = createEmailAddress();

    await requestReset(email).expect(202, '');

    expect(await readMail(server, email)).toEqual([]);
  });

  test('a link works once, under concurrent requests too', async () => {
    const token = await requestResetToken((await createUser(server.database)).email);

    const responses = await Promise.all([completeReset(token), completeReset(token), completeReset(token)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 410, 410]);
  });

  test.each([
    [59, 200],
    [60, 410],
  ])('a link that is %i minutes old gets %i', async (minutes, expectedStatus) => {
    const token = await requestResetToken((await createUser(server.database)).email);

    server.clock.advanceTime({ minutes });

    expect((await completeReset(token)).status).toBe(expectedStatus);
  });

  test('a preview returns only the address', async () => {
    const { email } = await createUser(server.database);
    const token = await requestResetToken(email);

    const response = await server.anonymous.post('/password-resets/preview').send({ token });

    expect(response.body).toEqual({ email });
  });
});

describe('change', () => {
  test('replaces the password', async () => {
    const { admin, client } = await createSoleAdmin(server);

    await changePassword(client).expect(204);

    expect((await signIn(admin.email, NEW_PASSWORD)).status).toBe(200);
  });

  test("keeps only the caller's session", async () => {
    const { admin, client } = await createSoleAdmin(server);
    const otherClient = await server.signIn(admin);

    await changePassword(client).expect(204);

    expect([(await client.get('/me')).status, (await otherClient.get('/me')).status]).toEqual([200, 401]);
  });

  test('cancels open reset links', async () => {
    const { admin, client } = await createSoleAdmin(server);
    const token = await requestResetToken(admin.email);

    await changePassword(client).expect(204);

    expect((await completeReset(token)).status).toBe(410);
  });

  test('tells the member by e-mail', async () => {
    const { admin, client } = await createSoleAdmin(server);

    await changePassword(client).expect(204);

    expect(await readMail(server, admin.email)).toMatchObject([{ subject: 'Your password was changed' }]);
  });

  test('reports a wrong current password as a field error', async () => {
    const { client } = await createSoleAdmin(server);

    const response = await changePassword(client, 'wrong').expect(422);

    expect(response.body.details.fields).toHaveProperty('currentPassword');
  });

  test('refuses the right password after ten wrong ones', async () => {
    const { client } = await createSoleAdmin(server);
    await Promise.all(Array.from({ length: 10 }, () => changePassword(client, 'wrong')));

    expect((await changePassword(client)).status).toBe(429);
  });
});
