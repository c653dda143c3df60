import type { Page } from '@playwright/test';
import { PDF_CONTENT } from '../../../server/test/factories/documents.js';

export async function chooseDocument(page: Page, name = 'certificate.pdf', buffer = PDF_CONTENT) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

/** Fills the open exemption form for California, valid for about a year. */
export async function fillExemptionForm(page: Page) {
  await page.getByRole('button', { name: /^Region/ }).click();
  await page.getByRole('radio', { name: 'California' }).click();
  await page.getByRole('button', { name: /^Valid through/ }).click();
  await page.getByRole('button', { name: 'Next year' }).click();
  await page.getByRole('radio', { name: / 15, / }).click();
  await chooseDocument(page);
}
