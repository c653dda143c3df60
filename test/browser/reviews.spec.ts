import type { Database } from '../../server/src/database/database.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createProduct } from '../../server/test/factories/catalog.js';
import type { AppDriver } from './support/appDriver.js';
import { expect, test } from './support/fixtures.js';
import { addLibraryPhoto, fillReview } from './support/reviewSteps.js';

async function openNewProduct(app: AppDriver, database: Database) {
  const buyer = await createMember(database, await createBusiness(database), { displayName: 'Riley Chen' });
  const productPath = `/app/products/${(await createProduct(database)).id}`;
  await app.signIn(buyer, productPath);
  return productPath;
}

test('a review with a photo appears on Product detail', async ({ app, database, page }) => {
  await openNewProduct(app, database);
  await fillReview(page, 'Never jams.');
  await addLibraryPhoto(page);

  await page.getByRole('button', { name: 'Post review' }).click();

  await expect(page.getByRole('button', { name: 'Photo 1 by Riley Chen' })).toBeVisible();
  await expect(page.getByText('Never jams.')).toBeVisible();
});

test('editing the text keeps the photo', async ({ app, database, page }) => {
  await openNewProduct(app, database);
  await fillReview(page, 'Never jams.');
  await addLibraryPhoto(page);
  await page.getByRole('button', { name: 'Post review' }).click();

  await page.getByRole('button', { name: 'Edit your review' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('Jammed once.');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: 'Photo 1 by Riley Chen' })).toBeVisible();
  await expect(page.getByText('Jammed once.')).toBeVisible();
});

test('a deleted review leaves Product detail', async ({ app, database, page }) => {
  await openNewProduct(app, database);
  await fillReview(page, 'Never jams.');
  await page.getByRole('button', { name: 'Post review' }).click();

  await page.getByRole('button', { name: 'Edit your review' }).click();
  await page.getByRole('button', { name: 'Delete your review' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No reviews yet')).toBeVisible();
});

test('a failed save keeps the typed text', async ({ app, database, page }) => {
  await openNewProduct(app, database);
  await fillReview(page, 'Never jams.');
  await app.failRequests('PUT /products/*/review', { status: 500, code: 'internal', message: 'Please try again.' });

  await page.getByRole('button', { name: 'Post review' }).click();

  await page.getByText('Please try again.').waitFor();
  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue('Never jams.');
});

test('typed text survives a restart', async ({ app, database, page }) => {
  const productPath = await openNewProduct(app, database);
  await fillReview(page, 'Never jams.');

  await page.goto(productPath);
  await page.getByRole('button', { name: 'Write a review' }).click();

  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue('Never jams.');
});
