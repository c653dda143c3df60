import { expect, test } from 'vitest';
import { buildReceiptBody, createShippedOrder } from '../../../test/factories/shipments.js';
import { createReceiver } from '../../../test/receiver.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

const UPC_A = '036000291452';
const GTIN = `00${UPC_A}`;

test("another business's shipment cannot be received", async () => {
  const shipment = await createShippedOrder(database, (await createReceiver(server)).member);

  await (await createReceiver(server)).postReceipt(buildReceiptBody(shipment)).expect(404);
});

test('a member who only approves cannot receive', async () => {
  const { business, member } = await createReceiver(server);
  const shipment = await createShippedOrder(database, member);

  await (
    await createReceiver(server, business, { roles: ['approver'] })
  )
    .postReceipt(buildReceiptBody(shipment))
    .expect(403);
});

test("a buyer receives a colleague's order without seeing a price", async () => {
  const { business, member } = await createReceiver(server);
  const shipment = await createShippedOrder(database, member);

  const { text } = await (await createReceiver(server, business)).postReceipt(buildReceiptBody(shipment)).expect(201);

  expect(text).not.toMatch(/Cents/);
});

test('a repeated scan shows who received what', async () => {
  const { member, matchCode, postReceipt } = await createReceiver(server, undefined, { displayName: 'Front Desk' });
  const shipment = await createShippedOrder(database, member);
  await postReceipt(buildReceiptBody(shipment));

  const { body } = await matchCode(shipment.labelBarcode);

  expect(body.shipments).toMatchObject([
    { lines: [{ openQty: 0 }], receipts: [{ receivedByName: 'Front Desk', lines: [{ qty: 10 }] }] },
  ]);
});

test('two phones that confirm one shipment count it once', async () => {
  const first = await createReceiver(server);
  const second = await createReceiver(server, first.business);
  const shipment = await createShippedOrder(database, first.member);

  const replies = await Promise.all([first, second].map(phone => phone.postReceipt(buildReceiptBody(shipment))));

  expect(replies.filter(reply => reply.status !== 201).map(reply => reply.body)).toMatchObject([
    { code: 'already_received', message: expect.stringContaining('already received') },
  ]);
  expect((await first.getFulfilment(shipment.orderId)).matchLines).toMatchObject([{ receivedQty: 10 }]);
});

test('two phones that confirm the same half of a shipment count it once', async () => {
  const first = await createReceiver(server);
  const second = await createReceiver(server, first.business);
  const shipment = await createShippedOrder(database, first.member);
  const body = { ...buildReceiptBody(shipment, [{ qty: 5 }]), knownReceiptCount: 0 };

  await Promise.all([first.postReceipt(body), second.postReceipt(body)]);

  expect((await first.getFulfilment(shipment.orderId)).matchLines).toMatchObject([{ receivedQty: 5 }]);
});

test('a retry after a lost reply counts once', async () => {
  const { member, getFulfilment, postReceipt } = await createReceiver(server);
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
  const { member, postReceipt } = await createReceiver(server);
  const shipment = await createShippedOrder(database, member, [{ quantity: 1 }, { quantity: 1 }, { quantity: 1 }]);

  await postReceipt(buildReceiptBody(shipment, [{ qty: 3 }])).expect(422);
});

test('a label scan reports the omitted lines as missing', async () => {
  const { member, getFulfilment, postReceipt } = await createReceiver(server);
  const shipment = await createShippedOrder(database, member, [{ quantity: 1 }, { quantity: 1 }, { quantity: 1 }]);

  await postReceipt(buildReceiptBody(shipment, [{ qty: 1 }])).expect(201);

  expect((await getFulfilment(shipment.orderId)).matchLines).toMatchObject([
    { status: 'matched' },
    { status: 'mismatch', missingQty: 1 },
    { status: 'mismatch', missingQty: 1 },
  ]);
});

test('extra units do not count as received', async () => {
  const { member, getFulfilment, postReceipt } = await createReceiver(server);
  const shipment = await createShippedOrder(database, member, [{ quantity: 1 }, { quantity: 1 }, { quantity: 1 }]);

  const { body } = await postReceipt(buildReceiptBody(shipment, [{ qty: 1, extraQty: 2 }])).expect(201);

  const { matchLines } = await getFulfilment(shipment.orderId);
  expect(body.orderStatus).toBe('partially_received');
  expect(matchLines[0]).toMatchObject({ status: 'mismatch', receivedQty: 1, extraQty: 2 });
});

test("a product scan leaves the package's other lines awaiting", async () => {
  const { member, getFulfilment, postReceipt } = await createReceiver(server);
  const shipment = await createShippedOrder(database, member, [{ quantity: 1, gtin: GTIN }, { quantity: 1 }]);

  await postReceipt({ ...buildReceiptBody(shipment, [{ qty: 1 }]), scannedCode: UPC_A }).expect(201);

  const { matchLines } = await getFulfilment(shipment.orderId);
  expect(matchLines).toMatchObject([{ status: 'matched' }, { status: 'awaiting', missingQty: 0 }]);
});

test('damaged units stay open', async () => {
  const { member, postReceipt } = await createReceiver(server);
  const shipment = await createShippedOrder(database, member);

  const { body } = await postReceipt(buildReceiptBody(shipment, [{ qty: 7, damagedQty: 2 }]));

  expect(body.shipment.lines).toMatchObject([{ receivedQty: 7, openQty: 3, damagedQty: 2, missingQty: 1 }]);
});

test('missing units that arrive later clear the mismatch', async () => {
  const { member, getFulfilment, postReceipt } = await createReceiver(server);
  const shipment = await createShippedOrder(database, member);
  await postReceipt(buildReceiptBody(shipment, [{ qty: 8 }]));

  await postReceipt(buildReceiptBody(shipment, [{ qty: 2 }])).expect(201);

  expect((await getFulfilment(shipment.orderId)).matchLines).toMatchObject([{ status: 'matched', receivedQty: 10 }]);
});

test("a receipt with another package's label is 422", async () => {
  const { member, postReceipt } = await createReceiver(server);
  const [shipment, otherShipment] = [
    await createShippedOrder(database, member),
    await createShippedOrder(database, member),
  ];

  await postReceipt({ ...buildReceiptBody(shipment), scannedCode: otherShipment.labelBarcode }).expect(422);
});
