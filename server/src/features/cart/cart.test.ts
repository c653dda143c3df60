import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { FAR_FUTURE } from '../../../test/factories/accounts.js';
import { createAddress } from '../../../test/factories/addresses.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createCredential } from '../../../test/factories/documents.js';
import { createShopper } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { products } from '../catalog/catalog.tables.js';
import { offers } from '../offers/offers.tables.js';

const server = setUpTestServer();
const { database } = server;

const createPaper = () => createProduct(database, { priceTiers: [{ minQty: 50, unitPriceCents: 800 }] });
const setBasePrice = (product, basePriceCents) =>
  database.update(products).set({ basePriceCents }).where(eq(products.id, product.id));

test('applies the tier price to all units', async () => {
  const shopper = await createShopper(server);

  const response = await shopper.addToCart(await createPaper(), 50);

  expect(response.body.lines).toMatchObject([{ unitPriceCents: 800, totalCents: 40_000, savingsCents: 10_000 }]);
});

test("returns to the base price without confirmation when the buyer's quantity drops below the tier", async () => {
  const shopper = await createShopper(server);
  const paper = await createPaper();
  await shopper.addToCart(paper, 50);

  const response = await shopper.client.put(`/cart/lines/${paper.id}`).send({ quantity: 49 });

  expect(response.body.lines).toMatchObject([
    { unitPriceCents: 1000, totalCents: 49_000, previousUnitPriceCents: null },
  ]);
});

test('removes every line at once', async () => {
  const shopper = await createShopper(server);
  await shopper.addToCart(await createPaper(), 1);
  await shopper.addToCart(await createPaper(), 2);

  const response = await shopper.client.delete('/cart');

  expect(response.body.lines).toEqual([]);
});

test('accepts clearing a cart that is already empty', async () => {
  const shopper = await createShopper(server);

  expect((await shopper.client.delete('/cart')).status).toBe(200);
});

test('loses none of several concurrent additions', async () => {
  const shopper = await createShopper(server);
  const paper = await createPaper();

  await Promise.all(Array.from({ length: 8 }, () => shopper.addToCart(paper, 2)));

  expect((await shopper.getCart()).lines).toMatchObject([{ quantity: 16 }]);
});

test('keeps lines in the order in which they were added', async () => {
  const shopper = await createShopper(server);
  const [first, second] = [await createPaper(), await createPaper()];
  await shopper.addToCart(first, 1);
  await shopper.addToCart(second, 1);

  const response = await shopper.addToCart(first, 1);

  expect(response.body.lines.map(line => line.productId)).toEqual([first.id, second.id]);
});

test('refuses more than the stock and says how many are left', async () => {
  const shopper = await createShopper(server);

  const response = await shopper.addToCart(await createProduct(database, { stock: 6 }), 7);

  expect([response.status, response.body.message]).toEqual([409, 'Only 6 left in stock.']);
});

test('refuses additions that sum to more than 9,999', async () => {
  const shopper = await createShopper(server);
  const product = await createProduct(database, { stock: 20_000 });
  await shopper.addToCart(product, 9999);

  expect((await shopper.addToCart(product, 1)).status).toBe(422);
});

test.each([
  ['pending', null, 409],
  ['approved', '2020-01-01', 409],
  ['approved', null, 200],
])(
  'answers a credential-only product for a %s credential expiring %s with %i',
  async (status, expiresAt, expectedStatus) => {
    const shopper = await createShopper(server);
    await createCredential(database, shopper.member, { type: 'medical_license', status, expiresAt });

    const response = await shopper.addToCart(
      await createProduct(database, { requiresCredential: 'medical_license' }),
      1,
    );

    expect(response.status).toBe(expectedStatus);
  },
);

test.each([900, 1100])('flags a line whose price changed to %i', async newPriceCents => {
  const shopper = await createShopper(server);
  const paper = await createPaper();
  await shopper.addToCart(paper, 1);

  await setBasePrice(paper, newPriceCents);

  expect((await shopper.getCart()).lines).toMatchObject([
    { unitPriceCents: newPriceCents, previousUnitPriceCents: 1000 },
  ]);
});

test('keeps the flag when the confirmed price is no longer current', async () => {
  const shopper = await createShopper(server);
  const paper = await createPaper();
  await shopper.addToCart(paper, 1);
  await setBasePrice(paper, 1200);

  const response = await shopper.client
    .post('/cart/confirm-prices')
    .send({ lines: [{ productId: paper.id, unitPriceCents: 1100 }] });

  expect(response.body.lines[0].previousUnitPriceCents).toBe(1000);
});

test("applies a region's offer without confirmation when the buyer changes the address", async () => {
  const shopper = await createShopper(server);
  const paper = await createPaper();
  const texas = await createAddress(database, shopper.business, { regionCode: 'US-TX' });
  await database
    .insert(offers)
    .values({ productId: paper.id, regionCode: 'US-TX', discountPct: 10, endsAt: FAR_FUTURE });
  await shopper.addToCart(paper, 10);

  const response = await shopper.client.put('/cart/address').send({ addressId: texas.id });

  expect(response.body.lines).toMatchObject([{ unitPriceCents: 900, previousUnitPriceCents: null }]);
});
