import { expect, test } from 'vitest';
import { createAddress } from '../../../test/factories/addresses.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createExemption } from '../../../test/factories/documents.js';
import { createShopper } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

/** A cart of 100.00 in eligible goods, and an exemption for California (7.25%) through 2027-06-30. */
async function createExemptCart() {
  server.clock.setTime('2027-06-01T12:00Z');
  const shopper = await createShopper(server);
  const california = await createAddress(database, shopper.business, { regionCode: 'US-CA' });
  await createExemption(database, shopper.business, { regionCode: 'US-CA', expiresAt: '2027-06-30' });
  await shopper.addToCart(await createProduct(database, { taxExemptEligible: true }), 10);
  return { shopper, exemptInput: { addressId: california.id, isTaxExemptionApplied: true } };
}

test("stores the order's tax and each line's share", async () => {
  const shopper = await createShopper(server);
  await server.operator.put('/operator/tax-rates/US-ZZ').send({ regionName: 'Test', ratePpm: 82_500 });
  const address = await createAddress(database, shopper.business, { regionCode: 'US-ZZ' });
  for (let count = 0; count < 3; count++)
    await shopper.addToCart(await createProduct(database, { basePriceCents: 1010 }), 1);

  const response = await shopper.submitOrder(3280, { addressId: address.id });

  expect(response.body).toMatchObject({ taxCents: 250, lines: [{ taxCents: 84 }, { taxCents: 83 }, { taxCents: 83 }] });
});

test('refuses a quote for a region without a rate with 422', async () => {
  const shopper = await createShopper(server);
  const address = await createAddress(database, shopper.business, { regionCode: 'DE-BY' });

  expect((await shopper.requestQuote({ addressId: address.id })).status).toBe(422);
});

test('exempts eligible lines only', async () => {
  const { shopper, exemptInput } = await createExemptCart();
  await shopper.addToCart(await createProduct(database, { taxExemptEligible: false }), 4);

  const response = await shopper.requestQuote(exemptInput);

  expect(response.body.lines).toMatchObject([{ taxCents: 0 }, { taxCents: 290 }]);
});

test('taxes eligible lines when the buyer turns the exemption off', async () => {
  const { shopper, exemptInput } = await createExemptCart();

  expect((await shopper.requestQuote({ ...exemptInput, isTaxExemptionApplied: false })).body.taxCents).toBe(725);
});

test('makes the exemption unavailable at an address in another region', async () => {
  const { shopper, exemptInput } = await createExemptCart();
  const florida = await createAddress(database, shopper.business, { regionCode: 'US-FL' });

  const response = await shopper.requestQuote({ ...exemptInput, addressId: florida.id });

  expect(response.body).toMatchObject({ totalCents: 10_600, exemption: { isAvailable: false } });
});

test('refuses the exempt total at an address in another region, with a new quote', async () => {
  const { shopper, exemptInput } = await createExemptCart();
  const florida = await createAddress(database, shopper.business, { regionCode: 'US-FL' });

  const response = await shopper.submitOrder(10_000, { ...exemptInput, addressId: florida.id });

  expect([response.status, response.body.details.quote.totalCents]).toEqual([409, 10_600]);
});

test.each([
  ['2027-07-01T06:59Z', 10_000],
  ['2027-07-01T07:00Z', 10_725],
])("at %s, judges the expiry date in the business's time zone and charges %i", async (time, totalCents) => {
  const { shopper, exemptInput } = await createExemptCart();
  server.clock.setTime(time);

  const response = await shopper.submitOrder(totalCents, exemptInput);

  expect(response.body).toMatchObject({ status: 'placed', totalCents });
});
