import { eq, inArray } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createAddress } from '../../../test/factories/addresses.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createExemption } from '../../../test/factories/documents.js';
import { createOrder } from '../../../test/factories/orders.js';
import { createOrderOfProducts } from '../../../test/factories/shipments.js';
import { createSoleBuyer } from '../../../test/factories/team.js';
import { readPdfPages } from '../../../test/readPdf.js';
import { setUpTestServer, type TestClient } from '../../../test/testServer.js';
import { runTransaction } from '../../database/database.js';
import { addresses } from '../addresses/addresses.tables.js';
import { products } from '../catalog/catalog.tables.js';
import { invoices } from './invoices.tables.js';
import { issueInvoice } from './issueInvoice.js';

const server = setUpTestServer();
const { database } = server;

async function downloadPdf(client: TestClient, path: string): Promise<Buffer> {
  return (await client.get(path).responseType('blob').expect(200).expect('Content-Type', 'application/pdf')).body;
}

async function readInvoice(client: TestClient, orderId: string): Promise<string[]> {
  return readPdfPages(await downloadPdf(client, `/orders/${orderId}/invoice`));
}

async function listSequenceNumbers(orderIds: string[]): Promise<number[]> {
  const rows = await database
    .select()
    .from(invoices)
    .where(inArray(invoices.orderId, orderIds))
    .orderBy(invoices.number);
  return rows.map(invoice => Number(invoice.number.slice(-6)));
}

test('concurrent orders get consecutive numbers, and a declined one takes none', async () => {
  const creditLimits = Array.from({ length: 20 }, (_, index) => (index === 7 ? 0 : 100_000));
  const buyers = await Promise.all(creditLimits.map(creditLimitCents => createSoleBuyer(server, { creditLimitCents })));

  const results = await Promise.allSettled(buyers.map(({ buyer }) => createOrder(database, buyer)));

  const orderIds = results.flatMap(result => (result.status === 'fulfilled' ? [result.value.id] : []));
  const numbers = await listSequenceNumbers(orderIds);
  expect(numbers).toEqual(Array.from({ length: 19 }, (_, index) => Math.min(...numbers) + index));
});

test('a transaction that rolls back after taking a number leaves no gap', async () => {
  const { business, buyer } = await createSoleBuyer(server);
  const pendingOrder = await createOrder(database, await createMember(database, business, { approvalLimitCents: 0 }));
  const firstOrder = await createOrder(database, buyer);

  await runTransaction(database, async transaction => {
    await issueInvoice(transaction, { ...server.context, business }, pendingOrder);
    throw new Error('Rollback');
  }).catch(() => undefined);

  const [first = 0, second] = await listSequenceNumbers([firstOrder.id, (await createOrder(database, buyer)).id]);
  expect(second).toBe(first + 1);
});

test("dates and numbers an invoice in the business's time zone, due in 30 days", async () => {
  const { buyer, client } = await createSoleBuyer(server, { timeZone: 'America/Los_Angeles' });
  server.clock.setTime(new Date('2028-01-01T03:00:00Z'));

  const order = await createOrder(database, buyer, { clock: server.clock });

  expect((await client.get(`/orders/${order.id}/fulfilment`)).body.invoice).toMatchObject({
    number: expect.stringMatching(/^INV-2027-\d{6}$/),
    issueDate: '2027-12-31',
    dueDate: '2028-01-30',
  });
});

test('prints the parties, references, lines, tax and total', async () => {
  const { business, buyer, client } = await createSoleBuyer(server);
  await createAddress(database, business, { regionCode: 'US-FL', city: 'Miami' });
  const product = await createProduct(database);
  const lines = [{ productId: product.id, quantity: 3 }];
  const order = await createOrder(database, buyer, { lines, purchaseOrderNumber: 'PO-77' });

  const [text] = await readInvoice(client, order.id);

  const expectedTexts = ['Tallycrate Supply', 'Northgate Studio', 'Miami, FL', 'PO-77', 'Copy Paper', 'Due date'];
  for (const expected of [...expectedTexts, '3 $10.00 $1.80 $30.00', 'Tax (US-FL, 6%) $1.80', '(USD) $31.80']) {
    expect(text).toContain(expected);
  }
});

