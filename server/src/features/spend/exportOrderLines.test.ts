import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createAddress } from '../../../test/factories/addresses.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createMemberContext, createOrder } from '../../../test/factories/orders.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { generateCsv } from './exportOrderLines.js';

const server = setUpTestServer();
const { database, clock } = server;
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

const parseRows = (csv: string) => parse<Record<string, string>>(csv, { bom: true, columns: true });

async function createStandardBusiness() {
  clock.setTime('2027-03-15T12:00Z');
  const business = await createBusiness(database, { timeZone: 'America/New_York' });
  const admin = await createMember(database, business, { roles: ['admin', 'buyer'] });
  const client = await server.signIn(admin);
  const exportCsv = async () => (await client.get('/exports/order-lines').query(MARCH).expect(200)).text;
  return { business, admin, client, exportCsv };
}

test('exports a line with its amounts on the standard plan', async () => {
  const { business, admin, exportCsv } = await createStandardBusiness();
  await createAddress(database, business, { regionCode: 'US-FL' });
  const product = await createProduct(database, { title: 'Café "Noir", 1 kg', basePriceCents: 1250 });
  await createOrder(database, admin, { clock, lines: [{ productId: product.id, quantity: 4 }] });

  expect(parseRows(await exportCsv())).toMatchObject([
    { Date: '2027-03-15', Product: 'Café "Noir", 1 kg', Quantity: '4', Subtotal: '50.00', Tax: '3.00', Total: '53.00' },
  ]);
});

test('starts with a byte order mark and ends lines with CRLF', async () => {
  const { exportCsv } = await createStandardBusiness();

  expect(await exportCsv()).toMatch(/^\uFEFFDate,.*,Currency\r\n$/);
});

test.each(['=SUM(A1:A9)', '+1+1', '-1+1', '@A1'])('exports the text %s as text', async purchaseOrderNumber => {
  const { admin, exportCsv } = await createStandardBusiness();
  await createOrder(database, admin, { clock, purchaseOrderNumber });

  expect(parseRows(await exportCsv())).toMatchObject([{ 'Purchase order': `'${purchaseOrderNumber}` }]);
});

test('subtracts credit notes from the net total', async () => {
  const { admin, client, exportCsv } = await createStandardBusiness();
  const order = await createOrder(database, admin, { clock });
  await client.post(`/orders/${order.id}/cancel`).send({}).expect(200);

  expect(parseRows(await exportCsv())).toMatchObject([{ Total: '10.00', Credited: '10.00', 'Net total': '0.00' }]);
});

test("ends the period at midnight in the business's time zone", async () => {
  const { admin, exportCsv } = await createStandardBusiness();
  for (const placedAt of ['2027-04-01T03:59Z', '2027-04-01T04:00Z']) {
    clock.setTime(placedAt);
    await createOrder(database, admin, { clock });
  }

  expect(parseRows(await exportCsv())).toMatchObject([{ Date: '2027-03-31' }]);
});

test('omits orders that wait for approval', async () => {
  const { business, exportCsv } = await createStandardBusiness();
  await createOrder(database, await createMember(database, business, { approvalLimitCents: 0 }), { clock });

  expect(parseRows(await exportCsv())).toEqual([]);
});

test('exports each order once when orders placed at one instant span batches', async () => {
  const { admin } = await createStandardBusiness();
  for (const purchaseOrderNumber of ['A', 'B', 'C']) await createOrder(database, admin, { clock, purchaseOrderNumber });

  const csv = await text(generateCsv(await createMemberContext(database, admin), MARCH, 2));

  expect(parseRows(csv).map(row => row['Purchase order'])).toEqual(['A', 'B', 'C']);
});

test('refuses a member who is not an admin', async () => {
  const { business } = await createStandardBusiness();
  const client = await server.signIn(await createMember(database, business));

  expect((await client.get('/exports/order-lines')).status).toBe(403);
});
