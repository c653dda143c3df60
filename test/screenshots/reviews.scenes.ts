import type { Database } from '../../server/src/database/database.js';
import type { ReviewPage } from '../../src/types/reviews';
import { addLibraryPhoto, fillReview } from '../browser/support/reviewSteps.js';
import { createStudio } from './support/checkoutData.js';
import { scene } from './support/scene.js';

async function getPaperPath(database: Database) {
  const { rows } = await database.$client.query<{ id: string }>(`select id from products where sku = 'PAP-101'`);
  return `/app/products/${rows[0]?.id}`;
}

scene('reviews', async ({ page, app, database, capture }) => {
  await app.signIn(await createStudio(database), await getPaperPath(database));
  const seeAll = page.getByLabel('See all reviews');
  await seeAll.evaluate(link => link.scrollIntoView());
  await capture('product');

  await seeAll.click();
  await page.getByRole('checkbox', { name: 'With photos' }).waitFor();
  await capture('filled');

  await page.getByRole('button', { name: /^Report the review/ }).first().click();
  await capture('report');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await app.holdRequests('GET /products/*/reviews');
  await page.getByRole('checkbox', { name: '4 stars' }).click();
  await capture('loading');
  await app.failRequests('GET /products/*/reviews');
  await page.getByRole('checkbox', { name: '5 stars' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('failed');
  await page.getByRole('checkbox', { name: '5 stars' }).click();
  await app.restoreRequests();

  await page.getByRole('checkbox', { name: 'With photos' }).click();
  await page.getByRole('button', { name: /^Photo 1 by/ }).first().click();
  await capture('photo');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('checkbox', { name: '1 star' }).click();
  await page.getByText('No reviews match').waitFor();
  await capture('no-match');
});

scene('product without reviews', async ({ page, app, database, capture }) => {
  await app.editReplies<ReviewPage>('GET /products/*/reviews', reply => ({ ...reply, items: [], ratingAverage: null, ratingCount: 0 }));
  await app.signIn(await createStudio(database), await getPaperPath(database));
  await page.getByText('No reviews yet').evaluate(text => text.scrollIntoView({ block: 'center' }));
  await capture('product-empty');

  await page.getByText(/^\d+ reviews$/).click();
  await page.getByRole('heading', { name: 'No reviews yet' }).waitFor();
  await capture('empty');
});

scene('review editor', async ({ page, app, database, capture }) => {
  await app.signIn(await createStudio(database), await getPaperPath(database));
  await fillReview(page, 'We run about ten reams a week through two laser printers, and it has not jammed once.');
  await addLibraryPhoto(page);
  await capture('editor');

  await app.setPermission('camera', 'denied');
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByText('Camera access is off').evaluate(notice => notice.scrollIntoView({ block: 'center' }));
  await capture('editor-camera-denied');

  await app.failRequests('PUT /products/*/review', { status: 422, code: 'invalid_file', message: "That photo couldn't be read." });
  await page.getByRole('button', { name: 'Post review' }).click();
  await page.getByText("That photo couldn't be read.").waitFor();
  await capture('editor-refused');

  await app.setOffline(true);
  await capture('editor-offline');
  await app.setOffline(false);

  await app.holdRequests('PUT /products/*/review');
  await page.getByRole('button', { name: 'Post review' }).click();
  await page.getByRole('progressbar', { name: 'Uploading photos' }).waitFor();
  await capture('editor-uploading');
  // Teardown would release the held request, which would add a review to the shared database.
  await page.goto('about:blank');
});

scene('own review', async ({ page, app, database, capture }) => {
  await app.signIn(await createStudio(database), await getPaperPath(database));
  await fillReview(page, 'It has not jammed once.');
  await page.getByRole('button', { name: 'Post review' }).click();
  await page.getByRole('button', { name: 'Edit your review' }).click();
  await page.getByText('Thanks for your review').waitFor({ state: 'hidden' });
  await capture('editor-own');

  await page.getByRole('button', { name: 'Delete your review' }).click();
  await page.getByText('Delete your review?').waitFor();
  await capture('delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByText('Review deleted').waitFor();
});

scene('reviews with long text', async ({ page, app, database, capture }) => {
  await app.editReplies<ReviewPage>('GET /products/*/reviews', reply => ({
    ...reply,
    ratingCount: reply.ratingCount * 1000,
    distribution: reply.distribution.map(row => ({ ...row, count: row.count * 1000 })),
    items: reply.items.map(review => ({
      ...review,
      photos: review.photos.slice(0, 1).flatMap(photo => ['a', 'b', 'c', 'd', 'e'].map(id => ({ ...photo, id }))),
      authorName: 'Maximiliana Featherstonehaugh-Okonkwo',
      text: `${review.text} `.repeat(6),
      isVerifiedPurchase: true,
      isReported: true,
    })),
  }));
  await app.signIn(await createStudio(database), await getPaperPath(database));
  await page.getByLabel('See all reviews').click();
  await page.getByRole('checkbox', { name: 'With photos' }).waitFor();
  await capture('long');

  await app.setOffline(true);
  await capture('offline');
});
