import type { Page } from '@playwright/test';

/** Searches from Home. */
export async function searchFor(page: Page, query: string) {
  await page.getByRole('button', { name: 'Search products or SKU' }).click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('searchbox').press('Enter');
}
