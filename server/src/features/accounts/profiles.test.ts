import { expect, test } from 'vitest';
import { createMember } from '../../../test/factories/accounts.js';
import { createSoleAdmin } from '../../../test/factories/team.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();

const PROFILE = { businessName: 'Elm School', businessType: 'school', timeZone: 'Europe/Paris' };

test('a member changes their name', async () => {
  const { client } = await createSoleAdmin(server);

  await client.patch('/me').send({ displayName: ' Riley Chen ' }).expect(200);

  expect((await client.get('/me')).body.displayName).toBe('Riley Chen');
});

test('a profile change cannot grant a role', async () => {
  const { business } = await createSoleAdmin(server);
  const client = await server.signIn(await createMember(server.database, business));

  const response = await client.patch('/me').send({ displayName: 'Riley', roles: ['admin'] });

  expect(response.body.roles).toEqual(['buyer']);
});

test("an admin changes the business's profile", async () => {
  const { client } = await createSoleAdmin(server);

  await client.put('/business').send(PROFILE).expect(200);

  const { body } = await client.get('/me');
  expect(body.business).toMatchObject({ name: 'Elm School', type: 'school', timeZone: 'Europe/Paris' });
});

test("a buyer cannot change the business's profile", async () => {
  const { business } = await createSoleAdmin(server);
  const client = await server.signIn(await createMember(server.database, business));

  expect((await client.put('/business').send(PROFILE)).status).toBe(403);
});

test('the time zone list holds UTC and the regional names', async () => {
  const response = await server.anonymous.get('/time-zones');

  expect(response.body.items).toEqual(expect.arrayContaining(['UTC', 'America/New_York', 'Asia/Kolkata']));
});
