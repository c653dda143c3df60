import type { Database } from '../../server/src/database/database.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createProduct } from '../../server/test/factories/catalog.js';
import { createItemList } from '../../server/test/factories/lists.js';
import { openMenuRow } from './support/accountSteps.js';
import { addToCart } from './support/cartSteps.js';
import { expect, test } from './support/fixtures.js';
import { waitUntilCached } from './support/receivingSteps.js';

async function createListOwner(database: Database) {
  const buyer = await createMember(database, await createBusiness(database));
  const paper = await createProduct(database, { title: 'Copy Paper' });
  const list = await createItemList(database, buyer, {
    name: 'Print room',
    items: [{ productId: paper.id, quantity: 12 }],
  });
  return { buyer, paper, list };
}

test('acceptance 12: Starting empty', async ({ app, database, page }) => {
  const owner = await createMember(database, await createBusiness(database), { roles: ['buyer', 'approver', 'admin'] });
  await app.signIn(owner);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('heading', { name: 'No orders yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find products' })).toBeVisible();

  await openMenuRow(page, /^Lists/);
  await expect(page.getByRole('heading', { name: 'No lists yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create a list' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await openMenuRow(page, /^Team/);
  await expect(page.getByRole('heading', { name: "It's just you so far" })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Invite a colleague' }).last()).toBeVisible();
});

test('Add all waits for a quantity that was just changed', async ({ app, database, page }) => {
  const { buyer, list } = await createListOwner(database);
  await app.signIn(buyer, `/app/lists/${list.id}`);

  await page.getByRole('button', { name: 'Increase quantity of Copy Paper' }).click();
  await page.getByRole('button', { name: /^Add all to cart/ }).click();

  await expect(page.getByRole('button', { name: 'Go to checkout, $130.00' })).toBeVisible();
});

test('a list that was never opened is readable after a cold start offline', async ({ app, database, page }) => {
  const { buyer, paper } = await createListOwner(database);
  await app.signIn(buyer, '/app/lists');
  await waitUntilCached(page, paper.sku);
  await app.setOffline(true);

  await page.goto('/app/lists');
  await page.getByRole('button', { name: /^Print room/ }).click();

  await expect(page.getByRole('link', { name: /Copy Paper/ })).toContainText('12 × $10.00');
  await expect(page.getByRole('button', { name: /^Add all to cart/ })).toBeDisabled();
});

test('a product is added to a list from Product detail', async ({ app, database, page }) => {
  const { buyer } = await createListOwner(database);
  const pens = await createProduct(database, { title: 'Gel Pens' });
  await app.signIn(buyer, `/app/products/${pens.id}`);

  await page.getByRole('button', { name: 'Add to a list' }).click();
  await page.getByRole('button', { name: 'Add to Print room' }).click();

  await expect(page.getByText('Only you · 2 products')).toBeVisible();
});

test('the cart is saved as a list with its quantities', async ({ app, database, page }) => {
  const { buyer, paper } = await createListOwner(database);
  await addToCart(database, buyer, paper.id, 7);
  await app.signIn(buyer, '/app/cart');

  await page.getByRole('button', { name: 'Save cart as a list' }).click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Every Friday');
  await page.getByRole('button', { name: 'Create list' }).click();
  await page.getByRole('button', { name: 'Open', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Add all to cart, $70.00' })).toBeVisible();
});

test('Lists shows a rename and a share after going back', async ({ app, database, page }) => {
  await app.signIn((await createListOwner(database)).buyer, '/app/lists');
  await page.getByRole('button', { name: /^Print room/ }).click();
  await page.getByRole('button', { name: 'List options' }).click();
  await page.getByRole('button', { name: 'Rename or share' }).click();

  await page.getByRole('textbox', { name: 'List name' }).fill('Copier');
  await page.getByRole('switch', { name: /Share with your team/ }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Copier, 1 product, Shared' })).toBeVisible();
});

test('deleting the only list returns to the create prompt', async ({ app, database, page }) => {
  await app.signIn((await createListOwner(database)).buyer, '/app/lists');
  await page.getByRole('button', { name: /^Print room/ }).click();
  await page.getByRole('button', { name: 'List options' }).click();

  await page.getByRole('button', { name: 'Delete list' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No lists yet' })).toBeVisible();
});
