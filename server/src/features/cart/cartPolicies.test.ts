import { expect, test } from 'vitest';
import { createAddress } from '../../../test/factories/addresses.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createPolicy } from '../../../test/factories/policies.js';
import { createShopper } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

async function createCartWithBlockedLine() {
  const shopper = await createShopper(server);
  const chair = await createProduct(database, { title: 'Chair' });
  await shopper.addToCart(chair, 1);
  await createPolicy(database, shopper.business, { categoryId: chair.categoryId });
  return shopper;
}

async function createCartWithNonPreferredLine() {
  const shopper = await createShopper(server);
  const pods = await createProduct(database, { title: 'Coffee Pods' });
  const { categoryId } = pods;
  const cups = await createProduct(database, { title: 'Paper Cups', categoryId });
  const beans = await createProduct(database, { title: 'Coffee Beans', categoryId });
  await createPolicy(database, shopper.business, {
    categoryId,
    kind: 'prefer',
    preferredProductIds: [cups.id, beans.id],
  });
  await shopper.addToCart(pods, 5);
  return { shopper, pods, beans };
}

test('refuses a blocked product to an admin too, with the reason', async () => {
  const admin = await createShopper(server, { roles: ['buyer', 'admin'] });
  const chair = await createProduct(database);
  await createPolicy(database, admin.business, { categoryId: chair.categoryId });

  const response = await admin.addToCart(chair, 1);

  expect(response.body).toMatchObject({ code: 'product_blocked', message: expect.stringContaining('Ask Facilities') });
});

test('replaces a line that was blocked later with one notice, under concurrent reads', async () => {
  const shopper = await createCartWithBlockedLine();

  await Promise.all([shopper.getCart(), shopper.getCart(), shopper.getCart()]);

  expect(await shopper.getCart()).toMatchObject({ lines: [], notices: [expect.stringContaining('Chair was removed')] });
});

test('clears the notices when they are dismissed', async () => {
  const shopper = await createCartWithBlockedLine();
  await shopper.getCart();

  expect((await shopper.client.delete('/cart/notices')).body.notices).toEqual([]);
});

test('refuses a submit that finds a blocked line', async () => {
  const shopper = await createCartWithBlockedLine();

  const response = await shopper.submitOrder(1000);

  expect([response.status, response.body.code]).toEqual([409, 'product_blocked']);
});

test('offers the most similar preferred product for a non-preferred line', async () => {
  const { shopper, beans } = await createCartWithNonPreferredLine();

  expect((await shopper.getCart()).lines[0].preferredAlternative.id).toBe(beans.id);
});

test('swaps a line to the preferred product with its quantity', async () => {
  const { shopper, pods, beans } = await createCartWithNonPreferredLine();

  const response = await shopper.client.post(`/cart/lines/${pods.id}/swap`).send({ replacementProductId: beans.id });

  expect(response.body).toMatchObject({ lines: [{ productId: beans.id, quantity: 5 }], approvalReasons: [] });
});

test('warns about a limit that only the tax exceeds', async () => {
  const shopper = await createShopper(server, { approvalLimitCents: 50_000 });
  const florida = await createAddress(database, shopper.business, { regionCode: 'US-FL' });
  await shopper.client.put('/cart/address').send({ addressId: florida.id });

  const response = await shopper.addToCart(await createProduct(database), 49);

  expect(response.body.approvalReasons).toMatchObject([{ code: 'over_limit' }]);
});
