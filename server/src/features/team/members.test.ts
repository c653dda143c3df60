import { and, arrayContains, eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../../dev/devConfig.js';
import { createMember } from '../../../test/factories/accounts.js';
import { createEmailAddress, createSoleAdmin } from '../../../test/factories/team.js';
import { setUpTestServer, type TestClient } from '../../../test/testServer.js';
import { members, type Member } from '../accounts/accounts.tables.js';
import type { TeamMember } from './team.schemas.js';

const server = setUpTestServer();

const BUYER_ACCESS = { roles: ['buyer'], approvalLimitCents: 0 };

const demoteMember = (client: TestClient, member: Member) =>
  client.put(`/team/members/${member.id}`).send(BUYER_ACCESS);
const removeMember = (client: TestClient, member: Member) => client.delete(`/team/members/${member.id}`);
const getNames = (page: { items: TeamMember[] }) => page.items.map(member => member.displayName);

describe('list', () => {
  async function createTeam() {
    const { business, client } = await createSoleAdmin(server);
    await createMember(server.database, business, { displayName: 'Zoe', roles: ['approver'] });
    await createMember(server.database, business, { displayName: 'ben 100%' });
    await createMember(server.database, business, { displayName: 'Removed', status: 'removed' });
    await client
      .post('/team/invites')
      .send({ email: 'zed@example.com', roles: ['approver'] })
      .expect(201);
    return client;
  }

  test('pages through the invites, then the active members by name', async () => {
    const client = await createTeam();

    const { body: firstPage } = await client.get('/team/members').query({ limit: 2 });
    const { body: lastPage } = await client.get('/team/members').query({ limit: 2, cursor: firstPage.nextCursor });

    expect([...getNames(firstPage), ...getNames(lastPage)]).toEqual([
      'zed@example.com',
      'Alex Admin',
      'ben 100%',
      'Zoe',
    ]);
    expect(lastPage.nextCursor).toBeNull();
  });

  test.each([
    [{ role: 'approver', status: 'active' }, ['Alex Admin', 'Zoe']],
    [{ query: 'ZOE' }, ['Zoe']],
    [{ query: '%' }, ['ben 100%']],
  ])('filters by %o', async (filter, expectedNames) => {
    const client = await createTeam();

    expect(getNames((await client.get('/team/members').query(filter)).body)).toEqual(expectedNames);
  });

  test('counts the whole team, whatever the filter', async () => {
    const client = await createTeam();

    const response = await client.get('/team/members').query({ query: 'Zoe' });

    expect(response.body).toMatchObject({ activeCount: 3, invitedCount: 1 });
  });
});

test("new roles and a new limit apply to the member's next request", async () => {
  const { business, client } = await createSoleAdmin(server);
  const member = await createMember(server.database, business, { roles: ['admin'] });
  const memberClient = await server.signIn(member);

  await demoteMember(client, member).expect(200);

  expect((await memberClient.get('/me')).body).toMatchObject(BUYER_ACCESS);
});

test('a removed member loses their session and cannot sign in', async () => {
  const { business, client } = await createSoleAdmin(server);
  const member = await createMember(server.database, business);
  const memberClient = await server.signIn(member);

  await removeMember(client, member).expect(204);

  expect((await memberClient.get('/me')).status).toBe(401);
  await server.anonymous.post('/auth/login').send({ email: member.email, password: DEV_PASSWORD }).expect(403);
});

describe.each([
  ['demoted', demoteMember],
  ['removed', removeMember],
])('being %s', (_description, changeMember) => {
  async function createTwoAdmins() {
    const { business, admin, client } = await createSoleAdmin(server);
    const otherAdmin = await createMember(server.database, business, { roles: ['admin'] });
    const isActiveAdmin = and(eq(members.status, 'active'), arrayContains(members.roles, ['admin']));
    const countAdmins = () => server.database.$count(members, and(eq(members.businessId, business.id), isActiveAdmin));
    return { admin, client, otherAdmin, otherClient: await server.signIn(otherAdmin), countAdmins };
  }

  test('is refused for the last admin, even with an invited admin', async () => {
    const { admin, client } = await createSoleAdmin(server);
    await client
      .post('/team/invites')
      .send({ email: createEmailAddress(), roles: ['admin'] })
      .expect(201);

    const response = await changeMember(client, admin).expect(409);

    expect(response.body.code).toBe('last_admin');
  });

  test('leaves one admin when two do it to each other at once', async () => {
    const { admin, client, otherAdmin, otherClient, countAdmins } = await createTwoAdmins();

    await Promise.all([changeMember(client, otherAdmin), changeMember(otherClient, admin)]);

    expect(await countAdmins()).toBe(1);
  });

  test('leaves one admin when two do it to themselves at once', async () => {
    const { admin, client, otherAdmin, otherClient, countAdmins } = await createTwoAdmins();

    await Promise.all([changeMember(client, admin), changeMember(otherClient, otherAdmin)]);

    expect(await countAdmins()).toBe(1);
  });

  test("by another business's admin is 404 and changes nothing", async () => {
    const { otherAdmin, countAdmins } = await createTwoAdmins();

    await changeMember((await createSoleAdmin(server)).client, otherAdmin).expect(404);

    expect(await countAdmins()).toBe(2);
  });
});
