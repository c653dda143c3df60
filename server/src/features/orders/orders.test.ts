import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createMember } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createOrder, getInvoiceMethod } from '../../../test/factories/orders.js';
import { createPendingOrder } from '../../../test/pendingOrder.js';
import { createShopper, getStock } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { products } from '../catalog/catalog.tables.js';

const server = setUpTestServer();
const { database } = server;

const listOrderIds = async (client, query = {}) =>
  (await client.get('/orders').query(query)).body.items.map(order => order.id);

test("hides a colleague's order from a buyer", async () => {
  const shopper = await createShopper(server);
  const order = await createOrder(database, await createMember(database, shopper.business));

  expect((await shopper.client.get(`/orders/${order.id}`)).status).toBe(404);
});

test('shows an approver the routed orders only', async () => {
  const { approverClient, order, shopper } = await createPendingOrder(server);
  await createOrder(database, shopper.member);

  expect(await listOrderIds(approverClient)).toEqual([order.id]);
});

test("shows an admin all of the business's orders, newest first", async () => {
  const admin = await createShopper(server, { roles: ['buyer', 'admin'] });
  const ownOrder = await createOrder(database, admin.member);
  const colleagueOrder = await createOrder(database, await createMember(database, admin.business));

  expect(await listOrderIds(admin.client)).toEqual([colleagueOrder.id, ownOrder.id]);
});

test('pages without a repeat when an order arrives between pages', async () => {
  const shopper = await createShopper(server);
  const oldest = await createOrder(database, shopper.member);
  await createOrder(database, shopper.member);
  const { nextCursor } = (await shopper.client.get('/orders').query({ limit: 1 })).body;
  await createOrder(database, shopper.member);

  expect(await listOrderIds(shopper.client, { cursor: nextCursor })).toEqual([oldest.id]);
});

test('filters by several statuses', async () => {
  const { shopper, order } = await createPendingOrder(server);
  await createOrder(database, shopper.member);

  expect(await listOrderIds(shopper.client, { status: 'pending_approval,rejected' })).toEqual([order.id]);
});

test("filters by date in the business's time zone", async () => {
  const shopper = await createShopper(server);
  server.clock.setTime('2027-04-01T06:59Z');
  const marchOrder = await createOrder(database, shopper.member, { clock: server.clock });
  server.clock.setTime('2027-04-01T07:00Z');
  await createOrder(database, shopper.member, { clock: server.clock });

  expect(await listOrderIds(shopper.client, { from: '2027-03-01', to: '2027-03-31' })).toEqual([marchOrder.id]);
});

test('pages a period by the time at which the orders were placed', async () => {
  const { approverClient, order: approvedOrder, shopper } = await createPendingOrder(server);
  const directOrder = await createOrder(database, shopper.member);
  server.clock.setTime(addHours(new Date(), 1));
  await approverClient.post(`/orders/${approvedOrder.id}/approve`).expect(200);
  const query = { from: '2020-01-01', limit: 1 };

  const firstPage = (await shopper.client.get('/orders').query(query)).body;

  expect(firstPage.items.map(order => order.id)).toEqual([approvedOrder.id]);
  expect(await listOrderIds(shopper.client, { ...query, cursor: firstPage.nextCursor })).toEqual([directOrder.id]);
});

test("lists an approver's own and routed orders together, newest first", async () => {
  const { business, member, client } = await createShopper(server, { roles: ['buyer', 'approver'] });
  const routedOrder = await createOrder(database, await createMember(database, business, { approvalLimitCents: 0 }));
  const ownOrder = await createOrder(database, member);

  expect(await listOrderIds(client)).toEqual([ownOrder.id, routedOrder.id]);
});

test('refunds a cancelled placed order and returns its stock', async () => {
  const shopper = await createShopper(server);
  const product = await createProduct(database, { stock: 10 });
  const order = await createOrder(database, shopper.member, { lines: [{ productId: product.id, quantity: 4 }] });

  const response = await shopper.client.post(`/orders/${order.id}/cancel`);

  expect(response.body).toMatchObject({ status: 'cancelled', refundedCents: 4000 });
  expect(await getInvoiceMethod(database, shopper.business.id)).toMatchObject({ balanceCents: 0, heldCents: 0 });
  expect(await getStock(server, product)).toBe(10);
});

test('refuses a cancel by the approver with 403', async () => {
  const { approverClient, order } = await createPendingOrder(server);

  expect((await approverClient.post(`/orders/${order.id}/cancel`)).status).toBe(403);
});

test('reorders what is allowed and lists the rest with reasons', async () => {
  const shopper = await createShopper(server);
  const [paper, toner] = [await createProduct(database), await createProduct(database, { title: 'Toner' })];
  const order = await createOrder(database, shopper.member, {
    lines: [paper, toner].map(({ id }) => ({ productId: id, quantity: 2 })),
  });
  await database.update(products).set({ isActive: false }).where(eq(products.id, toner.id));

  const response = await shopper.client.post(`/orders/${order.id}/reorder`);

  expect(response.body).toMatchObject({
    cart: { lines: [{ productId: paper.id, quantity: 2 }] },
    skippedItems: [{ title: 'Toner', reason: 'This product is no longer sold.' }],
  });
});
