import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createOrder } from '../../../test/factories/orders.js';
import { createApprovalRule, createPolicy } from '../../../test/factories/policies.js';
import { createPendingOrder } from '../../../test/pendingOrder.js';
import { getStock, listLedgerKinds } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { products } from '../catalog/catalog.tables.js';
import { processPendingOrders } from './approvals.jobs.js';

const server = setUpTestServer();
const { database } = server;

test("puts an order over the limit in the approver's queue, with its reason", async () => {
  const { approverClient, order } = await createPendingOrder(server);

  expect((await approverClient.get('/approvals')).body.items).toMatchObject([
    { id: order.id, totalCents: 72_000, approvalReasons: [{ message: 'Over the $500.00 limit per order' }] },
  ]);
});

test('places an approved order and captures its payment', async () => {
  const { approverClient, order, business } = await createPendingOrder(server);

  const response = await approverClient.post(`/orders/${order.id}/approve`);

  expect(response.body).toMatchObject({ status: 'placed', approverName: 'Approver' });
  expect(await listLedgerKinds(server, business)).toEqual(['hold', 'capture']);
});

test('keeps the submitted price while an order waits', async () => {
  const { approverClient, order, product } = await createPendingOrder(server);
  await database.update(products).set({ basePriceCents: 20_000 }).where(eq(products.id, product.id));

  expect((await approverClient.post(`/orders/${order.id}/approve`)).body.totalCents).toBe(72_000);
});

test('releases the hold and the stock of a rejected order', async () => {
  const { approverClient, order, business, product } = await createPendingOrder(server);

  await approverClient.post(`/orders/${order.id}/reject`).send({ note: 'Too much' }).expect(200);

  expect(await listLedgerKinds(server, business)).toEqual(['hold', 'release']);
  expect(await getStock(server, product)).toBe(10);
});

test.each([undefined, '   ', 'x'.repeat(1001)])('refuses a rejection with invalid note %#', async note => {
  const { approverClient, order } = await createPendingOrder(server);

  expect((await approverClient.post(`/orders/${order.id}/reject`).send({ note })).status).toBe(422);
});

describe.each(['over_limit', 'over_threshold', 'non_preferred'])("an approver's own order that is %s", reasonCode => {
  async function createOwnOrder() {
    const business = await createBusiness(database);
    const approvalLimitCents = reasonCode === 'over_limit' ? 0 : null;
    const buyer = await createMember(database, business, { roles: ['buyer', 'approver'], approvalLimitCents });
    const { id: productId, categoryId } = await createProduct(database);
    if (reasonCode === 'over_threshold') await createApprovalRule(database, business, 0, [buyer.id]);
    if (reasonCode === 'non_preferred') {
      const preferredProductIds = [(await createProduct(database, { categoryId })).id];
      await createPolicy(database, business, { categoryId, kind: 'prefer', preferredProductIds });
    }
    const order = await createOrder(database, buyer, { lines: [{ productId, quantity: 1 }] });
    expect(order.approvalReasons).toMatchObject([{ code: reasonCode }]);
    return { order, client: await server.signIn(buyer) };
  }

  test('cannot be approved by them', async () => {
    const { client, order } = await createOwnOrder();

    expect((await client.post(`/orders/${order.id}/approve`)).status).toBe(403);
  });

  test('is not in their queue or badge', async () => {
    const { client } = await createOwnOrder();

    expect((await client.get('/approvals')).body.items).toEqual([]);
    expect((await client.get('/approvals/count')).body.waitingCount).toBe(0);
  });
});

test('refuses an admin to whom the order was not routed with 403', async () => {
  const { business, order } = await createPendingOrder(server);
  const adminClient = await server.signIn(await createMember(database, business, { roles: ['admin'] }));

  expect((await adminClient.post(`/orders/${order.id}/approve`)).status).toBe(403);
});

test('refuses to approve a product that was blocked since submit', async () => {
  const { approverClient, order, business, product } = await createPendingOrder(server);
  await createPolicy(database, business, { categoryId: product.categoryId });

  expect((await approverClient.post(`/orders/${order.id}/approve`)).body.code).toBe('product_blocked');
});

test('refuses to approve a product whose credential the buyer no longer holds', async () => {
  const { approverClient, order, product } = await createPendingOrder(server);
  await database.update(products).set({ requiresCredential: 'medical_license' }).where(eq(products.id, product.id));

  expect((await approverClient.post(`/orders/${order.id}/approve`)).body.code).toBe('credential_required');
});

test('settles a race of approve, reject and expiry with exactly one outcome', async () => {
  const { approverClient, order, business, product, getStatus } = await createPendingOrder(server);
  const lateContext = { ...server.context, clock: { now: () => new Date(order.expiresAt) } };

  await Promise.all([
    approverClient.post(`/orders/${order.id}/approve`),
    approverClient.post(`/orders/${order.id}/reject`).send({ note: 'No' }),
    processPendingOrders(lateContext),
  ]);

  const isPlaced = (await getStatus()) === 'placed';
  expect(await listLedgerKinds(server, business)).toEqual(['hold', isPlaced ? 'capture' : 'release']);
  expect(await getStock(server, product)).toBe(isPlaced ? 6 : 10);
});

test('lets exactly one of a concurrent reject and cancel succeed', async () => {
  const { approverClient, shopper, order, product } = await createPendingOrder(server);

  const responses = await Promise.all([
    approverClient.post(`/orders/${order.id}/reject`).send({ note: 'No' }),
    shopper.client.post(`/orders/${order.id}/cancel`),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  expect(await getStock(server, product)).toBe(10);
});

test('sends the reorder of an approved order to approval again', async () => {
  const { approverClient, shopper, order } = await createPendingOrder(server);
  await approverClient.post(`/orders/${order.id}/approve`);
  await shopper.client.post(`/orders/${order.id}/reorder`);

  expect((await shopper.submitOrder(72_000)).body).toMatchObject({ status: 'pending_approval', approverId: null });
});

test('passes pending orders to the approvers of a new rule', async () => {
  const { business, order } = await createPendingOrder(server);
  const director = await createMember(database, business, { roles: ['approver', 'admin'] });
  const directorClient = await server.signIn(director);

  await directorClient.post('/approval-rules').send({ thresholdAmountCents: 70_000, approverIds: [director.id] });

  expect((await directorClient.get(`/approvals/${order.id}`)).body).toMatchObject({
    canDecide: true,
    waitingForNames: ['Test Member'],
  });
});
