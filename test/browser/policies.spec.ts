import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createCategory, createProduct } from '../../server/test/factories/catalog.js';
import { createPolicy } from '../../server/test/factories/policies.js';
import { expect, test } from './support/fixtures.js';

async function createAdmin(database) {
  const business = await createBusiness(database);
  return { business, admin: await createMember(database, business, { roles: ['buyer', 'admin'] }) };
}

test('an admin prefers a product that they pick from its category', async ({ page, app, database }) => {
  const { admin } = await createAdmin(database);
  // The picker lists the first categories by name.
  const category = await createCategory(database, `0 Coffee ${admin.id.slice(0, 8)}`);
  await createProduct(database, { title: 'House Blend', categoryId: category.id });
  await app.signIn(admin, '/app/policies');
  await page.getByRole('button', { name: 'Add a policy' }).click();
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('radio', { name: category.name }).click();
  await page.getByRole('button', { name: 'Choose products' }).click();
  await page.getByRole('checkbox', { name: /House Blend/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Save policy' }).click();

  await expect(page.getByText('1 preferred product · Others need approval')).toBeVisible();
});

test('a deleted policy leaves the list', async ({ page, app, database }) => {
  const { admin, business } = await createAdmin(database);
  await createPolicy(database, business, { categoryId: (await createProduct(database)).categoryId });
  await app.signIn(admin, '/app/policies');
  await page.getByRole('button', { name: /Ask Facilities/ }).click();
  await page.getByRole('button', { name: 'Delete policy' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No buying policies yet')).toBeVisible();
});
