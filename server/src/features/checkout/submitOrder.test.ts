import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createBusiness } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createCostCentre } from '../../../test/factories/policies.js';
import { createShopper, getStock, listLedgerKinds } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { products } from '../catalog/catalog.tables.js';

const server = setUpTestServer();
const { database } = server;

/** A cart with 3 units at 10.00, from a stock of 5. */
async function createFilledCart(businessValues = {}) {
  const shopper = await createShopper(server, {}, await createBusiness(database, businessValues));
  const product = await createProduct(database, { stock: 5 });
  await shopper.addToCart(product, 3);
  return { shopper, product };
}

test('places an order with its lines and timeline', async () => {
  const { shopper } = await createFilledCart();

  const response = await shopper.submitOrder(3000, { purchaseOrderNumber: ' PO-14 ' });

  expect(response.body).toMatchObject({
    status: 'placed',
    number: expect.stringMatching(/^TC-\d+$/),
    purchaseOrderNumber: 'PO-14',
    lines: [{ quantity: 3, unitPriceCents: 1000 }],
    timeline: [{ kind: 'submitted', actorName: 'Test Member' }, { kind: 'placed' }],
  });
});

test('empties the cart', async () => {
  const { shopper } = await createFilledCart();

  await shopper.submitOrder(3000);

  expect((await shopper.getCart()).lines).toEqual([]);
});

test('orders, captures and takes stock once for a repeated idempotency key', async () => {
  const { shopper, product } = await createFilledCart();

  const responses = await Promise.all([1, 2, 3].map(() => shopper.submitOrder(3000, {}, 'same-key')));

  expect(responses.map(response => [response.status, response.body.id])).toEqual(
    Array(3).fill([201, responses[0].body.id]),
  );
  expect(await listLedgerKinds(server, shopper.business)).toEqual(['hold', 'capture']);
  expect(await getStock(server, product)).toBe(2);
});

test('sells the last units to one of two concurrent buyers, and holds nothing for the other', async () => {
  const { shopper, product } = await createFilledCart();
  const competitor = await createShopper(server);
  await competitor.addToCart(product, 3);

  const responses = await Promise.all([shopper.submitOrder(3000), competitor.submitOrder(3000)]);

  const refusedIndex = responses.findIndex(response => response.status === 409);
  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  expect(responses[refusedIndex].body.message).toContain('Only 2 left');
  expect(await listLedgerKinds(server, [shopper, competitor][refusedIndex].business)).toEqual([]);
});

test('leaves the cart and the stock intact when the payment is declined', async () => {
  const { shopper, product } = await createFilledCart({ creditLimitCents: 2999 });

  const response = await shopper.submitOrder(3000);

  expect(response.body.code).toBe('payment_declined');
  expect((await shopper.getCart()).lines).toHaveLength(1);
  expect(await getStock(server, product)).toBe(5);
});

test('keeps concurrent orders of one business within its credit', async () => {
  const { shopper } = await createFilledCart({ creditLimitCents: 5000 });
  const colleague = await createShopper(server, {}, shopper.business);
  await colleague.addToCart(await createProduct(database), 3);

  const responses = await Promise.all([shopper.submitOrder(3000), colleague.submitOrder(3000)]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

test('explains in the quote that credit is under review', async () => {
  const { shopper } = await createFilledCart({ creditLimitCents: 0 });

  expect((await shopper.requestQuote()).body.paymentDeclineReason).toContain('under review');
});

test('refuses a changed price that was not confirmed, even with the new total', async () => {
  const { shopper, product } = await createFilledCart();
  await database.update(products).set({ basePriceCents: 900 }).where(eq(products.id, product.id));

  expect((await shopper.submitOrder(2700)).body.code).toBe('price_changed');
});

test('accepts a changed price once it is confirmed', async () => {
  const { shopper, product } = await createFilledCart();
  await database.update(products).set({ basePriceCents: 900 }).where(eq(products.id, product.id));
  await shopper.client.post('/cart/confirm-prices').send({ lines: [{ productId: product.id, unitPriceCents: 900 }] });

  expect((await shopper.submitOrder(2700)).status).toBe(201);
});

test('requires a cost centre once the business has one', async () => {
  const { shopper } = await createFilledCart();
  await createCostCentre(database, shopper.business);

  const response = await shopper.submitOrder(3000);

  expect(response.body.details.fields).toEqual({ costCentreId: 'Choose a cost centre.' });
});

test('refuses an empty cart', async () => {
  const shopper = await createShopper(server);

  expect((await shopper.submitOrder(0)).body.code).toBe('cart_empty');
});
