import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../../dev/devConfig.js';
import { createMember } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createCredential } from '../../../test/factories/documents.js';
import { createOrder } from '../../../test/factories/orders.js';
import { createAdminAndBuyer, createSoleAdmin } from '../../../test/factories/team.js';
import { setUpTestServer, type TestClient } from '../../../test/testServer.js';
import { runTransaction } from '../../database/database.js';
import { credentials } from '../credentials/credentials.tables.js';
import { invoices } from '../invoices/invoices.tables.js';
import { lockProducts } from '../orders/stock.js';
import { members } from './accounts.tables.js';

const server = setUpTestServer();

const CONFIRMATION = { currentPassword: DEV_PASSWORD };

const deleteAccount = (client: TestClient) => client.post('/me/delete').send(CONFIRMATION);
const signIn = (email: string) => server.anonymous.post('/auth/login').send({ email, password: DEV_PASSWORD });

async function waitUntilQueryIsBlocked() {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await server.database.execute(query)).rowCount, { timeout: 20_000 }).toBe(1);
}

test("erases the user and the member's name and address", async () => {
  const { buyer, buyerClient } = await createAdminAndBuyer(server);

  await deleteAccount(buyerClient).expect(204);

  expect((await signIn(buyer.email)).status).toBe(401);
  expect(await server.database.select().from(members).where(eq(members.id, buyer.id))).toMatchObject([
    { status: 'removed', userId: null, displayName: 'Former member', email: `${buyer.id}@deleted.invalid` },
  ]);
});

test('erases the name from an open invite of a former business', async () => {
  const { buyer, buyerClient } = await createAdminAndBuyer(server);
  const { business, client: formerAdminClient } = await createSoleAdmin(server);
  const { userId, email, displayName, roles } = buyer;
  await server.database
    .insert(members)
    .values({ businessId: business.id, userId, email, displayName, roles, status: 'removed' });
  await formerAdminClient.post('/team/invites').send({ email, roles }).expect(201);

  await deleteAccount(buyerClient).expect(204);

  expect((await formerAdminClient.get('/team/members?status=invited')).body.items).toMatchObject([
    { displayName: email },
  ]);
});

test('does not deadlock with a checkout of a reviewed product and a pending one', async () => {
  const { business } = await createAdminAndBuyer(server);
  const buyer = await createMember(server.database, business, { approvalLimitCents: 0 });
  const client = await server.signIn(buyer);
  const products = [await createProduct(server.database), await createProduct(server.database)];
  const [reviewedId, orderedId] = products.map(product => product.id).sort();
  await client.put(`/products/${reviewedId}/review`).send({ stars: 5 }).expect(200);
  await createOrder(server.database, buyer, { lines: [{ productId: orderedId, quantity: 1 }] });

  const { statusPromise } = await runTransaction(server.database, async checkout => {
    await lockProducts(checkout, [reviewedId]);
    const deletion = deleteAccount(client).then(response => response.status);
    await waitUntilQueryIsBlocked();
    await lockProducts(checkout, [orderedId]);
    return { statusPromise: deletion };
  });

  expect(await statusPromise).toBe(204);
});

test('deletes reviews', async () => {
  const { adminClient, buyerClient } = await createAdminAndBuyer(server);
  const product = await createProduct(server.database);
  await buyerClient.put(`/products/${product.id}/review`).send({ stars: 5, text: 'Good' }).expect(200);

  await deleteAccount(buyerClient).expect(204);

  expect((await adminClient.get(`/products/${product.id}/reviews`)).body).toMatchObject({
    items: [],
    ratingCount: 0,
  });
});

test('deletes credentials', async () => {
  const { buyer, buyerClient } = await createAdminAndBuyer(server);
  await createCredential(server.database, buyer);

  await deleteAccount(buyerClient).expect(204);

  expect(await server.database.$count(credentials, eq(credentials.memberId, buyer.id))).toBe(0);
});

test('keeps invoices', async () => {
  const { buyer, buyerClient } = await createAdminAndBuyer(server);
  const order = await createOrder(server.database, buyer);

  await deleteAccount(buyerClient).expect(204);

  expect(await server.database.$count(invoices, eq(invoices.orderId, order.id))).toBe(1);
});

test('needs the password', async () => {
  const { buyerClient } = await createAdminAndBuyer(server);

  await buyerClient.post('/me/delete').send({ currentPassword: 'wrong' }).expect(422);

  expect((await buyerClient.get('/me')).status).toBe(200);
});

test('is refused for the last admin', async () => {
  const { adminClient } = await createAdminAndBuyer(server);

  expect((await deleteAccount(adminClient)).body.code).toBe('last_admin');
});

test('succeeds for one of two admins who try at once', async () => {
  const { business, adminClient } = await createAdminAndBuyer(server);
  const otherClient = await server.signIn(await createMember(server.database, business, { roles: ['admin'] }));

  const responses = await Promise.all([deleteAccount(adminClient), deleteAccount(otherClient)]);

  expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
});
