import { DEV_PASSWORD } from '../../server/dev/devConfig.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createEmailAddress } from '../../server/test/factories/team.js';
import { openMenuRow, submitSignUp } from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';
import { waitForLink } from './support/mailbox.js';
import { submitCredentials } from './support/signInSteps.js';

const NEW_PASSWORD = 'a long new password';

test('signing up through the e-mailed link opens an empty business', async ({ page, app }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await page.getByRole('button', { name: 'Create a business account' }).click();
  await submitSignUp(page, email);
  await expect(page.getByText('Check your e-mail')).toBeVisible();

  await app.openLink(await waitForLink(page, email, 'verify-email'));
  await page.getByLabel('Choose a password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Open my account' }).click();

  await openMenuRow(page, /^Team/);
  await expect(page.getByText("It's just you so far")).toBeVisible();
});

test('a password reset through the e-mailed link signs in, and the link then expires', async ({
  page,
  app,
  database,
}) => {
  const member = await createMember(database, await createBusiness(database));
  await page.goto('/');
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(member.email);
  await page.getByRole('button', { name: 'Send reset link' }).click();
  const link = await waitForLink(page, member.email, 'reset-password');

  await page.goto(link);
  await page.getByLabel('Choose a password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('tab', { name: 'Menu' })).toBeVisible();
  await app.openLink(link);
  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test('a password reset while signed in keeps the member signed in', async ({ page, app, database, connectApi }) => {
  const member = await createMember(database, await createBusiness(database));
  await (await connectApi(member)).post('/password-resets', { data: { email: member.email } });
  await app.signIn(member, await waitForLink(page, member.email, 'reset-password'));

  await page.getByLabel('Choose a password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();

  await openMenuRow(page, 'Your account');
  await expect(page.getByText(member.email)).toBeVisible();
});

test('a link is held until sign-in', async ({ page, database }) => {
  const admin = await createMember(database, await createBusiness(database), { roles: ['admin'] });
  await page.goto('/app/team');

  await submitCredentials(page, admin.email);

  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
});

test('deleting the account returns to Sign-in', async ({ page, app, database }) => {
  await app.signIn(await createMember(database, await createBusiness(database)));
  await openMenuRow(page, 'Your account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Your password').fill(DEV_PASSWORD);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
});
