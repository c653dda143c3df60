import type { Page } from '@playwright/test';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import type { ProductPage } from '../../src/types/catalog';
import { searchFor } from '../browser/support/searchSteps.js';
import { scene } from './support/scene.js';

const LONG_TITLE = 'Heavy-Duty Industrial Floor-Standing Multifunction Production Printer with Booklet Finisher, 120 ppm';

function getTile(page: Page, title: string) {
  return page.getByRole('button', { name: title }).first();
}

scene('search', async ({ page, app, capture }) => {
  await app.signIn('buyer@example.com');
  await searchFor(page, 'paper');
  await page.getByText('business prices').waitFor();
  await capture('search-results');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: /^Paper/ }).click();
  await page.getByLabel('Maximum price').fill('0,05');
  await capture('search-filters');

  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('button', { name: 'Clear filters' }).waitFor();
  await capture('search-empty-filtered');

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('button', { name: 'Sort: Best match' }).click();
  await capture('search-sort');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('heading', { name: 'Browse a category' }).waitFor();
  await capture('search-start');

  await page.getByRole('searchbox').fill('co');
  await page.getByRole('heading', { name: 'Products' }).waitFor();
  await capture('search-type-ahead');

  await page.getByRole('searchbox').fill('ofice chiar');
  await page.getByRole('searchbox').press('Enter');
  await page.getByText('Showing results for').waitFor();
  await capture('search-corrected');

  await page.getByRole('searchbox').fill('zzqqxx');
  await page.getByRole('searchbox').press('Enter');
  await page.getByText('No products found').waitFor();
  await capture('search-empty');
});

scene('adding to the cart', async ({ page, app, database, capture }) => {
  await app.signIn(await createMember(database, await createBusiness(database)));
  await searchFor(page, 'paper');
  await page.getByRole('button', { name: /^Add Glossy/ }).click();
  await page.getByRole('button', { name: /^Add Multipurpose/ }).click();
  await page.getByRole('textbox', { name: 'Quantity of Multipurpose' }).fill('50');
  await page.getByRole('textbox', { name: 'Quantity of Multipurpose' }).blur();
  await capture('search-in-cart');

  await getTile(page, 'Glossy Photo Paper').click();
  await page.getByRole('button', { name: 'View cart' }).waitFor();
  await capture('product-in-cart');
});

scene('search by voice', async ({ page, app, capture }) => {
  await app.signIn('buyer@example.com');
  await page.getByRole('button', { name: 'Search by voice' }).click();
  await page.getByText('Listening…').waitFor();
  await page.evaluate(() => window.fakeDevice.dictation.speakPartialText('nitrile gloves'));
  await capture('search-listening');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await app.setPermission('microphone', 'undetermined');
  await page.evaluate(() => window.fakeDevice.permissions.setPromptAnswer('denied'));
  await page.getByRole('button', { name: 'Search by voice' }).click();
  await page.getByText('The microphone is off.').waitFor();
  await capture('search-microphone-denied');
});

