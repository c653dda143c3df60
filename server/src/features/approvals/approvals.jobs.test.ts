import { expect, test } from 'vitest';
import { createPendingOrder } from '../../../test/pendingOrder.js';
import { getStock, listLedgerKinds } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { processPendingOrders } from './approvals.jobs.js';

const server = setUpTestServer();

async function processAfter(duration) {
  server.clock.advanceTime(duration);
  await processPendingOrders(server.context);
}

test('keeps an order pending until 168 hours have passed', async () => {
  const { getStatus } = await createPendingOrder(server);

  await processAfter({ hours: 167, minutes: 59 });

  expect(await getStatus()).toBe('pending_approval');
});

test('cancels an order after 168 hours, and releases its hold and stock', async () => {
  const { getStatus, business, product } = await createPendingOrder(server);

  await processAfter({ hours: 168 });

  expect(await getStatus()).toBe('cancelled');
  expect(await listLedgerKinds(server, business)).toEqual(['hold', 'release']);
  expect(await getStock(server, product)).toBe(10);
});

test('refuses to approve an expired order before the job has run', async () => {
  const { approverClient, order } = await createPendingOrder(server);
  server.clock.advanceTime({ hours: 168 });

  expect((await approverClient.post(`/orders/${order.id}/approve`)).body.code).toBe('order_expired');
});

test('leaves a rejected order and its stock alone on day 8', async () => {
  const { approverClient, order, product, getStatus } = await createPendingOrder(server);
  await approverClient.post(`/orders/${order.id}/reject`).send({ note: 'No' });

  await processAfter({ days: 8 });

  expect([await getStatus(), await getStock(server, product)]).toEqual(['rejected', 10]);
});

test('reminds the approver once on day 3 and once on day 6', async () => {
  const { approver, order } = await createPendingOrder(server);

  for (let day = 1; day <= 6; day++) await processAfter({ days: 1 });
  await server.runJobs();

  const messages = server.context.mailer.sentMessages.filter(message => message.to === approver.email);
  expect(messages.map(message => message.subject)).toEqual([
    `${order.number} needs your approval`,
    `4 days left to approve ${order.number}`,
    `1 day left to approve ${order.number}`,
  ]);
});
