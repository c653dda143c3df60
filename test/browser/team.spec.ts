import type { Database } from '../../server/src/database/database.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createOrder } from '../../server/test/factories/orders.js';
import { createEmailAddress } from '../../server/test/factories/team.js';
import { submitInvite } from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';
import { waitForLink } from './support/mailbox.js';

async function createTeam(database: Database) {
  const business = await createBusiness(database);
  const admin = await createMember(database, business, { roles: ['admin'] });
  const buyer = await createMember(database, business, { displayName: 'Sam Ortiz', approvalLimitCents: 0 });
  return { admin, buyer };
}

test('acceptance 11: Invite', async ({ page, app, database }) => {
  const { admin, buyer } = await createTeam(database);
  await app.signIn(admin, '/app/team');

  await page.getByRole('button', { name: 'Invite' }).click();
  await submitInvite(page, buyer.email);

  await expect(page.getByRole('alert')).toContainText(`${buyer.email} is already a member.`);
});

test('an invite accepted through its link signs in with its role and limit', async ({ page, app, database }) => {
  const email = createEmailAddress();
  await app.signIn((await createTeam(database)).admin, '/app/team');
  await page.getByRole('button', { name: 'Invite' }).click();
  await page.getByRole('button', { name: '$500' }).click();
  await submitInvite(page, email);
  await expect(page.getByText('2 members · 1 invite')).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await page.goto(await waitForLink(page, email, 'invite'));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Riley Chen');
  await page.getByLabel('Choose a password').fill('a long new password');
  await page.getByRole('button', { name: 'Join the team' }).click();

  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(page.getByText('Northgate Studio · Buyer')).toBeVisible();
  await expect(page.getByText('Up to $500.00 an order')).toBeVisible();
});

test('a limit typed with a decimal comma shows in the list after saving', async ({ page, app, database }) => {
  await app.signIn((await createTeam(database)).admin, '/app/team');

  await page.getByRole('button', { name: /^Sam Ortiz/ }).click();
  await page.getByRole('textbox', { name: 'Limit per order' }).fill('500,50');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: /^Sam Ortiz/ })).toContainText('Up to $500.50 an order');
});

test('removing a member shows the count of pending orders first', async ({ page, app, database }) => {
  const { admin, buyer } = await createTeam(database);
  await createOrder(database, buyer);
  await app.signIn(admin, '/app/team');

  await page.getByRole('button', { name: /^Sam Ortiz/ }).click();
  await page.getByRole('button', { name: 'Remove from team' }).click();
  await expect(page.getByText('1 order waiting for approval will be cancelled.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText("It's just you so far")).toBeVisible();
});
