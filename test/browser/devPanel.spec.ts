import type { Page } from '@playwright/test';
import { enqueueNotification } from '../../server/src/features/notifications/enqueueNotification.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { expect, test } from './support/fixtures.js';

test.use({ viewport: { width: 1280, height: 900 } });

function getPhone(page: Page) {
  return page.frameLocator('iframe[title="Tallycrate"]');
}

const notification = { category: 'shipments', body: 'It is on its way.', path: '/app/orders' } as const;

test('a mail link in the panel opens its screen', async ({ page, app, database }) => {
  const member = await createMember(database, await createBusiness(database));
  await app.signIn(member);
  await enqueueNotification(database, [member.id], { ...notification, title: 'Order shipped' });
  const mail = page.getByRole('region', { name: 'Mail' }).getByRole('listitem').filter({ hasText: member.email });

  await mail.getByRole('button', { name: 'Open link' }).click();

  await expect(getPhone(page).getByRole('tab', { name: 'Orders' })).toHaveAttribute('aria-selected', 'true');
});

test('a push in the panel opens its screen once notifications are granted', async ({ page, app, database }) => {
  const member = await createMember(database, await createBusiness(database));
  const title = `Shipped to ${member.email}`;
  await app.signIn(member);
  const registration = page.waitForResponse('**/me/device');
  await page.getByRole('radiogroup', { name: 'notifications' }).getByLabel('granted').check();
  await registration;
  await enqueueNotification(database, [member.id], { ...notification, title });
  const push = page.getByRole('region', { name: 'Pushes' }).getByRole('listitem').filter({ hasText: title });

  await push.getByRole('button', { name: 'Tap' }).click();

  await expect(getPhone(page).getByRole('tab', { name: 'Orders' })).toHaveAttribute('aria-selected', 'true');
});

test('airplane mode in the panel takes the app offline', async ({ page, app, database }) => {
  await app.signIn(await createMember(database, await createBusiness(database)));

  await page.getByLabel('Airplane mode').check();

  await expect(getPhone(page).getByText(/offline/i).first()).toBeVisible();
});
