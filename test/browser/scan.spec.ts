import { randomInt, randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Database } from '../../server/src/database/database.js';
import { computeCheckDigit } from '../../server/src/features/barcodes/gtin.js';
import { covers } from '../../server/src/features/coverSearch/coverSearch.tables.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createProduct } from '../../server/test/factories/catalog.js';
import { createCoverProduct, createPhoto } from '../../server/test/factories/covers.js';
import { generateCover } from '../../server/test/factories/generateCover.js';
import type { AppDriver } from './support/appDriver.js';
import { expect, test } from './support/fixtures.js';
import { submitCoverPhoto, typeCode } from './support/scanSteps.js';

// The first photo starts a worker thread and loads the text recognizer.
const COVER_SEARCH_TIMEOUT = { timeout: 45_000 };

function createUpc() {
  const payload = `0${randomInt(1e9, 1e10)}`;
  return payload + computeCheckDigit(payload);
}

async function openScanner(app: AppDriver, database: Database, cameraStatus: 'granted' | 'denied' = 'granted') {
  await app.signIn(await createMember(database, await createBusiness(database)), '/app/scan');
  await app.setPermission('camera', cameraStatus);
}

async function reportFrames(page: Page, value: string, frameCount: number) {
  await page.waitForFunction(() => window.fakeDevice.camera.isScanning());
  await page.evaluate(
    async frames => {
      for (let index = 0; index < frames.frameCount; index++) {
        window.fakeDevice.camera.scanCode({ value: frames.value, symbology: 'upc-a' });
        await new Promise(requestAnimationFrame);
      }
    },
    { value, frameCount },
  );
}

test('a code reported 30 times causes one lookup and one screen, and can be scanned again later', async ({
  page,
  app,
  database,
}) => {
  const upc = createUpc();
  await createProduct(database, { title: 'Scanned Stapler', gtin: `00${upc}` });
  await openScanner(app, database);
  const productHeading = page.getByRole('heading', { name: 'Scanned Stapler' });
  let lookupCount = 0;
  page.on('request', request => (lookupCount += Number(request.url().includes('/by-code/'))));

  await reportFrames(page, upc, 30);
  await productHeading.waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await reportFrames(page, upc, 30);

  await expect(productHeading).toBeVisible();
  expect(lookupCount).toBe(2);
});

test('a valid code that no product has opens Search', async ({ page, app, database }) => {
  const upc = createUpc();
  await openScanner(app, database);

  await reportFrames(page, upc, 1);

  await expect(page.getByRole('searchbox')).toHaveValue(upc);
});

test('with the camera denied, a typed code opens its product', async ({ page, app, database }) => {
  const upc = createUpc();
  await createProduct(database, { title: 'Typed Stapler', gtin: `00${upc}` });
  await openScanner(app, database, 'denied');

  await typeCode(page, upc.replace(/(.{4})/g, '$1 '));

  await expect(page.getByRole('heading', { name: 'Typed Stapler' })).toBeVisible();
});

test('a photo of a cover lists its product as a candidate', async ({ page, app, database }) => {
  test.slow();
  const cover = await generateCover(randomUUID());
  const product = await createCoverProduct(database, cover, { title: 'Pictured Cereal' });
  const listIndexedImageIds = async () => (await database.select().from(covers)).map(row => row.imageId);
  await expect.poll(listIndexedImageIds, COVER_SEARCH_TIMEOUT).toContain(product.imageIds[0]);
  await openScanner(app, database);
  await page.getByRole('tab', { name: 'Cover photo' }).click();

  await submitCoverPhoto(page, await createPhoto(cover));

  await expect(page.getByRole('button', { name: 'Pictured Cereal' })).toBeVisible(COVER_SEARCH_TIMEOUT);
});

test('a photo of an empty table is no match', async ({ page, app, database }) => {
  test.slow();
  await openScanner(app, database);
  await page.getByRole('tab', { name: 'Cover photo' }).click();

  await submitCoverPhoto(page, await createPhoto(Buffer.from('<svg width="90" height="90"/>')));

  await expect(page.getByRole('heading', { name: 'No match' })).toBeVisible(COVER_SEARCH_TIMEOUT);
});

test('a sheet with a focused field rests on the bottom edge', async ({ page, app, database, viewport }) => {
  await app.signIn(await createMember(database, await createBusiness(database)), '/app/scan');

  await page.getByRole('button', { name: 'Enter a code' }).click();

  const getBottomEdge = () => page.getByRole('dialog').evaluate(dialog => dialog.getBoundingClientRect().bottom);
  await expect.poll(getBottomEdge).toBe(viewport?.height);
});
