import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createAddress } from '../../../test/factories/addresses.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createOrder } from '../../../test/factories/orders.js';
import { createPolicy } from '../../../test/factories/policies.js';
import { createPendingOrder } from '../../../test/pendingOrder.js';
import { createShopper } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { createOffer } from '../offers/offers.js';

const server = setUpTestServer();
const { database } = server;

const buyProducts = (member, products) =>
  createOrder(database, member, { lines: products.map(product => ({ productId: product.id, quantity: 1 })) });

const listBuyAgainIds = async client => (await client.get('/home')).body.buyAgainProducts.map(product => product.id);

test('a new business has nothing to attend to, buy again or track', async () => {
  const client = await server.signIn(await createMember(database, await createBusiness(database)));

  expect((await client.get('/home')).body).toMatchObject({
    pendingApprovalCount: 0,
    arrivingOrders: [],
    addresses: [],
    offers: null,
    buyAgainProducts: [],
    recentOrders: [],
  });
});

test('counts the orders that wait for the approver', async () => {
  const { approverClient } = await createPendingOrder(server);

  expect((await approverClient.get('/home')).body.pendingApprovalCount).toBe(1);
});

test('does not feature a blocked category', async () => {
  const { client, business } = await createShopper(server);
  await createProduct(database);
  const [featuredCategory] = (await client.get('/home')).body.categories;

  await createPolicy(database, business, { categoryId: featuredCategory.id });

  expect((await client.get('/home')).body.categories).not.toContainEqual(featuredCategory);
});

test('Buy again lists the most often bought product first', async () => {
  const { client, member } = await createShopper(server);
  const [paper, toner] = [await createProduct(database), await createProduct(database)];
  await buyProducts(member, [paper]);
  await buyProducts(member, [paper]);
  await buyProducts(member, [toner]);

  expect(await listBuyAgainIds(client)).toEqual([paper.id, toner.id]);
});

test("Buy again leaves out a colleague's purchases", async () => {
  const { client, business } = await createShopper(server);
  await createOrder(database, await createMember(database, business));

  expect(await listBuyAgainIds(client)).toEqual([]);
});

test('Buy again leaves out an order that is still pending', async () => {
  const { shopper } = await createPendingOrder(server);

  expect(await listBuyAgainIds(shopper.client)).toEqual([]);
});

test('Buy again leaves out a product that was blocked since', async () => {
  const { client, member, business } = await createShopper(server);
  const chair = await createProduct(database);
  await buyProducts(member, [chair]);
  await createPolicy(database, business, { categoryId: chair.categoryId });

  expect(await listBuyAgainIds(client)).toEqual([]);
});

test("includes the offers of the cart's region at their discounted price", async () => {
  const { client, business } = await createShopper(server);
  const address = await createAddress(database, business, { regionCode: 'US-VT' });
  await client.put('/cart/address').send({ addressId: address.id });
  const { id, sku } = await createProduct(database, { basePriceCents: 1000 });
  await createOffer(server.context, {
    sku,
    regionCode: 'US-VT',
    discountPct: 10,
    endsAt: addDays(server.context.clock.now(), 1),
  });

  expect((await client.get('/home')).body.offers).toMatchObject({
    regionCode: 'US-VT',
    products: [{ id, priceTiers: [{ minQty: 1, unitPriceCents: 900 }] }],
  });
});
