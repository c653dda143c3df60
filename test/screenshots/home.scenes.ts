import type { Page } from '@playwright/test';
import { scene } from './support/scene.js';

async function scrollToSection(page: Page, title: string) {
  await page.getByRole('heading', { name: title }).evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}

scene('home', async ({ page, app, capture }) => {
  await app.signIn('admin@example.com');
  await page.getByRole('button', { name: 'Use my location' }).waitFor();
  await capture('location-not-asked');

  await app.setPermission('location', 'granted');
  await page.getByRole('button', { name: 'See all: Offers near you' }).waitFor();
  await capture('top');

  await scrollToSection(page, 'Offers near you');
  await capture('offers');

  await scrollToSection(page, 'Buy again');
  await capture('buy-again');

  await page.getByRole('button', { name: 'See all: Recent orders' }).evaluate(button => button.scrollIntoView());
  await capture('recent-orders');
});

scene('offers away from the delivery address', async ({ page, app, capture }) => {
  await app.editReplies<{ address: object }>('GET /cart', cart => ({
    ...cart,
    address: { ...cart.address, label: 'East warehouse', regionCode: 'US-NJ' },
  }));
  await app.signIn('buyer@example.com');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByText('These prices apply').waitFor();
  await scrollToSection(page, 'Offers near you');
  await capture('offers-elsewhere');
});

scene('location denied', async ({ page, app, capture }) => {
  await app.signIn('buyer@example.com');
  await page.getByRole('heading', { name: 'Shop by category' }).waitFor();
  await app.setPermission('location', 'denied');
  await app.setPermission('microphone', 'denied');
  await capture('permissions-denied');

  await page.getByRole('button', { name: /^Deliver to/ }).click();
  await page.getByRole('radio').first().waitFor();
  await capture('deliver-to');
});

scene('long names and a seven-figure cart', async ({ page, app, connectApi, capture }) => {
  const { items } = await (await (await connectApi('admin@example.com')).get('/products')).json();
  await app.editReplies<{ address: object }>('GET /cart', cart => ({
    ...cart,
    lines: items.map((product: { id: string }) => ({ productId: product.id, product, quantity: 9999 })),
    subtotalCents: 123_456_789,
    address: { ...cart.address, label: 'Northern Regional Distribution and Returns Centre' },
  }));
  await app.editReplies<{ business: object }>('GET /me', member => ({
    ...member,
    business: { ...member.business, name: 'Consolidated Amalgamated Holdings International' },
  }));
  await app.signIn('admin@example.com');
  await page.getByRole('heading', { name: 'Shop by category' }).waitFor();
  await page.getByRole('heading', { name: 'Consolidated' }).waitFor();
  await capture('long-text');
});

scene('a new business', async ({ page, app, capture }) => {
  await app.signIn('solo@example.com');
  await page.getByRole('heading', { name: 'Shop by category' }).waitFor();
  await capture('new-business');
});

scene('home states', async ({ page, app, capture }) => {
  await app.failRequests('GET /home');
  await app.signIn('buyer@example.com');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('failed');

  await app.holdRequests('GET /home');
  await page.getByRole('button', { name: 'Retry' }).click();
  await capture('loading');

  await app.restoreRequests();
  await app.signIn('buyer@example.com');
  await page.getByRole('heading', { name: 'Shop by category' }).waitFor();
  await capture('buyer');

  await app.setOffline(true);
  await capture('offline');
});
