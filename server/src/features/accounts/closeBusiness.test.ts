import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../../dev/devConfig.js';
import { readLinkToken, readMail } from '../../../test/emailLinks.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createOrder } from '../../../test/factories/orders.js';
import { createAdminAndBuyer, createEmailAddress } from '../../../test/factories/team.js';
import { setUpTestServer, type TestClient } from '../../../test/testServer.js';
import { carts } from '../cart/cart.tables.js';

const server = setUpTestServer();

const CONFIRMATION = { currentPassword: DEV_PASSWORD };

const closeBusiness = (client: TestClient, values = {}) =>
  client.post('/business/close').send({ ...CONFIRMATION, ...values });
const signIn = (email: string) => server.anonymous.post('/auth/login').send({ email, password: DEV_PASSWORD });

test('leaves every member without a session or a business', async () => {
  const { admin, adminClient, buyerClient } = await createAdminAndBuyer(server);

  await closeBusiness(adminClient).expect(204);

  expect((await buyerClient.get('/me')).status).toBe(401);
  expect((await signIn(admin.email)).body.code).toBe('no_business');
});

test('tells the members by e-mail', async () => {
  const { adminClient, buyer } = await createAdminAndBuyer(server);

  await closeBusiness(adminClient).expect(204);

  expect(await readMail(server, buyer.email)).toMatchObject([{ subject: expect.stringContaining('has closed') }]);
});

test('cancels open invites', async () => {
  const { adminClient } = await createAdminAndBuyer(server);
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
  const { adminClient, buyer, buyerClient } = await createAdminAndBuyer(server);
  const product = await createProduct(server.database);
  await buyerClient.post('/cart/lines').send({ productId: product.id, quantity: 1 }).expect(200);

  await closeBusiness(adminClient).expect(204);

  expect(await server.database.$count(carts, eq(carts.memberId, buyer.id))).toBe(0);
});

test("can delete the admin's account too", async () => {
  const { admin, adminClient } = await createAdminAndBuyer(server);

  await closeBusiness(adminClient, { shouldDeleteAccount: true }).expect(204);

  expect((await signIn(admin.email)).status).toBe(401);
});

test('is refused while an order is open', async () => {
  const { adminClient, buyer } = await createAdminAndBuyer(server);
  await createOrder(server.database, buyer);

  const response = await closeBusiness(adminClient).expect(409);

  expect(response.body).toMatchObject({ code: 'open_orders', details: { openOrderCount: 1 } });
});

test('is refused for a buyer', async () => {
  const { buyerClient } = await createAdminAndBuyer(server);

  expect((await closeBusiness(buyerClient)).status).toBe(403);
});
