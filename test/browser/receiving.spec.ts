import type { APIRequestContext } from '@playwright/test';
import type { Database } from '../../server/src/database/database.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { buildReceiptBody, createShippedOrder } from '../../server/test/factories/shipments.js';
import { expect, test } from './support/fixtures.js';
import { openReceiveScreen, scanLabel } from './support/receivingSteps.js';

/** A buyer with a shipped order of two lines, 5 units in all, in one package. */
async function createDelivery(database: Database) {
  const buyer = await createMember(database, await createBusiness(database), { displayName: 'Front Desk' });
  const shipment = await createShippedOrder(database, buyer, [
    { title: 'Nitrile Gloves', quantity: 2 },
    { title: 'Disinfecting Wipes', quantity: 3 },
  ]);
  return { buyer, shipment };
}

async function getReceiptState(api: APIRequestContext, orderId: string) {
  const order = await (await api.get(`/orders/${orderId}`)).json();
  const { shipments } = await (await api.get(`/orders/${orderId}/fulfilment`)).json();
  return {
    status: order.status,
    receivedQuantities: order.lines.map((line: { receivedQty: number }) => line.receivedQty).sort(),
    receiptCount: shipments[0].receipts.length,
  };
}

const RECEIVED_ONCE = { status: 'received', receivedQuantities: [2, 3], receiptCount: 1 };

test('acceptance 5: Full receipt', async ({ app, connectApi, database, page }) => {
  const { buyer, shipment } = await createDelivery(database);
  await app.signIn(buyer, `/app/orders/${shipment.orderId}`);
  await app.setPermission('camera', 'granted');

  await page.getByRole('button', { name: 'Scan to mark received' }).click();
  await scanLabel(page, shipment);
  await page.getByRole('button', { name: 'Confirm 5 units received' }).click();
  await page.getByRole('button', { name: 'View order' }).click();

  await expect(page.getByText('All units are here')).toBeVisible();
  expect(await getReceiptState(await connectApi(buyer), shipment.orderId)).toEqual(RECEIVED_ONCE);
});

test('acceptance 6: Repeat scan', async ({ app, connectApi, database, page }) => {
  const { buyer, shipment } = await createDelivery(database);
  const api = await connectApi(buyer);
  await api.post('/receipts', { data: buildReceiptBody(shipment), headers: { 'Idempotency-Key': 'first-scan' } });
  await app.signIn(buyer);
  await openReceiveScreen(page);

  await scanLabel(page, shipment);

  await expect(page.getByRole('heading', { name: 'Already received' })).toBeVisible();
  await expect(page.getByText('Received by Front Desk')).toBeVisible();
  expect(await getReceiptState(api, shipment.orderId)).toEqual(RECEIVED_ONCE);
});

test('receiving takes two taps and the scan from Home', async ({ app, connectApi, database, page }) => {
  const { buyer, shipment } = await createDelivery(database);
  const api = await connectApi(buyer);
  await app.signIn(buyer);
  await app.setPermission('camera', 'granted');

  await page.getByRole('button', { name: /^Receive order TC-/ }).click();
  await scanLabel(page, shipment);
  await page.getByRole('button', { name: 'Confirm 5 units received' }).click();

  await expect.poll(() => getReceiptState(api, shipment.orderId)).toEqual(RECEIVED_ONCE);
});

test('a label scanned twice offline is confirmed once, after restarts and reconnects', async ({
  app,
  connectApi,
  database,
  page,
}) => {
  const { buyer, shipment } = await createDelivery(database);
  await app.signIn(buyer);
  await app.setOffline(true);
  for (const message of ['Scan saved', 'already saved']) {
    await openReceiveScreen(page);
    await scanLabel(page, shipment);
    await expect(page.getByText(message)).toBeVisible();
    await page.reload();
  }
  await app.setOffline(false);
  await page.reload();
  await app.setOffline(true);
  await app.setOffline(false);
  await page.getByRole('tab', { name: 'Orders' }).click();

  await expect(page.getByRole('heading', { name: 'Scans to confirm · 1' })).toBeVisible();
  await page.getByRole('button', { name: /Tap to confirm/ }).click();
  await page.getByRole('button', { name: 'Confirm 5 units received' }).click();

  await expect(page.getByRole('heading', { name: '5 units received' })).toBeVisible();
  await expect(page.getByText('Scans to confirm')).toHaveCount(0);
  expect(await getReceiptState(await connectApi(buyer), shipment.orderId)).toEqual(RECEIVED_ONCE);
});

test('a typed label receives a package when the camera is denied', async ({ app, database, page }) => {
  const { buyer, shipment } = await createDelivery(database);
  await app.signIn(buyer, `/app/orders/${shipment.orderId}`);
  await app.setPermission('camera', 'denied');
  await page.getByRole('button', { name: 'Scan to mark received' }).click();

  await page.getByRole('button', { name: 'Enter a code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(shipment.labelBarcode);
  await page.getByRole('button', { name: 'Look up' }).click();
  await page.getByRole('button', { name: 'Confirm 5 units received' }).click();

  await expect(page.getByText('That completes the order.')).toBeVisible();
});
