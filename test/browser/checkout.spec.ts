import type { Page } from '@playwright/test';
import type { Database } from '../../server/src/database/database.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createAddress } from '../../server/test/factories/addresses.js';
import { createProduct } from '../../server/test/factories/catalog.js';
import { createExemption } from '../../server/test/factories/documents.js';
import { addToCart, openCheckout } from './support/cartSteps.js';
import { expect, test } from './support/fixtures.js';
import { searchFor } from './support/searchSteps.js';
import { submitCredentials } from './support/signInSteps.js';

/** A buyer in Florida, where tax is 6%, whose cart holds 10 units of paper at 10.00, or 8.00 from 50 units. */
async function createBuyerWithCart(database: Database) {
  const business = await createBusiness(database);
  await createAddress(database, business, { regionCode: 'US-FL' });
  const buyer = await createMember(database, business);
  const paper = await createProduct(database, {
    priceTiers: [{ minQty: 50, unitPriceCents: 800 }],
    taxExemptEligible: true,
  });
  await addToCart(database, buyer, paper.id, 10);
  return { business, buyer, paper };
}

async function submitShopAddress(page: Page) {
  await page.getByLabel('Name', { exact: true }).fill('Shop');
  await page.getByLabel('Street address').fill('1 Palm Street');
  await page.getByLabel('City').fill('Miami');
  await page.getByLabel('Postal code').fill('33101');
  await page.getByRole('button', { name: /^State or region/ }).click();
  await page.getByRole('radio', { name: 'Florida' }).click();
  await page.getByRole('button', { name: 'Save address' }).click();
}

function getTaxRow(page: Page) {
  return page.getByText(/^Tax \(/).locator('..');
}

test('acceptance 1: Tier price', async ({ page, app, database }) => {
  const { buyer } = await createBuyerWithCart(database);
  await app.signIn(buyer, '/app/cart');
  const quantityInput = page.getByRole('textbox', { name: 'Quantity of Copy Paper' });
  const cartWrite = page.waitForResponse(response => response.request().method() === 'PUT');

  await quantityInput.fill('50');
  await quantityInput.press('Enter');

  expect((await (await cartWrite).json()).lines).toMatchObject([{ unitPriceCents: 800, totalCents: 40_000 }]);
  await expect(page.getByRole('link', { name: /Copy Paper \$8\.00 each/ })).toBeVisible();
  // The line's total, and the amount in the checkout button.
  await expect(page.getByText('$400.00', { exact: true }).filter({ visible: true })).toHaveCount(2);
});

test('acceptance 7: Tax exemption', async ({ page, app, database }) => {
  const { business, buyer } = await createBuyerWithCart(database);
  await createExemption(database, business, { regionCode: 'US-FL' });
  await app.signIn(buyer, '/app/cart');
  await openCheckout(page);
  const exemptionSwitch = page.getByRole('switch', { name: /Use tax exemption/ });
  await exemptionSwitch.uncheck();
  await expect(getTaxRow(page)).toContainText('$6.00');

  await exemptionSwitch.check();

  await expect(getTaxRow(page)).toContainText('$0.00');
});

test('acceptance 10: Offline', async ({ page, app, database }) => {
  const { buyer } = await createBuyerWithCart(database);
  await app.signIn(buyer, '/app/cart');
  await expect(page.getByRole('button', { name: /^Go to checkout/ })).toBeEnabled();

  await app.setOffline(true);

  await expect(page.getByRole('alert')).toContainText("You're offline.");
  await expect(page.getByRole('button', { name: /^Go to checkout/ })).toBeDisabled();
});

test('the cart is readable after a cold start with an unreachable server', async ({ page, app, database }) => {
  const { buyer } = await createBuyerWithCart(database);
  await app.signIn(buyer, '/app/cart');
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('"subtotalCents":10000'));
  await page.route('**/api/**', route => route.abort());

  await page.goto('/app/cart');

  await expect(page.getByRole('button', { name: 'Go to checkout, $100.00' })).toBeDisabled();
});

