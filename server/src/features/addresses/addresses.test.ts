import { expect, test } from 'vitest';
import { createAddress } from '../../../test/factories/addresses.js';
import { createShopper } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const createAdmin = () => createShopper(server, { roles: ['buyer', 'admin'] });
const input = { label: 'Dock', lines: '2 Pier Road', city: 'Oakland', postalCode: '94607', regionCode: 'US-CA' };

test('creates an address from the required fields alone', async () => {
  const admin = await createAdmin();

  const response = await admin.client.post('/addresses').send(input);

  expect(response.body).toMatchObject({ ...input, consolidatedWeekday: 'monday', lat: null });
});

test('names the field of an invalid region code', async () => {
  const admin = await createAdmin();

  const response = await admin.client.post('/addresses').send({ ...input, regionCode: 'California' });

  expect(Object.keys(response.body.details.fields)).toEqual(['regionCode']);
});

test("falls back to the oldest address when the cart's address is archived", async () => {
  const admin = await createAdmin();
  const dock = await createAddress(server.database, admin.business, { label: 'Dock' });
  await admin.client.put('/cart/address').send({ addressId: dock.id }).expect(200);

  await admin.client.delete(`/addresses/${dock.id}`);

  expect((await admin.getCart()).address.label).toBe('Head office');
});
