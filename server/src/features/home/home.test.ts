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

async function createProductOnOffer(regionCode: string) {
  const product = await createProduct(database, { basePriceCents: 1000 });
  const endsAt = addDays(server.context.clock.now(), 1);
  await createOffer(server.context, { sku: product.sku, regionCode, discountPct: 10, endsAt });
  return product;
}

test('a new business has nothing to attend to, buy again or track', async () => {
  const client = await server.signIn(await createMember(database, await createBusiness(database)));

  expect((await client.get('/home')).body).toMatchObject({
    pendingApprovalCount: 0,
    arrivingOrders: [],
    addresses: [],
    offers: [],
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

test("includes the offers of a region other than the cart's, at their discounted price", async () => {
  const { client, business } = await createShopper(server);
  await createAddress(database, business, { regionCode: 'US-VT', lat: 44.48, lng: -73.21 });
  const { id } = await createProductOnOffer('US-VT');

  expect((await client.get('/home')).body.offers).toMatchObject([
    { regionCode: 'US-VT', product: { id, priceTiers: [{ minQty: 1, unitPriceCents: 900 }] } },
  ]);
});

test('includes at most 8 offers per region', async () => {
  const { client, business } = await createShopper(server);
  await createAddress(database, business, { regionCode: 'US-ME', lat: 43.66, lng: -70.26 });
  await createAddress(database, business, { regionCode: 'US-NH', lat: 42.99, lng: -71.46 });
  await Promise.all([...Array(9).fill('US-ME'), 'US-NH'].map(createProductOnOffer));

  const regionCodes = (await client.get('/home')).body.offers.map(offer => offer.regionCode);

  expect(regionCodes.toSorted()).toEqual([...Array(8).fill('US-ME'), 'US-NH']);
});

test('leaves out the offers of a region whose addresses have no coordinates', async () => {
  const { client, business } = await createShopper(server);
  await createAddress(database, business, { regionCode: 'US-RI' });
  await createProductOnOffer('US-RI');

  expect((await client.get('/home')).body.offers).toEqual([]);
});
