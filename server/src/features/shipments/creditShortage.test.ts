import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readMail } from '../../../test/emailLinks.js';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createAddress } from '../../../test/factories/addresses.js';
import { getInvoiceMethod } from '../../../test/factories/orders.js';
import { buildReceiptBody, createOrderOfProducts, shipOrder } from '../../../test/factories/shipments.js';
import { setUpTestServer } from '../../../test/testServer.js';
import type { ShipmentDetail } from './shipments.schemas.js';

const server = setUpTestServer();
const { database, operator } = server;

/** A placed order of 10 × 10.10 at 6% tax: 101.00 + 6.06. */
async function createPlacedOrder() {
  const business = await createBusiness(database);
  await createAddress(database, business, { regionCode: 'US-FL' });
  const buyer = await createMember(database, business);
  const client = await server.signIn(buyer);
  const order = await createOrderOfProducts(database, buyer, [{ quantity: 10, basePriceCents: 1010 }]);
  const getOrder = async () => (await operator.get(`/operator/orders/${order.id}`)).body;
  const { orderLineId } = (await getOrder()).lines[0];
  return {
    business,
    buyer,
    client,
    order,
    getOrder,
    shipUnits: (quantity: number) => shipOrder(database, buyer, order.id, { lines: [{ orderLineId, quantity }] }),
    receiveUnits: (shipment: ShipmentDetail, qty: number) =>
      client
        .post('/receipts')
        .set('Idempotency-Key', randomUUID())
        .send(buildReceiptBody(shipment, [{ qty }])),
    creditUnits: (
      quantity: number,
      { key = String(randomUUID()), ...body }: { key?: string; shipmentId?: string } = {},
    ) =>
      operator
        .post(`/operator/orders/${order.id}/credit-notes`)
        .set('Idempotency-Key', key)
        .send({ reason: 'Short in transit', lines: [{ orderLineId, quantity }], ...body }),
  };
}

test('credits units with their share of tax', async () => {
  const { creditUnits } = await createPlacedOrder();

  const { body } = await creditUnits(2).expect(201);

  expect(body).toMatchObject({ subtotalCents: 2020, taxCents: 121, totalCents: 2141 });
});

test('refunds the credit to the payment method', async () => {
  const { business, creditUnits } = await createPlacedOrder();

  await creditUnits(2);

  expect((await getInvoiceMethod(database, business.id)).balanceCents).toBe(2141 - 10_706);
});

test('crediting the missing units completes and matches the order', async () => {
  const { creditUnits, getOrder, receiveUnits, shipUnits } = await createPlacedOrder();
  await receiveUnits(await shipUnits(10), 8);

  await creditUnits(2);

  expect(await getOrder()).toMatchObject({
    status: 'received',
    lines: [{ status: 'matched', orderedQty: 10, receivedQty: 8, invoicedQty: 8 }],
  });
});

test('credits reported units before unshipped ones', async () => {
  const { creditUnits, getOrder, receiveUnits, shipUnits } = await createPlacedOrder();
  await receiveUnits(await shipUnits(6), 4);

  await creditUnits(2);

  expect((await getOrder()).lines).toMatchObject([{ missingQty: 0, unshippedQty: 4 }]);
});

test('credits unshipped units before those in transit', async () => {
  const { creditUnits, getOrder, shipUnits } = await createPlacedOrder();
  await shipUnits(6);

  await creditUnits(4);

  expect(await getOrder()).toMatchObject({ lines: [{ unshippedQty: 0 }], shipments: [{ lines: [{ openQty: 6 }] }] });
});

test('credits a lost package when its shipment is named', async () => {
  const { creditUnits, getOrder, shipUnits } = await createPlacedOrder();
  const shipment = await shipUnits(6);

  await creditUnits(6, { shipmentId: shipment.id });

  expect(await getOrder()).toMatchObject({ lines: [{ unshippedQty: 4 }], shipments: [{ lines: [{ openQty: 0 }] }] });
});

test('refuses to credit received units', async () => {
  const { creditUnits, receiveUnits, shipUnits } = await createPlacedOrder();
  await receiveUnits(await shipUnits(10), 8);

  await creditUnits(3).expect(422);
});

test('credited units can no longer be received', async () => {
  const { creditUnits, receiveUnits, shipUnits } = await createPlacedOrder();
  const shipment = await shipUnits(10);
  await creditUnits(2);

  await receiveUnits(shipment, 10).expect(422);
});

test('a retry with the same idempotency key credits once', async () => {
  const { creditUnits, getOrder } = await createPlacedOrder();

  await Promise.all([creditUnits(2, { key: 'claim-1' }), creditUnits(2, { key: 'claim-1' })]);

  expect((await getOrder()).refundedCents).toBe(2141);
});

test('crediting every unit before shipping cancels the order', async () => {
  const { creditUnits, getOrder } = await createPlacedOrder();

  await creditUnits(10);

  expect(await getOrder()).toMatchObject({ status: 'cancelled', refundedCents: 10_706 });
});

test('cancelling after a credit refunds exactly the rest', async () => {
  const { business, client, creditUnits, order } = await createPlacedOrder();
  await creditUnits(3);

  await client.post(`/orders/${order.id}/cancel`).expect(200);

  expect((await getInvoiceMethod(database, business.id)).balanceCents).toBe(0);
});

test('a late delivery of a fully credited package does not ask the buyer to scan it', async () => {
  const { buyer, creditUnits, shipUnits } = await createPlacedOrder();
  const shipment = await shipUnits(10);
  await creditUnits(10).expect(201);

  await operator.patch(`/operator/shipments/${shipment.id}`).send({ status: 'delivered' }).expect(200);

  expect((await readMail(server, buyer.email)).filter(mail => mail.subject.includes('delivered'))).toEqual([]);
});
