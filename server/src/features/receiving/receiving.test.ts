import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createOrder } from '../../../test/factories/orders.js';
import { buildReceiptBody, createShippedOrder, shipOrder } from '../../../test/factories/shipments.js';
import { printFirstPage } from '../../../test/readPdf.js';
import { setUpTestServer } from '../../../test/testServer.js';
import type { Business, Member } from '../accounts/accounts.tables.js';

const server = setUpTestServer();
const { database } = server;

const UPC_A = '036000291452';
const GTIN = `00${UPC_A}`;

async function createReceiver(business?: Business, values: Partial<Member> = {}) {
  const memberBusiness = business ?? (await createBusiness(database));
  const member = await createMember(database, memberBusiness, values);
  const client = await server.signIn(member);
  return {
    business: memberBusiness,
    member,
    matchCode: (code: string) => client.get('/shipments/by-code').query({ code }),
    postReceipt: (body: object, key: string = randomUUID()) =>
      client.post('/receipts').set('Idempotency-Key', key).send(body),
    getFulfilment: async (orderId: string) => (await client.get(`/orders/${orderId}/fulfilment`)).body,
  };
}

/** Decodes with ZXing, which shares no code with the label's encoder. */
async function decodeBarcode(image: Buffer): Promise<string> {
  const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer } });
  const [barcode] = await readBarcodes(image, { formats: ['Code128'], textMode: 'Plain' });
  return barcode?.text ?? '';
}

test('a label printed at 203 dpi and decoded by an independent reader receives its shipment', async () => {
  const { member, matchCode, postReceipt } = await createReceiver();
  const shipment = await createShippedOrder(database, member, [{ quantity: 2 }, { quantity: 3 }]);
  const label = await server.operator.get(`/operator/shipments/${shipment.id}/label`).responseType('blob');

  const scannedCode = await decodeBarcode(await printFirstPage(label.body, 203));
  const [matchedShipment] = (await matchCode(scannedCode).expect(200)).body.shipments;
  const { body } = await postReceipt({ ...buildReceiptBody(matchedShipment), scannedCode }).expect(201);

  expect(body).toMatchObject({ shipmentId: shipment.id, orderStatus: 'received' });
});

test.each([UPC_A, `0${UPC_A}`, GTIN])('the code %s finds the same product', async code => {
  const { member, matchCode } = await createReceiver();
  const shipment = await createShippedOrder(database, member, [{ quantity: 1, gtin: GTIN }]);

  const { body } = await matchCode(code).expect(200);

  expect(body.shipments).toMatchObject([{ id: shipment.id }]);
});

test("the carrier's tracking code finds its package", async () => {
  const { member, matchCode } = await createReceiver();
  const shipment = await createShippedOrder(database, member);

  expect((await matchCode(shipment.trackingCode)).body.shipments).toMatchObject([{ id: shipment.id }]);
});

test('a product code lists its open shipments, oldest first', async () => {
  const { member, matchCode, postReceipt } = await createReceiver();
  const lines = [{ productId: (await createProduct(database, { gtin: GTIN })).id, quantity: 1 }];
  const shipProduct = async () => shipOrder(database, member, (await createOrder(database, member, { lines })).id);
  const [received, older, newer] = [await shipProduct(), await shipProduct(), await shipProduct()];
  await postReceipt(buildReceiptBody(received));

  expect((await matchCode(UPC_A)).body.shipments).toMatchObject([{ id: older.id }, { id: newer.id }]);
});

test('a code with a wrong check digit is 422', async () => {
  await (await createReceiver()).matchCode('036000291453').expect(422);
});

test("another business's label finds nothing", async () => {
  const shipment = await createShippedOrder(database, (await createReceiver()).member);

  await (await createReceiver()).matchCode(shipment.labelBarcode).expect(404);
});

test("another business's shipment cannot be received", async () => {
  const shipment = await createShippedOrder(database, (await createReceiver()).member);

  await (await createReceiver()).postReceipt(buildReceiptBody(shipment)).expect(404);
});

test('a member who only approves cannot receive', async () => {
  const { business, member } = await createReceiver();
  const shipment = await createShippedOrder(database, member);

  await (await createReceiver(business, { roles: ['approver'] })).postReceipt(buildReceiptBody(shipment)).expect(403);
});

test("a buyer receives a colleague's order without seeing a price", async () => {
  const { business, member } = await createReceiver();
  const shipment = await createShippedOrder(database, member);

  const { text } = await (await createReceiver(business)).postReceipt(buildReceiptBody(shipment)).expect(201);

  expect(text).not.toMatch(/Cents/);
});

test('a repeated scan shows who received what', async () => {
  const { member, matchCode, postReceipt } = await createReceiver(undefined, { displayName: 'Front Desk' });
  const shipment = await createShippedOrder(database, member);
  await postReceipt(buildReceiptBody(shipment));

  const { body } = await matchCode(shipment.labelBarcode);

  expect(body.shipments).toMatchObject([
    { lines: [{ openQty: 0 }], receipts: [{ receivedByName: 'Front Desk', lines: [{ qty: 10 }] }] },
  ]);
});

