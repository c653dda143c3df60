import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../../dev/devConfig.js';
import { readLinkToken, readMail } from '../../../test/emailLinks.js';
import { createMember } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createCredential } from '../../../test/factories/documents.js';
import { createOrder } from '../../../test/factories/orders.js';
import { createEmailAddress, createSoleAdmin } from '../../../test/factories/team.js';
import { setUpTestServer, type TestClient } from '../../../test/testServer.js';
import { runTransaction } from '../../database/database.js';
import { carts } from '../cart/cart.tables.js';
import { credentials } from '../credentials/credentials.tables.js';
import { invoices } from '../invoices/invoices.tables.js';
import { lockProducts } from '../orders/stock.js';
import { members } from './accounts.tables.js';

const server = setUpTestServer();

const CONFIRMATION = { currentPassword: DEV_PASSWORD };

const deleteAccount = (client: TestClient) => client.post('/me/delete').send(CONFIRMATION);
const closeBusiness = (client: TestClient, values = {}) =>
  client.post('/business/close').send({ ...CONFIRMATION, ...values });
const signIn = (email: string) => server.anonymous.post('/auth/login').send({ email, password: DEV_PASSWORD });

async function createTeam() {
  const { business, admin, client: adminClient } = await createSoleAdmin(server);
  const buyer = await createMember(server.database, business);
  return { business, admin, adminClient, buyer, buyerClient: await server.signIn(buyer) };
}

async function waitUntilQueryIsBlocked() {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await server.database.execute(query)).rowCount, { timeout: 20_000 }).toBe(1);
}

describe('deleting an account', () => {
  test("erases the user and the member's name and address", async () => {
    const { buyer, buyerClient } = await createTeam();

    await deleteAccount(buyerClient).expect(204);

    expect((await signIn(buyer.email)).status).toBe(401);
    expect(await server.database.select().from(members).where(eq(members.id, buyer.id))).toMatchObject([
      { status: 'removed', userId: null, displayName: 'Former member', email: `${buyer.id}@deleted.invalid` },
    ]);
  });

  test('erases the name from an open invite of a former business', async () => {
    const { buyer, buyerClient } = await createTeam();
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
    const { business } = await createTeam();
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
    const { adminClient, buyerClient } = await createTeam();
    const product = await createProduct(server.database);
    await buyerClient.put(`/products/${product.id}/review`).send({ stars: 5, text: 'Good' }).expect(200);

    await deleteAccount(buyerClient).expect(204);

    expect((await adminClient.get(`/products/${product.id}/reviews`)).body).toMatchObject({
      items: [],
      ratingCount: 0,
    });
  });

  test('deletes credentials', async () => {
    const { buyer, buyerClient } = await createTeam();
    await createCredential(server.database, buyer);

    await deleteAccount(buyerClient).expect(204);

    expect(await server.database.$count(credentials, eq(credentials.memberId, buyer.id))).toBe(0);
  });

  test('keeps invoices', async () => {
    const { buyer, buyerClient } = await createTeam();
    const order = await createOrder(server.database, buyer);

    await deleteAccount(buyerClient).expect(204);

    expect(await server.database.$count(invoices, eq(invoices.orderId, order.id))).toBe(1);
  });

  test('needs the password', async () => {
    const { buyerClient } = await createTeam();

    await buyerClient.post('/me/delete').send({ currentPassword: 'wrong' }).expect(422);

    expect((await buyerClient.get('/me')).status).toBe(200);
  });

  test('is refused for the last admin', async () => {
    const { adminClient } = await createTeam();

    expect((await deleteAccount(adminClient)).body.code).toBe('last_admin');
  });

  test('succeeds for one of two admins who try at once', async () => {
    const { business, adminClient } = await createTeam();
    const otherClient = await server.signIn(await createMember(server.database, business, { roles: ['admin'] }));

    const responses = await Promise.all([deleteAccount(adminClient), deleteAccount(otherClient)]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });
});

describe('closing a business', () => {
  test('leaves every member without a session or a business', async () => {
    const { admin, adminClient, buyerClient } = await createTeam();

    await closeBusiness(adminClient).expect(204);

    expect((await buyerClient.get('/me')).status).toBe(401);
    expect((await signIn(admin.email)).body.code).toBe('no_business');
  });

  test('tells the members by e-mail', async () => {
    const { adminClient, buyer } = await createTeam();

    await closeBusiness(adminClient).expect(204);

    expect(await readMail(server, buyer.email)).toMatchObject([{ subject: expect.stringContaining('has closed') }]);
  });

  test('cancels open invites', async () => {
    const { adminClient } = await createTeam();
    const email = createEmailAddress();
    await adminClient
      .post('/team/invites')
      .send({ email, roles: ['admin'] })
      .expect(201);
    const token = await readLinkToken(server, email);

    await closeBusiness(adminClient).expect(204);

    expect((await server.anonymous.post('/invites/preview').send({ token })).status).toBe(410);
  });

  test("deletes the members' carts", async () => {
    const { adminClient, buyer, buyerClient } = await createTeam();
    const product = await createProduct(server.database);
    await buyerClient.post('/cart/lines').send({ productId: product.id, quantity: 1 }).expect(200);

    await closeBusiness(adminClient).expect(204);

    expect(await server.database.$count(carts, eq(carts.memberId, buyer.id))).toBe(0);
  });

  test("can delete the admin's account too", async () => {
    const { admin, adminClient } = await createTeam();

    await closeBusiness(adminClient, { shouldDeleteAccount: true }).expect(204);

    expect((await signIn(admin.email)).status).toBe(401);
  });

  test('is refused while an order is open', async () => {
    const { adminClient, buyer } = await createTeam();
    await createOrder(server.database, buyer);

    const response = await closeBusiness(adminClient).expect(409);

    expect(response.body).toMatchObject({ code: 'open_orders', details: { openOrderCount: 1 } });
  });

  test('is refused for a buyer', async () => {
    const { buyerClient } = await createTeam();

    expect((await closeBusiness(buyerClient)).status).toBe(403);
  });
});
