import type { Page } from '@playwright/test';
import type { Database } from '../../server/src/database/database.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createOrder } from '../../server/test/factories/orders.js';
import { createCostCentre } from '../../server/test/factories/policies.js';
import { createShippedOrder, shipOrder } from '../../server/test/factories/shipments.js';
import { expect, test } from './support/fixtures.js';
import { waitUntilCached } from './support/receivingSteps.js';

async function createBuyer(database: Database) {
  return createMember(database, await createBusiness(database));
}

async function readSharedFile(page: Page) {
  await page.waitForFunction(() => window.fakeDevice.shareSheet.sharedFiles.length > 0);
  return page.evaluate(async () => {
    const [file] = window.fakeDevice.shareSheet.sharedFiles;
    return { name: file?.name, signature: (await (await fetch(file?.uri ?? '')).text()).slice(0, 5) };
  });
}

const INVOICE_FILE = { name: expect.stringMatching(/^INV-\d{4}-\d{6}\.pdf$/), signature: '%PDF-' };

test('acceptance 9: Invoice', async ({ app, database, page }) => {
  const buyer = await createBuyer(database);
  const order = await createOrder(database, buyer);
  await app.signIn(buyer, `/app/orders/${order.id}`);

  await page.getByRole('button', { name: 'Download invoice' }).click();

  expect(await readSharedFile(page)).toEqual(INVOICE_FILE);
});

test('a downloaded invoice opens after a cold start offline', async ({ app, database, page }) => {
  const buyer = await createBuyer(database);
  const order = await createOrder(database, buyer);
  await app.signIn(buyer, `/app/orders/${order.id}`);
  await page.getByRole('button', { name: 'Download invoice' }).click();
  await readSharedFile(page);
  await waitUntilCached(page, `/orders/${order.id}/invoice`);
  await app.setOffline(true);

  await page.goto(`/app/orders/${order.id}`);
  await page.getByRole('button', { name: 'Download invoice' }).click();

  expect(await readSharedFile(page)).toEqual(INVOICE_FILE);
});

test('a listed order opens after a cold start offline', async ({ app, database, page }) => {
  const buyer = await createBuyer(database);
  const shipment = await createShippedOrder(database, buyer);
  await app.signIn(buyer);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await waitUntilCached(page, shipment.trackingCode);
  await app.setOffline(true);

  await page.reload();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('radio', { name: 'Shipped' }).click();
  await page.getByRole('button', { name: `Order ${shipment.orderNumber}, Shipped` }).click();

  await expect(page.getByText(shipment.trackingCode)).toBeVisible();
});

test('an order is refetched on return from another screen', async ({ app, database, page }) => {
  const buyer = await createBuyer(database);
  const order = await createOrder(database, buyer);
  await app.signIn(buyer, `/app/orders/${order.id}`);
  await page.getByRole('button', { name: /^Copy Paper/ }).click();
  await shipOrder(database, buyer, order.id);

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Scan to mark received' })).toBeVisible();
});

test('cancelling a placed order adds its credit note', async ({ app, database, page }) => {
  const buyer = await createBuyer(database);
  const order = await createOrder(database, buyer);
  await app.signIn(buyer, `/app/orders/${order.id}`);

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Yes, cancel order' }).click();

  await expect(page.getByRole('button', { name: /^Credit note CN-.*−\$10\.00/ })).toBeVisible();
});

test('rebuying a past order takes five taps from Home, with no cost centre to choose again', async ({
  app,
  connectApi,
  database,
  page,
}) => {
  const business = await createBusiness(database);
  const buyer = await createMember(database, business);
  await createCostCentre(database, business, { name: 'Operations' });
  const studio = await createCostCentre(database, business, { name: 'Studio' });
  await createOrder(database, buyer, { costCentreId: studio.id });
  const api = await connectApi(buyer);
  await app.signIn(buyer);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: /^Order TC-/ }).click();
  await page.getByRole('button', { name: 'Reorder' }).click();
  await page.getByRole('button', { name: 'Go to checkout' }).click();
  await page.getByRole('button', { name: 'Place order' }).click();

  await expect
    .poll(async () => (await (await api.get('/orders')).json()).items)
    .toMatchObject([{ totalCents: 1000 }, { totalCents: 1000 }]);
});
