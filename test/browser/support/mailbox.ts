import { expect, type Page } from '@playwright/test';
import type { MailMessage } from '../../../server/src/adapters/mail/mailer.js';
import { API_URL } from './settings.js';

/** Waits for an e-mail to `email` with a link to `/app/<screenPath>`, and returns that link's path and query. */
export async function waitForLink(page: Page, email: string, screenPath: string): Promise<string> {
  const linkPattern = new RegExp(`/app/${screenPath}\\S*`);

  async function findLink(): Promise<string> {
    const response = await page.request.get(`${API_URL}/dev/messages`);
    const { mail }: { mail: MailMessage[] } = await response.json();
    const links = mail.filter(message => message.to === email).flatMap(message => linkPattern.exec(message.text) ?? []);
    return links.at(-1) ?? '';
  }

  await expect.poll(findLink).not.toBe('');
  return findLink();
}
