import type { Locator, Page } from '@playwright/test';
import { createStudio } from './support/checkoutData.js';
import { expect, scene } from './support/scene.js';

scene.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function scrollHome(page: Page, distance: number) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

const getWidth = async (element: Locator) => (await element.boundingBox())?.width ?? 0;

scene('the Home header collapses over 100 pt of scroll', async ({ page, app, capture }) => {
  await app.signIn('buyer@example.com');
  await page.getByRole('heading', { name: 'Shop by category' }).waitFor();

  await scrollHome(page, 100);

  await expect(page.getByRole('button', { name: 'Assistant' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Search products' })).toBeInViewport({ ratio: 1 });
  await capture('header-collapsed');
});

scene('the tab bar slides away on scrolling down and returns on scrolling up', async ({ page, app }) => {
  await app.signIn('buyer@example.com');
  await page.getByRole('heading', { name: 'Shop by category' }).waitFor();

  await scrollHome(page, 300);
  await expect(page.getByRole('tablist')).not.toBeInViewport();

  await scrollHome(page, -60);
  await expect(page.getByRole('tablist')).toBeInViewport({ ratio: 1 });
});

scene('the first product opens the cart pill', async ({ page, app, database, capture }) => {
  await app.signIn(await createStudio(database));
  await page.getByRole('button', { name: 'Use my location' }).click();
  const pill = page.getByRole('button', { name: /^Cart/ });
  const closedWidth = await getWidth(pill);

  await page.getByRole('button', { name: /^Add Dry-Erase/ }).click();

  await expect.poll(() => getWidth(pill)).toBeGreaterThan(closedWidth + 50);
  await capture('cart-pill-open');
});

scene('ADD turns into a stepper without resizing its tile', async ({ page, app, database }) => {
  await app.signIn(await createStudio(database));
  await page.getByRole('button', { name: 'Use my location' }).click();
  const tile = page.getByRole('button', { name: /Nibwell.*Dry-Erase/ }).locator('..');
  const getTileHeight = () => tile.evaluate(element => element.clientHeight);
  const expectedHeight = await getTileHeight();

  await page.getByRole('button', { name: /^Add Dry-Erase/ }).click();
  await page.getByRole('textbox', { name: /^Quantity of Dry-Erase/ }).waitFor();

  expect(await getTileHeight()).toBe(expectedHeight);
});