test('a buyer signs in, finds a product and places an order', async ({ page, database }) => {
  const business = await createBusiness(database);
  await createAddress(database, business, { regionCode: 'US-FL' });
  const buyer = await createMember(database, business);
  await createProduct(database, { title: 'Brass Letter Opener' });
  await page.goto('/');
  await submitCredentials(page, buyer.email);

  await searchFor(page, 'brass letter opener');
  await page.getByRole('button', { name: 'Add Brass Letter Opener' }).click();
  await page.getByRole('button', { name: /^Cart, 1 product/ }).click();
  await openCheckout(page);
  await page.getByRole('button', { name: 'Place order, $10.60' }).click();

  await expect(page.getByRole('heading', { name: 'Order placed' })).toBeVisible();
});

test('a retry after a lost reply confirms the same order', async ({ page, app, database, connectApi }) => {
  const { buyer } = await createBuyerWithCart(database);
  await app.signIn(buyer, '/app/cart');
  await openCheckout(page);
  await app.interceptRequests('POST /orders', route => route.fetch().then(() => route.abort()));
  await page.getByRole('button', { name: /^Place order/ }).click();
  await page.getByText("We couldn't confirm your order").waitFor();
  await app.restoreRequests();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Order placed' })).toBeVisible();
  const orderPage = await (await (await connectApi(buyer)).get('/orders')).json();
  expect(orderPage.items).toHaveLength(1);
});

test('a price that changes during checkout is confirmed before the order', async ({ page, app, database }) => {
  const { buyer, paper } = await createBuyerWithCart(database);
  await app.signIn(buyer, '/app/cart');
  await openCheckout(page);
  await database.$client.query('update products set base_price_cents = 1200 where id = $1', [paper.id]);

  await page.getByRole('button', { name: 'Place order, $106.00' }).click();
  await page.getByRole('button', { name: /^Review prices/ }).click();
  await page.getByRole('button', { name: 'Accept and continue' }).click();
  await page.getByRole('button', { name: 'Place order, $127.20' }).click();

  await expect(page.getByRole('heading', { name: 'Order placed' })).toBeVisible();
});

test('a new owner adds their first address from checkout', async ({ page, app, database }) => {
  // The region list comes from the tax rates, which creating any address inserts.
  const { paper } = await createBuyerWithCart(database);
  const owner = await createMember(database, await createBusiness(database), { roles: ['buyer', 'admin'] });
  await addToCart(database, owner, paper.id, 1);
  await app.signIn(owner, '/app/cart');
  await page.getByRole('button', { name: /^Go to checkout/ }).click();
  await page.getByRole('button', { name: 'Add an address' }).click();

  await submitShopAddress(page);

  await expect(page.getByRole('button', { name: 'Place order, $10.60' })).toBeEnabled();
});

test("the last order's address is listed first after a restart", async ({ page, app, database }) => {
  const { business, buyer } = await createBuyerWithCart(database);
  await createAddress(database, business, { label: 'Warehouse' });
  await app.signIn(buyer, '/app/cart');
  await openCheckout(page);
  await page.getByRole('button', { name: 'Change address' }).click();
  await page.getByRole('radio', { name: /Warehouse/ }).click();
  await page.getByRole('button', { name: /^Place order/ }).click();
  await page.getByRole('heading', { name: 'Order placed' }).waitFor();

  await page.goto('/');
  await page.getByRole('button', { name: /Deliver to/ }).click();

  await expect(page.getByRole('radio').first()).toContainText(/Used for your last order.*Warehouse/);
});

test('an address added from Deliver to becomes the delivery address', async ({ page, app, database }) => {
  const { business, paper } = await createBuyerWithCart(database);
  const admin = await createMember(database, business, { roles: ['buyer', 'admin'] });
  await addToCart(database, admin, paper.id, 1);
  await app.signIn(admin, '/app/cart');
  await openCheckout(page);
  await page.getByRole('button', { name: 'Change address' }).click();
  await page.getByRole('button', { name: 'Add an address' }).click();

  await submitShopAddress(page);

  await expect(page.getByText('Shop, 1 Palm Street')).toBeVisible();
});

test('Empty cart removes every product after a confirmation', async ({ page, app, database }) => {
  const { buyer } = await createBuyerWithCart(database);
  await addToCart(database, buyer, (await createProduct(database)).id, 1);
  await app.signIn(buyer, '/app/cart');

  await page.getByRole('button', { name: 'Empty cart' }).click();
  await page.getByRole('button', { name: 'Remove 2 products' }).click();

  await expect(page.getByRole('heading', { name: 'Your cart is empty' })).toBeVisible();
});