test('names the certificate that exempts a line', async () => {
  const { business, buyer, client } = await createSoleBuyer(server);
  await createAddress(database, business, { regionCode: 'US-CA' });
  const exemption = await createExemption(database, business);
  const lines = [{ productId: (await createProduct(database, { taxExemptEligible: true })).id, quantity: 1 }];
  const order = await createOrder(database, buyer, { lines, isTaxExemptionApplied: true });

  const [text] = await readInvoice(client, order.id);

  expect(text).toContain(`certificate for US-CA. Certificate reference: ${exemption.id}`);
});

test.each([
  ['accented Latin, Greek and Cyrillic', 'Łódź Café Ωμέγα Жук'],
  ['Chinese', '上海华东贸易 臺灣'],
  ['Japanese', '株式会社さくらデザイン'],
  ['Korean', '한빛 상사'],
  ['Arabic', 'محمد'],
])('prints a name in %s', async (_script, name) => {
  const { buyer, client } = await createSoleBuyer(server, { name });
  const order = await createOrder(database, buyer);

  expect((await readInvoice(client, order.id))[0]).toContain(name);
});

test('prints every line once over numbered pages', async () => {
  const { buyer, client } = await createSoleBuyer(server);
  const titles = Array.from({ length: 40 }, (_, index) => `Binder ${index + 100}`);
  const order = await createOrderOfProducts(
    database,
    buyer,
    titles.map(title => ({ title, quantity: 1 })),
  );

  const pages = await readInvoice(client, order.id);

  expect(
    pages
      .join(' ')
      .match(/Binder \d+/g)
      ?.toSorted(),
  ).toEqual(titles);
  expect(pages.map(page => /Page \d of \d/.exec(page)?.[0])).toEqual(['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
});

async function createOrderThenEditSources(beforeEdit?: (client: TestClient, orderId: string) => Promise<Buffer>) {
  const { buyer, client } = await createSoleBuyer(server);
  const product = await createProduct(database);
  const order = await createOrder(database, buyer, { lines: [{ productId: product.id, quantity: 1 }] });
  const earlierPdf = await beforeEdit?.(client, order.id);
  await database.update(products).set({ title: 'Renamed Paper' }).where(eq(products.id, product.id));
  await database.update(addresses).set({ lines: '9 Moved Lane' }).where(eq(addresses.id, order.addressId));
  return { client, order, earlierPdf };
}

test('returns the same bytes after the address and the product title are edited', async () => {
  const { client, order, earlierPdf } = await createOrderThenEditSources((buyerClient, orderId) =>
    downloadPdf(buyerClient, `/orders/${orderId}/invoice`),
  );

  expect(await downloadPdf(client, `/orders/${order.id}/invoice`)).toEqual(earlierPdf);
});

test('the order keeps its original address and product title after they are edited', async () => {
  const { client, order } = await createOrderThenEditSources();

  const { body } = await client.get(`/orders/${order.id}`);

  expect(body).toMatchObject({ address: { lines: '410 Pier Road' }, lines: [{ title: 'Copy Paper' }] });
});

test('a first download after an edit prints the original values', async () => {
  const { client, order } = await createOrderThenEditSources();

  expect((await readInvoice(client, order.id))[0]).toMatch(/410 Pier Road.*Copy Paper/);
});

test('concurrent first downloads return the same bytes', async () => {
  const { buyer, client } = await createSoleBuyer(server);
  const path = `/orders/${(await createOrder(database, buyer)).id}/invoice`;

  const [first, second] = await Promise.all([downloadPdf(client, path), downloadPdf(client, path)]);

  expect(first.equals(second)).toBe(true);
});

test('a pending order has no invoice', async () => {
  const buyer = await createMember(database, await createBusiness(database), { approvalLimitCents: 0 });
  const order = await createOrder(database, buyer);

  await (await server.signIn(buyer)).get(`/orders/${order.id}/invoice`).expect(409);
});

test("a buyer cannot download a colleague's invoice", async () => {
  const { business, client } = await createSoleBuyer(server);
  const order = await createOrder(database, await createMember(database, business));

  await client.get(`/orders/${order.id}/invoice`).expect(404);
});

test("a cancelled order's credit note names its invoice and credits the total", async () => {
  const { buyer, client } = await createSoleBuyer(server);
  const order = await createOrder(database, buyer);
  await client.post(`/orders/${order.id}/cancel`).expect(200);
  const { invoice, creditNotes } = (await client.get(`/orders/${order.id}/fulfilment`)).body;

  const [text] = await readPdfPages(await downloadPdf(client, creditNotes[0].pdfUrl));

  expect(text).toMatch(new RegExp(`Original invoice ${invoice.number}.*Total credited \\(USD\\) \\$10.00`));
});