scene('search states', async ({ page, app, capture }) => {
  await app.holdRequests('GET /products');
  await app.signIn('buyer@example.com');
  await searchFor(page, 'paper');
  await capture('search-loading');

  await app.failRequests('GET /products');
  await page.getByRole('checkbox', { name: 'Preferred only' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('search-failed');

  await app.setOffline(true);
  await page.getByText('No connection').waitFor();
  await capture('search-offline');
});

scene('long text and large amounts', async ({ page, app, capture }) => {
  const extremes = {
    title: LONG_TITLE,
    brand: 'Consolidated Amalgamated Imaging',
    basePriceCents: 145_000_000,
    priceTiers: [
      { minQty: 1, unitPriceCents: 123_456_700 },
      { minQty: 5, unitPriceCents: 118_000_000 },
    ],
    discountPct: 15,
    policyStatus: 'preferred',
    stock: 6,
    ratingAverage: 4.8,
    ratingCount: 12_840,
  };
  await app.editReplies<ProductPage>('GET /products', body => ({
    ...body,
    items: body.items.map((item, index) => [{ ...item, ...extremes }, { ...item, stock: 0, imageUrl: null }][index] ?? item),
  }));
  await app.editReplies<object>('GET /products/*', body => ({ ...body, ...extremes }));
  await app.signIn('buyer@example.com');
  await searchFor(page, 'paper');
  await getTile(page, LONG_TITLE).waitFor();
  await capture('search-long-text');

  await getTile(page, LONG_TITLE).click();
  await page.getByRole('heading', { name: 'About this product' }).waitFor();
  await page.getByRole('button', { name: 'Make it 5' }).scrollIntoViewIfNeeded();
  await capture('product-long-text');
});

scene('product', async ({ page, app, capture }) => {
  await app.signIn('approver@example.com');
  await searchFor(page, 'PAP-101');
  await getTile(page, 'Copy Paper').click();
  await page.getByRole('heading', { name: 'Related products' }).waitFor();
  await page.getByRole('textbox', { name: 'Quantity of Copy Paper' }).first().fill('42');
  await page.getByRole('heading', { name: 'Volume prices' }).click();
  await capture('product');

  await page.getByRole('heading', { name: 'About this product' }).evaluate(heading => heading.scrollIntoView());
  await capture('product-description');

  await page.getByRole('heading', { name: 'Related products' }).evaluate(heading => heading.scrollIntoView());
  await capture('product-related');

  await page.getByRole('button', { name: 'Enlarge picture 1' }).scrollIntoViewIfNeeded();
  await app.setOffline(true);
  await capture('product-offline');

  await app.setOffline(false);
  await app.failRequests('PUT /cart/lines/*', { status: 409, code: 'insufficient_stock', message: 'Only 12 are left.' });
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByText('Only 12 are left.').waitFor();
  await capture('product-refused');
});

for (const [name, query] of [['blocked', 'office chair'], ['credential', 'MED-105']]) {
  scene(`product: ${name}`, async ({ page, app, capture }) => {
    await app.signIn('buyer@example.com');
    await searchFor(page, query);
    await page.getByRole('button', { name: /\$\d/ }).first().click();
    await page.getByRole('heading', { name: 'About this product' }).waitFor();
    await capture(`product-${name}`);
  });
}

scene('product with a credential in review', async ({ page, app, capture }) => {
  await app.editReplies('GET /credentials', () => ({ items: [{ type: 'medical_license', status: 'pending' }], nextCursor: null }));
  await app.signIn('buyer@example.com');
  await searchFor(page, 'MED-105');
  await getTile(page, 'Lidocaine').click();
  await page.getByText('Medical license in review').waitFor();
  await capture('product-credential-in-review');
});

scene('picture viewer', async ({ page, app, capture }) => {
  await app.signIn('buyer@example.com');
  await searchFor(page, 'PAP-101');
  await getTile(page, 'Copy Paper').click();
  await page.getByRole('heading', { name: 'About this product' }).waitFor();
  await page.getByRole('button', { name: 'Enlarge picture 1' }).click();
  await capture('product-viewer');

  await page.getByRole('button', { name: 'Next picture' }).click();
  await capture('product-viewer-next');

  await page.mouse.dblclick(160, 300, { delay: 50 });
  await capture('product-viewer-zoomed');
});

scene('product states', async ({ page, app, capture }) => {
  const linkPath = '/app/products/00000000-0000-4000-8000-000000000000';
  await app.signIn('buyer@example.com', linkPath);
  await page.getByText('Nothing here').waitFor();
  await capture('product-not-found');

  await app.failRequests('GET /products/*');
  await app.signIn('buyer@example.com', linkPath);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('product-failed');

  await app.holdRequests('GET /products/*');
  await page.getByRole('button', { name: 'Retry' }).click();
  await capture('product-loading');

  await page.getByRole('button', { name: 'Retry' }).waitFor({ timeout: 20_000 });
  await capture('product-timed-out');
});

for (const [name, title, route] of [['categories', 'Shop by category', 'GET /categories'], ['offers', 'Offers near you', 'GET /offers']]) {
  scene(name, async ({ page, app, capture }) => {
    async function openScreen() {
      await app.signIn('buyer@example.com');
      await page.getByRole('tab', { name: 'Home' }).waitFor();
      await app.setPermission('location', 'granted');
      await page.getByRole('button', { name: `See all: ${title}` }).click();
    }

    await openScreen();
    await page.getByRole('button', { name: /\d products$|% off/ }).first().waitFor();
    await capture(name);

    await app.editReplies(route, () => ({ items: [], nextCursor: null }));
    await openScreen();
    await page.getByRole('heading', { name: /^No / }).waitFor();
    await capture(`${name}-empty`);

    await app.failRequests(route);
    await openScreen();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture(`${name}-failed`);

    await app.holdRequests(route);
    await page.getByRole('button', { name: 'Retry' }).click();
    await capture(`${name}-loading`);

    await app.setOffline(true);
    await capture(`${name}-offline`);
  });
}
