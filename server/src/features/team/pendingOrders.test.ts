import { expect, test } from 'vitest';
import { readLinkToken } from '../../../test/emailLinks.js';
import { createMember } from '../../../test/factories/accounts.js';
import { createOrder } from '../../../test/factories/orders.js';
import { createEmailAddress, createSoleAdmin } from '../../../test/factories/team.js';
import { setUpTestServer, type TestClient } from '../../../test/testServer.js';

const server = setUpTestServer();

const getWaitingCount = async (client: TestClient) => (await client.get('/approvals/count')).body.waitingCount;

async function createPendingOrder() {
  const { business, client } = await createSoleAdmin(server);
  const buyer = await createMember(server.database, business, { approvalLimitCents: 0 });
  return { business, client, buyer, order: await createOrder(server.database, buyer) };
}

test("a member's detail counts only their own pending orders", async () => {
  const { business, client, buyer } = await createPendingOrder();
  await createOrder(server.database, await createMember(server.database, business, { approvalLimitCents: 0 }));

  expect((await client.get(`/team/members/${buyer.id}`)).body.pendingOrderCount).toBe(1);
});

test('removing a member cancels their pending orders', async () => {
  const { client, buyer, order } = await createPendingOrder();

  await client.delete(`/team/members/${buyer.id}`).expect(204);

  expect((await client.get(`/orders/${order.id}`)).body.status).toBe('cancelled');
});

test('a member who becomes an approver gets the pending orders', async () => {
  const { business, client } = await createPendingOrder();
  const member = await createMember(server.database, business);

  await client
    .put(`/team/members/${member.id}`)
    .send({ roles: ['approver'], approvalLimitCents: null })
    .expect(200);

  expect(await getWaitingCount(await server.signIn(member))).toBe(1);
});

test('an approver who accepts an invite gets the pending orders', async () => {
  const { client } = await createPendingOrder();
  const email = createEmailAddress();
  await client
    .post('/team/invites')
    .send({ email, roles: ['approver'] })
    .expect(201);
  const token = await readLinkToken(server, email);

  const { body } = await server.anonymous
    .post('/invites/accept')
    .send({ token, displayName: 'Riley', password: 'a long password' });

  expect(await getWaitingCount(server.createClient(body.accessToken))).toBe(1);
});

test('removing the only approver passes their orders to an admin', async () => {
  const { business, admin } = await createSoleAdmin(server);
  const otherAdminClient = await server.signIn(await createMember(server.database, business, { roles: ['admin'] }));
  await createOrder(server.database, await createMember(server.database, business, { approvalLimitCents: 0 }));

  await otherAdminClient.delete(`/team/members/${admin.id}`).expect(204);

  expect(await getWaitingCount(otherAdminClient)).toBe(1);
});
