import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createConnectedCustomer, createCustomer } from '../../../test/accountingCustomer.js';
import { createMember } from '../../../test/factories/accounts.js';
import { createAddress } from '../../../test/factories/addresses.js';
import { createOrder } from '../../../test/factories/orders.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getOnlyRow } from '../../database/database.js';
import { costCentres } from '../costCentres/costCentres.tables.js';
import { orders } from '../orders/orders.tables.js';
import { resumeAccountingSyncs } from './accounting.jobs.js';
import { deliverDueEvents } from './deliverDueEvents.js';

const server = setUpTestServer();
const { database, clock, context } = server;

async function advanceAndRetry(minutes: number) {
  clock.advanceTime({ minutes });
  await resumeAccountingSyncs.run(context, {});
  await server.runJobs();
}

async function createCustomerWithAttempts(attemptCount: number, orderCount = 1) {
  const customer = await createConnectedCustomer(server);
  customer.setPartnerResult({ status: 503 });
  for (let index = 0; index < orderCount; index += 1) await customer.placeOrder();
  for (let index = 0; index < attemptCount; index += 1) {
    await deliverDueEvents(context, customer.business.id);
    clock.advanceTime({ hours: 1 });
  }
  return customer;
}

test('delivers a placed order with its lines, tax, cost centre and purchase order number', async () => {
  const customer = await createConnectedCustomer(server);
  await createAddress(database, customer.business, { regionCode: 'US-FL' });
  const values = { businessId: customer.business.id, name: 'Studio' };
  const costCentre = getOnlyRow(await database.insert(costCentres).values(values).returning());
  const order = await customer.placeOrder({ costCentreId: costCentre.id, purchaseOrderNumber: 'PO-7' });

  await server.runJobs();

  const amounts = { subtotalCents: 1000, taxCents: 60, totalCents: 1060 };
  const data = { ...amounts, costCentre: 'Studio', purchaseOrderNumber: 'PO-7', lines: [{ ...amounts, quantity: 1 }] };
  expect(customer.listEvents()).toMatchObject([{ idempotencyKey: order.id, type: 'order.placed', data }]);
});

test('marks a delivered order as synced', async () => {
  const order = await (await createConnectedCustomer(server)).placeOrder();

  await server.runJobs();

  expect(await database.select().from(orders).where(eq(orders.id, order.id))).toMatchObject([
    { syncedToAccounting: true },
  ]);
});

test('delivers a credit note after its order', async () => {
  const customer = await createConnectedCustomer(server);
  const order = await customer.placeOrder();
  await customer.client.post(`/orders/${order.id}/cancel`).send({}).expect(200);

  await server.runJobs();

  expect(customer.listEvents()).toMatchObject([
    { type: 'order.placed' },
    { type: 'credit_note.issued', data: { orderId: order.id, totalCents: 1000, lines: [{ quantity: 1 }] } },
  ]);
});

test('does not deliver an order that waits for approval', async () => {
  const customer = await createConnectedCustomer(server);
  await createOrder(database, await createMember(database, customer.business, { approvalLimitCents: 0 }), { clock });

  await server.runJobs();

  expect(customer.listEvents()).toEqual([]);
});

test("delivers earlier orders from the start date in the business's time zone", async () => {
  const customer = await createCustomer(server);
  clock.setTime('2027-01-01T07:59Z');
  await customer.placeOrder();
  clock.setTime('2027-01-01T08:00Z');
  const order = await customer.placeOrder();

  await customer.connect({ startDate: '2027-01-01' });
  await server.runJobs();

  expect(customer.listEvents()).toMatchObject([{ id: order.id }]);
});

test('delivers an event once when workers run concurrently', async () => {
  const customer = await createConnectedCustomer(server);
  await customer.placeOrder();

  await Promise.all([1, 2, 3].map(() => deliverDueEvents(context, customer.business.id)));

  expect(customer.listEvents()).toHaveLength(1);
});

test('keeps one idempotency key through a timeout, a retry and a reconnect', async () => {
  const customer = await createConnectedCustomer(server);
  customer.setPartnerResult({ failure: 'timeout' });
  const order = await customer.placeOrder();
  await server.runJobs();

  customer.setPartnerResult({ status: 200 });
  await advanceAndRetry(60);
  await customer.client.delete('/accounting/connection').expect(204);
  await customer.connect();
  await server.runJobs();

  expect(customer.listEvents().map(event => event.idempotencyKey)).toEqual([order.id, order.id]);
  expect(await customer.getStatus()).toMatchObject({ syncedCount: 1, pendingCount: 0, failedCount: 0 });
});

test('waits an hour before a retry', async () => {
  const customer = await createConnectedCustomer(server);
  customer.setPartnerResult({ status: 500 });
  await customer.placeOrder();
  await server.runJobs();

  await advanceAndRetry(59);

  expect(customer.listEvents()).toHaveLength(1);
});

test('is still pending before the 24th retry', async () => {
  const customer = await createCustomerWithAttempts(24);

  expect(await customer.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
});

test('fails and stops after one attempt and 24 retries', async () => {
  const customer = await createCustomerWithAttempts(27);

  expect(await customer.getStatus()).toMatchObject({
    failedCount: 1,
    problems: [{ attemptCount: 25, lastError: 'The partner answered with error 503.' }],
  });
});

test('e-mails the admins once when several events fail', async () => {
  const { admin } = await createCustomerWithAttempts(25, 2);

  await server.runJobs();

  const subjects = context.mailer.sentMessages.filter(mail => mail.to === admin.email).map(mail => mail.subject);
  expect(subjects.filter(subject => subject === 'Accounting sync failed')).toHaveLength(1);
});

test('delivers a failed event on Retry now', async () => {
  const customer = await createCustomerWithAttempts(25);
  customer.setPartnerResult({ status: 204 });

  await customer.client.post('/accounting/retry').expect(202);
  await server.runJobs();

  expect(await customer.getStatus()).toMatchObject({ syncedCount: 1, failedCount: 0, problems: [] });
});

test('delivers nothing after disconnect', async () => {
  const customer = await createConnectedCustomer(server);
  await customer.placeOrder();

  await customer.client.delete('/accounting/connection');
  await server.runJobs();

  expect(customer.listEvents()).toEqual([]);
});
