import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from './settings.js';

const PHOTO_PATH = path.join(PROJECT_DIRECTORY, 'server/dev/catalog/images/PAP-101-1.jpg');

/** Starts on Product detail, and stops before posting. */
export async function fillReview(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Write a review' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(text);
}

export async function addLibraryPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await readFile(PHOTO_PATH) });
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
}
