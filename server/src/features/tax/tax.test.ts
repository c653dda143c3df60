import { expect, test } from 'vitest';
import { createAddress } from '../../../test/factories/addresses.js';
import { createShopper } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();

test("returns the operator's rate for an address's region", async () => {
  const shopper = await createShopper(server);
  const address = await createAddress(server.database, shopper.business, { regionCode: 'CA-ON' });
  await server.operator.put('/operator/tax-rates/CA-ON').send({ regionName: 'Ontario', ratePpm: 130_000 });

  const response = await shopper.client.get('/tax').query({ address: address.id });

  expect(response.body).toMatchObject({ regionCode: 'CA-ON', ratePpm: 130_000 });
});

test('refuses a region without a rate with 422', async () => {
  const shopper = await createShopper(server);
  const address = await createAddress(server.database, shopper.business, { regionCode: 'DE-BY' });

  const response = await shopper.client.get('/tax').query({ address: address.id });

  expect([response.status, response.body.code]).toEqual([422, 'tax_rate_missing']);
});
