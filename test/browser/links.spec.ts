import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { expect, test } from './support/fixtures.js';
import { submitCredentials } from './support/signInSteps.js';

test('a link that arrives while signed out opens after sign-in', async ({ page, database }) => {
  const member = await createMember(database, await createBusiness(database));
  await page.goto('/app/cart');

  await submitCredentials(page, member.email);

  await expect(page.getByRole('heading', { name: 'Cart', exact: true })).toBeVisible();
});

test('Back from a link that launched the app leads to Home', async ({ page, app, database }) => {
  await app.signIn(await createMember(database, await createBusiness(database)), '/app/cart');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a notification tap opens its screen', async ({ page, app, database }) => {
  await app.signIn(await createMember(database, await createBusiness(database)));

  await page.evaluate(() => window.fakeDevice.notifications.tapNotification('/app/cart'));

  await expect(page.getByRole('heading', { name: 'Cart', exact: true })).toBeVisible();
});
