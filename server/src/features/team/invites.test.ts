import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../../dev/devConfig.js';
import { readLinkToken } from '../../../test/emailLinks.js';
import { createMember } from '../../../test/factories/accounts.js';
import { createEmailAddress, createSoleAdmin } from '../../../test/factories/team.js';
import { setUpTestServer, type TestClient } from '../../../test/testServer.js';
import { members } from '../accounts/accounts.tables.js';

const server = setUpTestServer();

const ACCESS = { roles: ['buyer', 'approver'], approvalLimitCents: 50_000 };

const postInvite = (client: TestClient, email: string) => client.post('/team/invites').send({ email, ...ACCESS });
const acceptInvite = (token: string) =>
  server.anonymous.post('/invites/accept').send({ token, displayName: 'Riley', password: 'a long new password' });
const countMemberRows = (email: string) => server.database.$count(members, eq(members.email, email));

async function createInvite(client: TestClient, email = createEmailAddress()) {
  const { body } = await postInvite(client, email).expect(201);
  return { id: String(body.id), email, token: await readLinkToken(server, email) };
}

test('accepting an invite signs in with its roles and limit', async () => {
  const { business, client } = await createSoleAdmin(server);
  const { token } = await createInvite(client);

  const response = await acceptInvite(token);

  expect(response.body.member).toMatchObject({ businessId: business.id, displayName: 'Riley', ...ACCESS });
});

test('a preview names the business and the inviter', async () => {
  const { client } = await createSoleAdmin(server);
  const { token, email } = await createInvite(client);

  const response = await server.anonymous.post('/invites/preview').send({ token });

  expect(response.body).toMatchObject({ email, businessName: 'Northgate Studio', inviterName: 'Alex Admin' });
});

test('inviting an active member is refused, whatever the case and spacing', async () => {
  const { admin, client } = await createSoleAdmin(server);

  const response = await postInvite(client, ` ${admin.email.toUpperCase()} `).expect(409);

  expect(response.body.message).toBe(`${admin.email} is already a member.`);
});

test('inviting someone with an open invite is refused with the id to resend', async () => {
  const { client } = await createSoleAdmin(server);
  const { id, email } = await createInvite(client);

  const response = await postInvite(client, email).expect(409);

  expect(response.body).toMatchObject({ code: 'already_invited', details: { memberId: id } });
});

test('concurrent invites to one address send one invite', async () => {
  const { client } = await createSoleAdmin(server);
  const email = createEmailAddress();

  const responses = await Promise.all([postInvite(client, email), postInvite(client, email)]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

test('an invite expires after 14 days', async () => {
  const { client } = await createSoleAdmin(server);
  const { id, token } = await createInvite(client);

  server.clock.advanceTime({ days: 14 });

  expect((await acceptInvite(token)).status).toBe(410);
  expect((await client.get(`/team/members/${id}`)).body.member.invite.isExpired).toBe(true);
});

test('inviting again after 15 days replaces the link and keeps one member row', async () => {
  const { client } = await createSoleAdmin(server);
  const oldInvite = await createInvite(client);
  server.clock.advanceTime({ days: 15 });

  const newInvite = await createInvite(client, oldInvite.email);

  expect((await acceptInvite(oldInvite.token)).status).toBe(410);
  expect((await acceptInvite(newInvite.token)).status).toBe(200);
  expect(await countMemberRows(oldInvite.email)).toBe(1);
});

test('inviting a removed member replaces the link and keeps one member row', async () => {
  const { client } = await createSoleAdmin(server);
  const oldInvite = await createInvite(client);
  await acceptInvite(oldInvite.token).expect(200);
  await client.delete(`/team/members/${oldInvite.id}`).expect(204);

  const newInvite = await createInvite(client, oldInvite.email);

  expect((await acceptInvite(oldInvite.token)).status).toBe(410);
  expect((await acceptInvite(newInvite.token)).status).toBe(200);
  expect(await countMemberRows(oldInvite.email)).toBe(1);
});

test('a resend cancels the old link', async () => {
  const { client } = await createSoleAdmin(server);
  const { id, token } = await createInvite(client);

  await client.post(`/team/invites/${id}/resend`).expect(200);

  expect((await acceptInvite(token)).status).toBe(410);
});

test('a resend restarts the 14 days', async () => {
  const { client } = await createSoleAdmin(server);
  const { id, email } = await createInvite(client);
  server.clock.advanceTime({ days: 13 });

  await client.post(`/team/invites/${id}/resend`).expect(200);
  server.clock.advanceTime({ days: 13 });

  expect((await acceptInvite(await readLinkToken(server, email))).status).toBe(200);
});

test('a revoked invite cannot be accepted', async () => {
  const { client } = await createSoleAdmin(server);
  const { id, token } = await createInvite(client);

  await client.delete(`/team/invites/${id}`).expect(204);

  expect((await acceptInvite(token)).status).toBe(410);
});

test('revoking an accepted invite is refused', async () => {
  const { client } = await createSoleAdmin(server);
  const { id, token } = await createInvite(client);
  await acceptInvite(token).expect(200);

  expect((await client.delete(`/team/invites/${id}`)).body.code).toBe('already_member');
});

test('a member of another business learns of the conflict when accepting, and keeps their password', async () => {
  const { admin: outsider } = await createSoleAdmin(server);
  const { token } = await createInvite((await createSoleAdmin(server)).client, outsider.email);

  const response = await acceptInvite(token).expect(409);

  expect(response.body.code).toBe('already_in_business');
  await server.anonymous.post('/auth/login').send({ email: outsider.email, password: DEV_PASSWORD }).expect(200);
});

test("the inviter learns nothing about another business's member", async () => {
  const { admin: outsider } = await createSoleAdmin(server);

  const response = await postInvite((await createSoleAdmin(server)).client, outsider.email).expect(201);

  expect(response.body.displayName).toBe(outsider.email);
});

test("accepting two businesses' invites at once joins one", async () => {
  const { email, token: firstToken } = await createInvite((await createSoleAdmin(server)).client);
  const { token: secondToken } = await createInvite((await createSoleAdmin(server)).client, email);

  const responses = await Promise.all([acceptInvite(firstToken), acceptInvite(secondToken)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('an invite needs a role', async () => {
  const { client } = await createSoleAdmin(server);

  const response = await client.post('/team/invites').send({ email: createEmailAddress(), roles: [] });

  expect(response.body.details.fields).toEqual({ roles: 'Choose at least one role.' });
});

test('a buyer cannot invite', async () => {
  const { business } = await createSoleAdmin(server);
  const client = await server.signIn(await createMember(server.database, business));

  expect((await postInvite(client, createEmailAddress())).status).toBe(403);
});

test('refuses the eleventh e-mail to one address within an hour', async () => {
  const { client } = await createSoleAdmin(server);
  const { id } = await createInvite(client);
  await Promise.all(Array.from({ length: 9 }, () => client.post(`/team/invites/${id}/resend`).expect(200)));

  expect((await client.post(`/team/invites/${id}/resend`)).status).toBe(429);
});
