import { addDays } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createAddress } from '../../../test/factories/addresses.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { listAllPages } from '../../../test/listAllPages.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { offers } from './offers.tables.js';

const server = setUpTestServer();
const { database, operator, clock } = server;

const createPaper = () => createProduct(database, { priceTiers: [{ minQty: 50, unitPriceCents: 800 }] });

function createOffer(sku: string, values: object = {}) {
  const defaults = { sku, regionCode: 'US-OR', discountPct: 10, endsAt: addDays(clock.now(), 7) };
  return operator.post('/operator/offers').send({ ...defaults, ...values });
}

async function signInBuyer(regionCode = 'US-OR') {
  const business = await createBusiness(database);
  await createAddress(database, business, { regionCode });
  return server.signIn(await createMember(database, business));
}

const listOffers = async (region = 'US-OR') => listAllPages(await signInBuyer(), '/offers', { region, limit: 2 });

beforeEach(async () => {
  await database.delete(offers);
});

test.each([
  { quantity: 10, unitPriceCents: 900, savingsCents: 1000 },
  { quantity: 50, unitPriceCents: 800, savingsCents: 10_000 },
])(
  'charges the lower of offer and tier at $quantity units, and measures savings against the base price',
  async line => {
    const paper = await createPaper();
    await createOffer(paper.sku);
    const buyer = await signInBuyer();

    const response = await buyer.post('/cart/lines').send({ productId: paper.id, quantity: line.quantity });

    expect(response.body.lines).toMatchObject([line]);
  },
);

test('does not discount a product for a buyer who delivers to another region', async () => {
  const paper = await createPaper();
  await createOffer(paper.sku);
  const buyer = await signInBuyer('US-TX');

  expect((await buyer.get(`/products/${paper.id}`)).body.discountPct).toBeNull();
});

test("prices a listed offer for the offer's region", async () => {
  await createOffer((await createPaper()).sku, { regionCode: 'US-TX' });

  const [offer] = await listOffers('us-tx');

  expect(offer.product.priceTiers[0]).toEqual({ minQty: 1, unitPriceCents: 900 });
});

test("pages a region's offers, the one that ends soonest first", async () => {
  for (const dayCount of [3, 1, 2]) {
    await createOffer((await createPaper()).sku, { discountPct: dayCount, endsAt: addDays(clock.now(), dayCount) });
  }
  await createOffer((await createPaper()).sku, { regionCode: 'US-TX' });

  expect((await listOffers()).map(offer => offer.discountPct)).toEqual([1, 2, 3]);
});

test('stops listing an offer at its end time', async () => {
  const { body } = await createOffer((await createPaper()).sku);

  clock.setTime(body.endsAt);

  expect(await listOffers()).toEqual([]);
});

test('stops listing an offer that the operator ended', async () => {
  const { body } = await createOffer((await createPaper()).sku);

  await operator.delete(`/operator/offers/${body.id}`).expect(204);

  expect(await listOffers()).toEqual([]);
});

test('keeps one offer per product and region when two are created at once', async () => {
  const { sku } = await createPaper();

  await Promise.all([createOffer(sku), createOffer(sku)]);

  expect((await operator.get('/operator/offers')).body.items).toMatchObject([{ sku }]);
});

test.each([
  ['sku', { sku: 'UNKNOWN' }],
  ['endsAt', { endsAt: '2020-01-01T00:00:00Z' }],
  ['discountPct', { discountPct: 100 }],
])('refuses an offer with an invalid %s', async (field, values) => {
  const response = await createOffer((await createPaper()).sku, values);

  expect(response.body.details.fields).toHaveProperty(field);
});
