import { createBusiness, createMember, createUser } from '../../server/test/factories/accounts.js';
import { expect, test } from './support/fixtures.js';
import { submitCredentials } from './support/signInSteps.js';

test('a member stays signed in after a restart', async ({ page, database }) => {
  const member = await createMember(database, await createBusiness(database));
  await page.goto('/');
  await submitCredentials(page, member.email);
  await expect(page.getByRole('tab', { name: 'Orders' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Orders' })).toBeVisible();
});

test('an account without a business is refused', async ({ page, database }) => {
  const user = await createUser(database);
  await page.goto('/');

  await submitCredentials(page, user.email);

  await expect(page.getByRole('alert')).toContainText("isn't part of a business");
});

test('a user without a business deletes their account from Sign-in', async ({ page, database }) => {
  const user = await createUser(database);
  await page.goto('/');
  await submitCredentials(page, user.email);

  await page.getByRole('button', { name: 'Delete this account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByText('Your account was deleted').waitFor();

  await submitCredentials(page, user.email);
  await expect(page.getByText("That e-mail and password don't match.")).toBeVisible();
});

test('a member whose session was revoked returns to Sign-in with an explanation', async ({ page, app, database }) => {
  const member = await createMember(database, await createBusiness(database));
  await app.signIn(member);
  await page.getByRole('tab', { name: 'Orders' }).waitFor();
  await database.$client.query('delete from sessions where member_id = $1', [member.id]);

  await app.openLink('/app/cart');

  await expect(page.getByText('You were signed out.')).toBeVisible();
});
