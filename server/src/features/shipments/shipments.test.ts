import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createOrder } from '../../../test/factories/orders.js';
import { buildTracking, createShippedOrder } from '../../../test/factories/shipments.js';
import { createSoleBuyer } from '../../../test/factories/team.js';
import { createPlacedOrder } from '../../../test/placedOrder.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database, operator } = server;
const { mailer, pushSender } = server.context;

async function listMailSubjects(email: string): Promise<string[]> {
  await server.runJobs();
  return mailer.sentMessages.filter(message => message.to === email).map(message => message.subject);
}

test('ships the whole order by default', async () => {
  const { postShipment } = await createPlacedOrder(server);

  const { body } = await postShipment().expect(201);

  expect(body).toMatchObject({ status: 'label_created', lines: [{ quantity: 10, openQty: 10 }] });
});

test('the first shipment ends the chance to cancel', async () => {
  const { client, order, postShipment } = await createPlacedOrder(server);

  await postShipment();

  expect((await client.get(`/orders/${order.id}`)).body).toMatchObject({ status: 'shipped', canCancel: false });
});

test('a second shipment takes the rest of a split line', async () => {
  const { orderLineId, postShipment } = await createPlacedOrder(server);
  await postShipment({ lines: [{ orderLineId, quantity: 4 }] }).expect(201);

  const { body } = await postShipment().expect(201);

  expect(body).toMatchObject({ packageNumber: 2, lines: [{ quantity: 6 }] });
});

test('refuses to ship more than was ordered', async () => {
  const { orderLineId, postShipment } = await createPlacedOrder(server);

  await postShipment({ lines: [{ orderLineId, quantity: 11 }] }).expect(422);
});

test('refuses a misspelled field instead of shipping everything', async () => {
  const { orderLineId, postShipment } = await createPlacedOrder(server);

  await postShipment({ line: [{ orderLineId, quantity: 1 }] }).expect(422);
});

test('of two concurrent whole shipments, one is refused', async () => {
  const { postShipment } = await createPlacedOrder(server);

  const replies = await Promise.all([postShipment(), postShipment()]);

  expect(replies.map(reply => reply.status).toSorted()).toEqual([201, 409]);
});

test('a retry with the same idempotency key returns the same shipment', async () => {
  const { orderLineId, postShipment } = await createPlacedOrder(server);
  const sendRequest = () => postShipment({ lines: [{ orderLineId, quantity: 4 }] }).set('Idempotency-Key', 'pick-1');
  const first = await sendRequest();

  expect((await sendRequest()).body.id).toBe(first.body.id);
});

test('refuses to ship an order that waits for approval', async () => {
  const buyer = await createMember(database, await createBusiness(database), { approvalLimitCents: 0 });
  const order = await createOrder(database, buyer);

  await operator.post(`/operator/orders/${order.id}/shipments`).send(buildTracking()).expect(409);
});

test('refuses a tracking address that is not HTTPS', async () => {
  const { postShipment } = await createPlacedOrder(server);

  await postShipment({ trackingUrl: 'tel:5550100' }).expect(422);
});

test("refuses a member's token", async () => {
  const { client } = await createSoleBuyer(server);

  await client.get('/operator/orders').expect(401);
});

test('shipping pushes a link to the order to the buyer', async () => {
  const { client, order, postShipment } = await createPlacedOrder(server);
  const token = randomUUID();
  await client.put('/me/device').send({ platform: 'ios', token, toggles: { approvals: false, shipments: true } });

  await postShipment();
  await server.runJobs();

  expect(pushSender.sentMessages.filter(message => message.token === token)).toMatchObject([
    { title: expect.stringContaining('has shipped'), path: `/app/orders/${order.id}` },
  ]);
});

test('a repeated delivery update e-mails the buyer once', async () => {
  const { buyer } = await createSoleBuyer(server);
  const shipment = await createShippedOrder(database, buyer);

  await operator.patch(`/operator/shipments/${shipment.id}`).send({ status: 'delivered' }).expect(200);
  await operator.patch(`/operator/shipments/${shipment.id}`).send({ status: 'delivered' }).expect(200);

  expect((await listMailSubjects(buyer.email)).filter(subject => subject.includes('delivered'))).toHaveLength(1);
});

test("the carrier's delivery is not a receipt", async () => {
  const { buyer, client } = await createSoleBuyer(server);
  const shipment = await createShippedOrder(database, buyer);

  await operator.patch(`/operator/shipments/${shipment.id}`).send({ status: 'delivered' });

  const { body } = await client.get(`/orders/${shipment.orderId}`);
  expect(body).toMatchObject({ status: 'shipped', lines: [{ receivedQty: 0 }] });
});

test('a tracking status never goes back', async () => {
  const shipment = await createShippedOrder(database, (await createSoleBuyer(server)).buyer);

  await operator.patch(`/operator/shipments/${shipment.id}`).send({ status: 'label_created' }).expect(409);
});

test('correcting the tracking code keeps the other details', async () => {
  const { carrier, status, id } = await createShippedOrder(database, (await createSoleBuyer(server)).buyer);

  const { body } = await operator.patch(`/operator/shipments/${id}`).send({ trackingCode: 'PX-2' });

  expect(body).toMatchObject({ carrier, status, trackingCode: 'PX-2' });
});
