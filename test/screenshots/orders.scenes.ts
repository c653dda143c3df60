import type { Page as BrowserPage } from '@playwright/test';
import { listOrderLines } from '../../server/src/features/orders/getOrder.js';
import { createMember } from '../../server/test/factories/accounts.js';
import { shipOrder } from '../../server/test/factories/shipments.js';
import type { Page } from '../../src/types/api';
import type { AddedItems, Order, OrderSummary } from '../../src/types/orders';
import { openReceiveScreen, scanLabel } from '../browser/support/receivingSteps.js';
import { createWarehouseTeam } from './support/deliveries.js';
import { expect, scene } from './support/scene.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';
const LONG_TITLE = 'Heavy-Duty Powder-Free Nitrile Examination Gloves, Textured Fingertips, Large, Case of 2,000';
const LARGE_AMOUNT_CENTS = 123_456_789;

const openOrdersTab = (page: BrowserPage) => page.getByRole('tab', { name: 'Orders' }).click();
const getOrderCard = (page: BrowserPage) => page.getByRole('button', { name: /^Order TC-/ }).first();

function scrollToTop(page: BrowserPage, heading: string) {
  return page.getByRole('heading', { name: heading }).evaluate(element => element.scrollIntoView({ block: 'start' }));
}

scene('order list', async ({ app, capture, connectApi, database, page }) => {
  const { admin, business, placeOrder, receiveShipment } = await createWarehouseTeam(database, connectApi);
  await receiveShipment(await shipOrder(database, admin, (await placeOrder()).id));
  const shipment = await shipOrder(database, admin, (await placeOrder()).id);
  await placeOrder(await createMember(database, business, { displayName: 'Sam Rivera', approvalLimitCents: 0 }));
  await app.signIn(admin);
  await openOrdersTab(page);
  await expect(getOrderCard(page)).toBeVisible();
  await capture('list');

  await page.getByRole('radio', { name: 'Placed' }).click();
  await expect(page.getByText('No placed orders')).toBeVisible();
  await capture('list-empty-filter');

  await page.getByRole('radio', { name: 'All' }).click();
  await app.setOffline(true);
  await openReceiveScreen(page);
  await scanLabel(page, shipment);
  await page.getByRole('button', { name: 'Close scanner' }).click();
  await capture('list-offline');

  await app.setOffline(false);
  await expect(page.getByText('Scans to confirm')).toBeVisible();
  await capture('list-scans-to-confirm');

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('1 scan to confirm in Orders')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Review scans to confirm' })).toBeVisible();
  await capture('home-scans-to-confirm');
  await openOrdersTab(page);

  await app.editReplies<Page<OrderSummary>>('GET /orders', body => ({
    ...body,
    items: body.items.map(order => ({ ...order, buyerName: LONG_NAME, totalCents: LARGE_AMOUNT_CENTS, lineCount: 120 })),
  }));
  await page.getByRole('radio', { name: 'Pending' }).click();
  await expect(page.getByText('120 products')).toBeVisible();
  await capture('list-long');
});

