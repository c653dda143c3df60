import { expect, test } from 'vitest';
import { createMember } from '../../../test/factories/accounts.js';
import { createOrder } from '../../../test/factories/orders.js';
import { buildReceiptBody, createShippedOrder, shipOrder } from '../../../test/factories/shipments.js';
import { createSoleBuyer } from '../../../test/factories/team.js';
import { createPlacedOrder } from '../../../test/placedOrder.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { listArrivingOrders } from './listArrivingOrders.js';

const server = setUpTestServer();
const { database, operator } = server;

async function listOrderIds(stage: string): Promise<string[]> {
  const { body } = await operator.get('/operator/orders').query({ stage, limit: 100 }).expect(200);
  return body.items.map((order: { id: string }) => order.id);
}

test('a partly shipped order stays in the queue to ship', async () => {
  const { order, orderLineId, postShipment } = await createPlacedOrder(server);

  await postShipment({ lines: [{ orderLineId, quantity: 4 }] });

  expect(await listOrderIds('to_ship')).toContain(order.id);
});

test('a fully shipped order moves from to_ship to in_transit', async () => {
  const { orderId } = await createShippedOrder(database, (await createSoleBuyer(server)).buyer);

  expect(await listOrderIds('to_ship')).not.toContain(orderId);
  expect(await listOrderIds('in_transit')).toContain(orderId);
});

test('a reported shortage moves the order from in_transit to short', async () => {
  const { buyer, client } = await createSoleBuyer(server);
  const shipment = await createShippedOrder(database, buyer);

  await client
    .post('/receipts')
    .set('Idempotency-Key', 'key')
    .send(buildReceiptBody(shipment, [{ qty: 8 }]));

  expect(await listOrderIds('in_transit')).not.toContain(shipment.orderId);
  expect(await listOrderIds('short')).toContain(shipment.orderId);
});

test('crediting the unshipped units takes the order out of the queue to ship', async () => {
  const { order, orderLineId, postShipment } = await createPlacedOrder(server);
  await postShipment({ lines: [{ orderLineId, quantity: 4 }] });

  await operator
    .post(`/operator/orders/${order.id}/credit-notes`)
    .set('Idempotency-Key', 'key')
    .send({ reason: 'Out of stock', lines: [{ orderLineId, quantity: 6 }] })
    .expect(201);

  expect(await listOrderIds('to_ship')).not.toContain(order.id);
});

test('finds an order by its number', async () => {
  const { orderId, orderNumber } = await createShippedOrder(database, (await createSoleBuyer(server)).buyer);

  const { body } = await operator.get('/operator/orders').query({ number: orderNumber });

  expect(body.items).toMatchObject([{ id: orderId }]);
});

test("lists a buyer's own arriving orders, soonest first", async () => {
  const { business, buyer } = await createSoleBuyer(server);
  const [later, sooner] = [await createOrder(database, buyer), await createOrder(database, buyer)];
  await shipOrder(database, buyer, later.id, { estimatedDeliveryDate: '2099-01-02' });
  await shipOrder(database, buyer, sooner.id, { estimatedDeliveryDate: '2099-01-01' });
  await createShippedOrder(database, await createMember(database, business));

  const arrivingOrders = await listArrivingOrders(database, { member: buyer }, 5);

  expect(arrivingOrders.map(order => order.orderId)).toEqual([sooner.id, later.id]);
});
