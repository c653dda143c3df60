import type { Page } from '@playwright/test';
import { DEV_PASSWORD } from '../../../server/dev/devConfig.js';

export async function submitCredentials(page: Page, email: string) {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(DEV_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