test('two phones that confirm one shipment count it once', async () => {
  const first = await createReceiver();
  const second = await createReceiver(first.business);
  const shipment = await createShippedOrder(database, first.member);

  const replies = await Promise.all([first, second].map(phone => phone.postReceipt(buildReceiptBody(shipment))));

  expect(replies.filter(reply => reply.status !== 201).map(reply => reply.body)).toMatchObject([
    { code: 'already_received', message: expect.stringContaining('already received') },
  ]);
  expect((await first.getFulfilment(shipment.orderId)).matchLines).toMatchObject([{ receivedQty: 10 }]);
});

test('two phones that confirm the same half of a shipment count it once', async () => {
  const first = await createReceiver();
  const second = await createReceiver(first.business);
  const shipment = await createShippedOrder(database, first.member);
  const body = { ...buildReceiptBody(shipment, [{ qty: 5 }]), knownReceiptCount: 0 };

  await Promise.all([first.postReceipt(body), second.postReceipt(body)]);

  expect((await first.getFulfilment(shipment.orderId)).matchLines).toMatchObject([{ receivedQty: 5 }]);
});

test('a retry after a lost reply counts once', async () => {
  const { member, getFulfilment, postReceipt } = await createReceiver();
  const shipment = await createShippedOrder(database, member);
  const body = { ...buildReceiptBody(shipment, [{ qty: 5 }]), knownReceiptCount: 0 };
  await postReceipt(body, 'key-1');

  const retry = await postReceipt(body, 'key-1').expect(201);

  expect(await getFulfilment(shipment.orderId)).toMatchObject({
    matchLines: [{ receivedQty: 5 }],
    shipments: [{ receipts: [{ id: retry.body.id }] }],
  });
});

test('a quantity above the open quantity is 422', async () => {
  const { member, postReceipt } = await createReceiver();
  const shipment = await createShippedOrder(database, member, [{ quantity: 1 }, { quantity: 1 }, { quantity: 1 }]);

  await postReceipt(buildReceiptBody(shipment, [{ qty: 3 }])).expect(422);
});

test('omitted lines are missing, and extra units do not count as received', async () => {
  const { member, getFulfilment, postReceipt } = await createReceiver();
  const shipment = await createShippedOrder(database, member, [{ quantity: 1 }, { quantity: 1 }, { quantity: 1 }]);

  const { body } = await postReceipt(buildReceiptBody(shipment, [{ qty: 1, extraQty: 2 }])).expect(201);

  expect(body.orderStatus).toBe('partially_received');
  expect((await getFulfilment(shipment.orderId)).matchLines).toMatchObject([
    { status: 'mismatch', receivedQty: 1, extraQty: 2 },
    { status: 'mismatch', missingQty: 1 },
    { status: 'mismatch', missingQty: 1 },
  ]);
});

test("a product scan leaves the package's other lines awaiting", async () => {
  const { member, getFulfilment, postReceipt } = await createReceiver();
  const shipment = await createShippedOrder(database, member, [{ quantity: 1, gtin: GTIN }, { quantity: 1 }]);

  await postReceipt({ ...buildReceiptBody(shipment, [{ qty: 1 }]), scannedCode: UPC_A }).expect(201);

  const { matchLines } = await getFulfilment(shipment.orderId);
  expect(matchLines).toMatchObject([{ status: 'matched' }, { status: 'awaiting', missingQty: 0 }]);
});

test('damaged units stay open', async () => {
  const { member, postReceipt } = await createReceiver();
  const shipment = await createShippedOrder(database, member);

  const { body } = await postReceipt(buildReceiptBody(shipment, [{ qty: 7, damagedQty: 2 }]));

  expect(body.shipment.lines).toMatchObject([{ receivedQty: 7, openQty: 3, damagedQty: 2, missingQty: 1 }]);
});

test('missing units that arrive later clear the mismatch', async () => {
  const { member, getFulfilment, postReceipt } = await createReceiver();
  const shipment = await createShippedOrder(database, member);
  await postReceipt(buildReceiptBody(shipment, [{ qty: 8 }]));

  await postReceipt(buildReceiptBody(shipment, [{ qty: 2 }])).expect(201);

  expect((await getFulfilment(shipment.orderId)).matchLines).toMatchObject([{ status: 'matched', receivedQty: 10 }]);
});

test("a receipt with another package's label is 422", async () => {
  const { member, postReceipt } = await createReceiver();
  const [shipment, otherShipment] = [
    await createShippedOrder(database, member),
    await createShippedOrder(database, member),
  ];

  await postReceipt({ ...buildReceiptBody(shipment), scannedCode: otherShipment.labelBarcode }).expect(422);
});
