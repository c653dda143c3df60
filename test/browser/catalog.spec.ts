import { randomUUID } from 'node:crypto';
import type { Database } from '../../server/src/database/database.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createAddress } from '../../server/test/factories/addresses.js';
import { createCategory, createProduct } from '../../server/test/factories/catalog.js';
import { createPolicy } from '../../server/test/factories/policies.js';
import type { ProductPage } from '../../src/types/catalog';
import { expect, test } from './support/fixtures.js';
import { searchFor } from './support/searchSteps.js';

async function createBuyer(database: Database) {
  return createMember(database, await createBusiness(database));
}

test('acceptance 2: Blocked category', async ({ page, app, database }) => {
  const business = await createBusiness(database);
  const furniture = await createCategory(database, `Furniture ${randomUUID().slice(0, 4)}`);
  const chair = await createProduct(database, { title: 'Office Chair', categoryId: furniture.id });
  await createPolicy(database, business, { categoryId: furniture.id, reason: 'Ask Facilities for furniture' });
  await app.signIn(await createMember(database, business));
  await searchFor(page, chair.sku);

  await page.getByRole('button', { name: /Office Chair/ }).click();

  await expect(page.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('Ask Facilities for furniture');
});

test('a misspelled search finds the product and says what it searched for', async ({ page, app, database }) => {
  await createProduct(database, { title: 'Desktop Laminator' });
  await app.signIn(await createBuyer(database));

  await searchFor(page, 'laminater');

  await expect(page.getByText('Showing results for “laminator”')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add Desktop Laminator' }).first()).toBeVisible();
});

test('a price filter narrows the results', async ({ page, app, database }) => {
  await createProduct(database, { title: 'Pocket Hygrometer', basePriceCents: 900 });
  await createProduct(database, { title: 'Precision Hygrometer', basePriceCents: 9000 });
  await app.signIn(await createBuyer(database));
  await searchFor(page, 'hygrometer');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByLabel('Maximum price').pressSequentially('20,50');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByRole('button', { name: /^Add .* Hygrometer/ })).toHaveAccessibleName('Add Pocket Hygrometer');
});

test("rapid stepper taps all reach the server's cart", async ({ page, app, database, connectApi }) => {
  const buyer = await createBuyer(database);
  const api = await connectApi(buyer);
  await app.signIn(buyer);
  await searchFor(page, (await createProduct(database)).sku);

  await page.getByRole('button', { name: 'Add Copy Paper' }).click();
  await page.getByRole('button', { name: 'Increase quantity' }).click({ clickCount: 9 });

  await expect.poll(async () => (await (await api.get('/cart')).json()).lines[0]?.quantity).toBe(10);
});

test('a tier chosen on Product detail is added at its price', async ({ page, app, database }) => {
  const paper = await createProduct(database, { priceTiers: [{ minQty: 50, unitPriceCents: 800 }] });
  await app.signIn(await createBuyer(database), `/app/products/${paper.id}`);

  await page.getByRole('radio', { name: '50+ at $8.00 each' }).click();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Cart, 1 product, $400.00' })).toBeVisible();
});

test('a shared link opens Product detail', async ({ page, app, database }) => {
  const product = await createProduct(database, { title: 'Label Printer' });
  await app.signIn(await createBuyer(database), `/app/products/${product.id}`);
  await page.getByRole('button', { name: 'Share' }).click();
  const sharedUrl = await page.evaluate(() => window.fakeDevice.shareSheet.sharedLinks[0].url);

  await app.signIn(await createBuyer(database), new URL(sharedUrl).pathname);

  await expect(page.getByRole('heading', { name: 'Label Printer' })).toBeVisible();
});

test('1,000 results keep a bounded number of tiles mounted', async ({ page, app, database }) => {
  await app.editReplies<ProductPage>('GET /products', body => ({
    ...body,
    items: Array.from({ length: 1000 }, (_, index) => ({
      ...body.items[0],
      id: randomUUID(),
      title: `Result ${index}`,
    })),
  }));
  await app.signIn(await createBuyer(database));
  await searchFor(page, (await createProduct(database)).sku);
  await page.getByText('Result 0', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByText('Result 999')).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await page.getByText(/^Result \d+$/).count()).toBeLessThan(40);
});

test("Home needs at most 3 requests when the nearest address is outside the cart's region", async ({
  page,
  app,
  database,
}) => {
  const business = await createBusiness(database);
  await createAddress(database, business, { regionCode: 'US-OR', createdAt: new Date(0) });
  await createAddress(database, business, { regionCode: 'US-CA', lat: 37.78, lng: -122.41 });
  await app.signIn(await createMember(database, business));
  await page.getByRole('button', { name: 'Use my location' }).click();
  const paths: string[] = [];
  page.on('request', request => paths.push(new URL(request.url()).pathname));

  await page.reload({ waitUntil: 'networkidle' });

  await expect(page.getByRole('heading', { name: 'Offers near you' })).toBeVisible();
  expect(paths.filter(path => /^\/api\/(?!images\/)/.test(path)).sort()).toEqual(['/api/cart', '/api/home', '/api/me']);
});

test('a swipe moves the accessible picture of the gallery', async ({ page, app, database }) => {
  const { id } = await createProduct(database, { imageIds: ['front', 'back'] });
  await app.signIn(await createBuyer(database), `/app/products/${id}`);
  await page.getByRole('button', { name: 'Enlarge picture 1 of 2' }).hover({ position: { x: 350, y: 100 } });

  await page.mouse.down();
  await page.mouse.move(20, 160, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Enlarge picture/ })).toHaveAccessibleName('Enlarge picture 2 of 2');
});

test('Home paints from the persisted cache after a restart', async ({ page, app, database }) => {
  await createProduct(database);
  await app.signIn(await createBuyer(database));
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('buyAgainProducts'));
  await app.holdRequests('GET /home');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Shop by category' })).toBeVisible();
});
