import { DEV_PASSWORD } from '../../server/dev/devConfig.js';
import { createBusiness, createMember, FAR_FUTURE } from '../../server/test/factories/accounts.js';
import { openMenuRow } from '../browser/support/accountSteps.js';
import { createPaperOrder } from './support/checkoutData.js';
import { scene } from './support/scene.js';

scene('menu', async ({ page, app, capture }) => {
  for (const login of ['buyer', 'approver', 'solo', 'admin']) {
    await app.signIn(`${login}@example.com`);
    await page.getByRole('tab', { name: 'Menu' }).click();
    await page.waitForLoadState('networkidle');
    await capture(`menu-${login}`);
  }

  await app.editReplies('GET /approvals/count', () => ({ waitingCount: 3 }));
  await app.editReplies('GET /accounting', (status: object) => ({ ...status, failedCount: 1 }));
  await page.reload();
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByText('Sync failed').last().waitFor();
  await capture('menu-badges');

  await app.setOffline(true);
  await page.getByRole('alert').waitFor();
  await capture('menu-offline');
});

scene('account', async ({ page, app, database, capture }) => {
  const business = await createBusiness(database, { name: 'The Greater Northgate Community Health Foundation', premiumUntil: FAR_FUTURE });
  const displayName = 'Alexandria Featherstonehaugh-Cholmondeley';
  const admin = await createMember(database, business, { displayName, roles: ['buyer', 'admin'], approvalLimitCents: 125_000_000 });
  await createPaperOrder(database, admin);
  const closeSheet = () => page.getByRole('button', { name: 'Close', exact: true }).click();

  await app.signIn(admin);
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByText('1 member').waitFor();
  await capture('menu-long-names');

  await openMenuRow(page, /^Alexandria/);
  await page.getByText('Change password').waitFor();
  await capture('profile');

  await page.getByRole('button', { name: /^Name/ }).click();
  await page.getByText('Edit your name').waitFor();
  await capture('edit-name');
  await closeSheet();

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password').fill('a long new password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByText("That password isn't right.").waitFor();
  await capture('change-password-refused');
  await closeSheet();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Your password').fill(DEV_PASSWORD);
  await capture('delete');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByText('Close the business').waitFor();
  await capture('delete-last-admin');

  await page.getByText('Close the business').click();
  await page.getByText('Type of business').waitFor();
  await capture('business');

  await page.getByRole('button', { name: 'Close business' }).click();
  await page.getByLabel('Your password').fill(DEV_PASSWORD);
  await capture('close-business');

  await page.getByRole('button', { name: 'Close for good' }).click();
  await page.getByText('1 order is still open.').waitFor();
  await capture('close-business-refused');
});

scene('notification settings', async ({ page, app, capture }) => {
  await app.signIn('buyer@example.com', '/app/settings/notifications');
  await page.getByText('Know the moment it happens').waitFor();
  await capture('notifications-undetermined');

  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByText('Notifications are allowed').waitFor();
  await capture('notifications-granted');

  await app.setPermission('notifications', 'denied');
  await page.getByText('Notifications are off').waitFor();
  await capture('notifications-denied');
});