scene('order list without data', async ({ app, capture, page }) => {
  await app.signIn('solo@example.com');
  await openOrdersTab(page);
  await expect(page.getByText('No orders yet')).toBeVisible();
  await capture('list-empty');

  await app.holdRequests('GET /orders');
  await app.signIn('solo@example.com');
  await openOrdersTab(page);
  await capture('list-loading');

  await app.failRequests('GET /orders');
  await app.signIn('solo@example.com');
  await openOrdersTab(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('list-failed');
});

scene('order in two packages', async ({ app, capture, connectApi, database, operatorApi, page }) => {
  const { admin, placeOrder, receiveShipment } = await createWarehouseTeam(database, connectApi);
  const order = await placeOrder();
  const lines = (await listOrderLines(database, order.id)).map(line => ({ orderLineId: line.id, quantity: 4 }));
  const firstShipment = await shipOrder(database, admin, order.id, { lines });
  await shipOrder(database, admin, order.id, { trackingUrl: 'https://carrier.example/track' });
  await receiveShipment(firstShipment, [{ qty: 4 }, { qty: 2, damagedQty: 1 }]);
  await operatorApi.post(`/operator/orders/${order.id}/credit-notes`, {
    data: { reason: 'Damaged in transit', lines: [{ ...lines[1], quantity: 1 }] },
    headers: { 'Idempotency-Key': 'claim' },
  });
  await app.signIn(admin, `/app/orders/${order.id}`);
  await expect(page.getByText('Three-way match')).toBeVisible();
  await capture('detail-partly-received');
  await scrollToTop(page, 'Three-way match');
  await capture('detail-match');
  await scrollToTop(page, 'Package 2 of 2');
  await capture('detail-totals');
  await page.getByText('PO-2027-014').scrollIntoViewIfNeeded();
  await capture('detail-documents');

  await app.setOffline(true);
  await page.getByRole('list', { name: 'Timeline' }).scrollIntoViewIfNeeded();
  await capture('detail-offline');
});

scene('placed order', async ({ app, capture, connectApi, database, page }) => {
  const { admin, placeOrder } = await createWarehouseTeam(database, connectApi);
  await app.signIn(admin, `/app/orders/${(await placeOrder()).id}`);
  await expect(page.getByText('Being prepared')).toBeVisible();
  await capture('detail-placed');

  await app.editReplies<AddedItems>('POST /orders/*/reorder', body => ({
    ...body,
    skippedItems: [{ productId: 'chair', title: 'Mesh Task Chair', reason: 'Furniture is ordered through Facilities.' }],
  }));
  await page.getByRole('button', { name: 'Reorder' }).click();
  await expect(page.getByText('Mesh Task Chair')).toBeVisible();
  await capture('detail-reorder-skipped');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await capture('detail-cancel');
  await page.getByRole('button', { name: 'Yes, cancel order' }).click();
  await expect(page.getByText('Refunded in full')).toBeVisible();
  await capture('detail-cancelled');
});

scene('order that needs approval', async ({ app, capture, connectApi, database, page }) => {
  const { api, business, placeOrder } = await createWarehouseTeam(database, connectApi);
  const buyer = await createMember(database, business, { displayName: 'Sam Rivera', approvalLimitCents: 5000 });
  const path = `/orders/${(await placeOrder(buyer)).id}`;
  await app.signIn(buyer, `/app${path}`);
  await expect(page.getByText('Waiting for Dana Brooks')).toBeVisible();
  await capture('detail-pending');

  await api.post(`${path}/reject`, { data: { note: 'We still have two cases in the storeroom. Please use those first.' } });
  await app.signIn(buyer, `/app${path}`);
  await expect(page.getByText('Not approved')).toBeVisible();
  await capture('detail-rejected');
});

scene('order that nobody can approve', async ({ app, capture, connectApi, database, page }) => {
  const { admin, placeOrder } = await createWarehouseTeam(database, connectApi);
  await database.$client.query('update members set approval_limit_cents = 0 where id = $1', [admin.id]);
  await app.signIn(admin, `/app/orders/${(await placeOrder({ ...admin, approvalLimitCents: 0 })).id}`);
  await expect(page.getByRole('button', { name: 'Invite an approver' })).toBeVisible();
  await capture('detail-no-approver');
});

scene('received order and failures', async ({ app, capture, connectApi, database, page }) => {
  const { admin, placeOrder, receiveShipment } = await createWarehouseTeam(database, connectApi);
  const order = await placeOrder();
  const link = `/app/orders/${order.id}`;
  await receiveShipment(await shipOrder(database, admin, order.id));
  await app.signIn(admin, link);
  await expect(page.getByText('All units are here')).toBeVisible();
  await capture('detail-received');

  await app.editReplies<Order>('GET /orders/*', body => ({
    ...body,
    totalCents: LARGE_AMOUNT_CENTS,
    lines: body.lines.map(line => ({ ...line, title: LONG_TITLE, quantity: 9999, totalCents: LARGE_AMOUNT_CENTS })),
  }));
  await app.signIn(admin, link);
  await scrollToTop(page, '2 products');
  await capture('detail-long');

  await app.holdRequests('GET /orders/*');
  await app.signIn(admin, link);
  await expect(page.getByRole('heading', { name: 'Order', exact: true })).toBeVisible();
  await capture('detail-loading');

  await app.failRequests('GET /orders/*');
  await app.signIn(admin, link);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('detail-failed');

  await app.restoreRequests();
  await app.signIn('solo@example.com', link);
  await expect(page.getByText("We couldn't find that order.")).toBeVisible();
  await capture('detail-not-found');
});

scene('orders behind a dashboard figure', async ({ app, capture, page }) => {
  await app.signIn('admin@example.com', '/app/dashboard');
  await page.getByRole('tab', { name: 'Member' }).click();
  await page.getByRole('button', { name: /%/ }).first().click();
  await expect(getOrderCard(page)).toBeVisible();
  await capture('filtered');
});
