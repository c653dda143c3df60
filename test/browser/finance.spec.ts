import type { Database } from '../../server/src/database/database.js';
import { formatOrderNumber } from '../../server/src/features/orders/formatOrderNumber.js';
import { createBusiness, createMember, FAR_FUTURE } from '../../server/test/factories/accounts.js';
import { createAddress } from '../../server/test/factories/addresses.js';
import { createCategory, createProduct } from '../../server/test/factories/catalog.js';
import { createExemption } from '../../server/test/factories/documents.js';
import { createOrder } from '../../server/test/factories/orders.js';
import { openCheckout } from './support/cartSteps.js';
import { chooseDocument, fillExemptionForm } from './support/financeSteps.js';
import { expect, test } from './support/fixtures.js';

async function createAdmin(database: Database, premiumUntil: Date | null = null) {
  const business = await createBusiness(database, { premiumUntil });
  await createAddress(database, business);
  return createMember(database, business, { roles: ['admin', 'buyer'] });
}

test('acceptance 8: Dashboard lock', async ({ page, app, database }) => {
  await app.signIn(await createAdmin(database));

  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Dashboard' }).click();

  await expect(page.getByRole('button', { name: 'Unlock with Premium' })).toBeVisible();
});

test('buying premium unlocks the dashboard', async ({ page, app, database }) => {
  const admin = await createAdmin(database);
  await createOrder(database, admin);
  await app.signIn(admin, '/app/dashboard');

  await page.getByRole('button', { name: 'Unlock with Premium' }).click();
  await page.getByRole('button', { name: 'Subscribe for $49.99 a month' }).click();
  await page.getByRole('button', { name: 'Open the dashboard' }).click();

  await expect(page.getByRole('button', { name: /\d{4}, \$10\.00$/ })).toBeVisible();
});

test("a category's row opens only the orders behind it", async ({ page, app, database }) => {
  const admin = await createAdmin(database, FAR_FUTURE);
  const category = await createCategory(database);
  const product = await createProduct(database, { categoryId: category.id, basePriceCents: 4200 });
  const order = await createOrder(database, admin, { lines: [{ productId: product.id, quantity: 1 }] });
  await createOrder(database, admin);
  await app.signIn(admin, '/app/dashboard');

  await page.getByRole('button', { name: category.name }).click();

  await expect(page.getByText(/TC-\d+/).filter({ visible: true })).toHaveText([
    formatOrderNumber(order.sequenceNumber),
  ]);
});

test('an admin on the standard plan shares the export', async ({ page, app, database }) => {
  const admin = await createAdmin(database);
  const order = await createOrder(database, admin);
  await app.signIn(admin, '/app/dashboard');

  await page.getByRole('button', { name: 'Export order lines' }).click();
  await page.getByRole('radio', { name: 'This month' }).click();
  await page.getByRole('button', { name: 'Export CSV' }).click();

  const readSharedFiles = () =>
    page.evaluate(() =>
      Promise.all(window.fakeDevice.shareSheet.sharedFiles.map(async file => (await fetch(file.uri)).text())),
    );
  await expect
    .poll(readSharedFiles)
    .toEqual([expect.stringContaining(`,${formatOrderNumber(order.sequenceNumber)},placed,`)]);
});

test('an uploaded exemption shows as approved after the operator approves it', async ({
  page,
  app,
  database,
  connectApi,
  operatorApi,
}) => {
  const admin = await createAdmin(database);
  await app.signIn(admin, '/app/settings/exemptions');
  await page.getByRole('button', { name: 'Add a certificate' }).click();
  await fillExemptionForm(page);
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(page.getByText('In review')).toBeVisible();

  const { items } = await (await (await connectApi(admin)).get('/exemptions')).json();
  await operatorApi.post(`/operator/exemptions/${items[0].id}/approve`);
  await page.goto('/app/settings/exemptions');

  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
});

test('Checkout applies an exemption that was approved while another screen was open', async ({
  page,
  app,
  database,
}) => {
  const business = await createBusiness(database);
  await createAddress(database, business, { regionCode: 'US-CA' });
  const admin = await createMember(database, business, { roles: ['admin', 'buyer'] });
  const product = await createProduct(database, { taxExemptEligible: true });
  await app.signIn(admin, `/app/products/${product.id}`);
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await openCheckout(page);
  await app.openLink('/app/settings/exemptions');
  await page.getByText('No tax exemptions').waitFor();
  await createExemption(database, business, { regionCode: 'US-CA' });

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('switch', { name: 'Use tax exemption' })).toBeChecked();
});

test('a credential-only product shows the credential uploaded from it as in review', async ({
  page,
  app,
  database,
}) => {
  const product = await createProduct(database, { requiresCredential: 'dental_license' });
  await app.signIn(await createAdmin(database), `/app/products/${product.id}`);

  await page.getByRole('button', { name: 'Add a credential' }).click();
  await chooseDocument(page);
  await page.getByRole('button', { name: 'Send for review' }).click();

  await expect(page.getByText('Dental license in review')).toBeVisible();
});

test("connecting a partner syncs today's order", async ({ page, app, database }) => {
  const admin = await createAdmin(database);
  await createOrder(database, admin);
  await app.signIn(admin, '/app/settings/accounting');

  await page.getByRole('button', { name: 'Connect a partner' }).click();
  await page.getByLabel('Webhook address').fill('https://books.example.test/hooks');
  await page.getByRole('button', { name: 'Connect', exact: true }).click();

  await expect(page.getByText('Last synced')).toBeVisible();
});
