import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { createProduct } from '../../../test/factories/catalog.js';
import { createOrder } from '../../../test/factories/orders.js';
import { buildReceiptBody, createShippedOrder, shipOrder } from '../../../test/factories/shipments.js';
import { printFirstPage } from '../../../test/readPdf.js';
import { createReceiver } from '../../../test/receiver.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

const UPC_A = '036000291452';
const GTIN = `00${UPC_A}`;

/** Decodes with ZXing, which shares no code with the label's encoder. */
async function decodeBarcode(image: Buffer): Promise<string> {
  const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer } });
  const [barcode] = await readBarcodes(image, { formats: ['Code128'], textMode: 'Plain' });
  return barcode?.text ?? '';
}

test('a label printed at 203 dpi and decoded by an independent reader receives its shipment', async () => {
  const { member, matchCode, postReceipt } = await createReceiver(server);
  const shipment = await createShippedOrder(database, member, [{ quantity: 2 }, { quantity: 3 }]);
  const label = await server.operator.get(`/operator/shipments/${shipment.id}/label`).responseType('blob');

  const scannedCode = await decodeBarcode(await printFirstPage(label.body, 203));
  const [matchedShipment] = (await matchCode(scannedCode).expect(200)).body.shipments;
  const { body } = await postReceipt({ ...buildReceiptBody(matchedShipment), scannedCode }).expect(201);

  expect(body).toMatchObject({ shipmentId: shipment.id, orderStatus: 'received' });
});

test.each([UPC_A, `0${UPC_A}`, GTIN])('the code %s finds the same product', async code => {
  const { member, matchCode } = await createReceiver(server);
  const shipment = await createShippedOrder(database, member, [{ quantity: 1, gtin: GTIN }]);

  const { body } = await matchCode(code).expect(200);

  expect(body.shipments).toMatchObject([{ id: shipment.id }]);
});

test("the carrier's tracking code finds its package", async () => {
  const { member, matchCode } = await createReceiver(server);
  const shipment = await createShippedOrder(database, member);

  expect((await matchCode(shipment.trackingCode)).body.shipments).toMatchObject([{ id: shipment.id }]);
});

test('a product code lists its open shipments, oldest first', async () => {
  const { member, matchCode, postReceipt } = await createReceiver(server);
  const lines = [{ productId: (await createProduct(database, { gtin: GTIN })).id, quantity: 1 }];
  const shipProduct = async () => shipOrder(database, member, (await createOrder(database, member, { lines })).id);
  const [received, older, newer] = [await shipProduct(), await shipProduct(), await shipProduct()];
  await postReceipt(buildReceiptBody(received));

  expect((await matchCode(UPC_A)).body.shipments).toMatchObject([{ id: older.id }, { id: newer.id }]);
});

test('a code with a wrong check digit is 422', async () => {
  await (await createReceiver(server)).matchCode('036000291453').expect(422);
});

test("another business's label finds nothing", async () => {
  const shipment = await createShippedOrder(database, (await createReceiver(server)).member);

  await (await createReceiver(server)).matchCode(shipment.labelBarcode).expect(404);
});
