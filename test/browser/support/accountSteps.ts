import type { Page } from '@playwright/test';

/** Starts on Create a business account. */
export async function submitSignUp(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your name' }).fill('Riley Chen');
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Business name' }).fill('Elm Street School');
  await page.getByRole('radio', { name: 'School' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Starts on Invite a colleague. */
export async function submitInvite(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Their work e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send invite' }).click();
}

export async function openMenuRow(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name }).click();
}
