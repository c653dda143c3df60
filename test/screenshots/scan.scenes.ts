import { readFile } from 'node:fs/promises';
import { createPhoto } from '../../server/test/factories/covers.js';
import { submitCoverPhoto, typeCode } from '../browser/support/scanSteps.js';
import { scene } from './support/scene.js';

const COVER_PATH = new URL('../../server/dev/catalog/images/PAP-101-1.jpg', import.meta.url);

scene('barcode', async ({ page, app, capture }) => {
  await app.signIn('buyer@example.com', '/app/scan');
  await page.getByRole('button', { name: 'Turn on camera' }).waitFor();
  await capture('permission-prompt');

  await app.setPermission('camera', 'denied');
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  await capture('permission-denied');

  await app.setPermission('camera', 'granted');
  await page.getByText("Point at the product's barcode").waitFor();
  await capture('barcode');

  await typeCode(page, '036000291453');
  await page.getByText("isn't a valid barcode").waitFor();
  await capture('refused');

  await page.getByRole('button', { name: 'Scan again' }).click();
  await page.getByRole('button', { name: 'Enter a code' }).click();
  await page.getByRole('dialog').waitFor();
  await capture('manual-entry');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await app.setOffline(true);
  await page.getByText('Reconnect to find a product.').waitFor();
  await capture('offline');
});

scene('camera unavailable', async ({ page, app, capture }) => {
  await app.signIn('buyer@example.com', '/app/scan');
  await page.getByRole('button', { name: 'Turn on camera' }).waitFor();
  await page.evaluate(() => window.fakeDevice.camera.setAvailable(false));
  await app.setPermission('camera', 'granted');
  await page.getByText("The camera isn't available").waitFor();
  await capture('camera-unavailable');
});

// The replies are supplied here, because the seeded images are still being indexed while the scenes run.
scene('cover', async ({ page, app, capture, connectApi }) => {
  const photo = await createPhoto(await readFile(COVER_PATH));
  const api = await connectApi('buyer@example.com');
  const findProducts = async (query: string) => (await (await api.get('/products', { params: { query, limit: 1 } })).json()).items;
  const items = (await Promise.all(['PAP-101', 'recycled copy paper', 'multipurpose paper'].map(findProducts))).flat();
  const supplyReply = (json: object) =>
    app.interceptRequests('POST /products/cover-search', route => route.fulfill({ json }));
  await app.signIn('buyer@example.com', '/app/scan');
  await app.setPermission('camera', 'granted');
  await page.getByRole('tab', { name: 'Cover photo' }).click();
  await capture('cover');

  await app.holdRequests('POST /products/cover-search');
  await submitCoverPhoto(page, photo);
  await page.getByText('Finding your product…').waitFor();
  await capture('cover-loading');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await app.failRequests('POST /products/cover-search');
  await submitCoverPhoto(page, photo);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('cover-failed');

  await supplyReply({ matchType: 'cover', items });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Is it one of these?').waitFor();
  await capture('cover-candidates');

  await supplyReply({ matchType: 'none', items: [] });
  await page.getByRole('button', { name: 'Try another photo' }).click();
  await submitCoverPhoto(page, photo);
  await page.getByText('No match').waitFor();
  await capture('cover-no-match');
});
