import { createBusiness, createMember, createUser } from '../../server/test/factories/accounts.js';
import { createEmailAddress } from '../../server/test/factories/team.js';
import { submitSignUp } from '../browser/support/accountSteps.js';
import { waitForLink } from '../browser/support/mailbox.js';
import { API_URL } from '../browser/support/settings.js';
import { scene } from './support/scene.js';

scene('sign-up', async ({ page, app, capture }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await page.getByRole('button', { name: 'Create a business account' }).click();
  await page.getByText('Type of business').waitFor();
  await capture('empty');

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByText('Pacific Time (Los Angeles)').last().waitFor();
  await capture('time-zones');
  await page.getByRole('radio', { name: /Pacific Time/ }).click();

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Enter your name.').waitFor();
  await capture('invalid');

  await submitSignUp(page, email);
  await page.getByText('Check your e-mail').waitFor();
  await capture('sent');

  await app.openLink(await waitForLink(page, email, 'verify-email'));
  await page.getByText('Welcome, Riley Chen').waitFor();
  await capture('verify');

  await app.setOffline(true);
  await page.getByText('Reconnect to continue').waitFor();
  await capture('verify-offline');
});

scene('password reset', async ({ page, app, database, capture }) => {
  const { email } = await createUser(database);
  await page.goto('/');
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByText('Forgot your password?').waitFor();
  await capture('forgot-password');

  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await page.getByText('Check your e-mail').waitFor();
  await capture('forgot-password-sent');

  await app.openLink(await waitForLink(page, email, 'reset-password'));
  await page.getByText('Set a new password').waitFor();
  await capture('reset-password');

  await app.openLink('/app/reset-password?token=used');
  await page.getByText('This link no longer works').waitFor();
  await capture('reset-password-expired');
});

scene('invite link', async ({ page, app, database, connectApi, capture }) => {
  const api = await connectApi('admin@example.com');
  const { email } = await createMember(database, await createBusiness(database, { name: 'Juniper Bookkeeping' }));
  const invite = await api.post('/team/invites', { data: { email, roles: ['buyer', 'approver'], approvalLimitCents: 50_000 } });
  const link = await waitForLink(page, email, 'invite');
  await page.goto(link);
  await page.getByText('Join Northgate Studio').waitFor();
  await capture('invite');

  await app.signIn('buyer@example.com', link);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Riley Chen');
  await page.getByLabel('Choose a password').fill('a long new password');
  await page.getByRole('button', { name: 'Join the team' }).click();
  await page.getByText("You're already a member of").waitFor();
  await capture('invite-refused');

  await api.delete(`/team/invites/${(await invite.json()).id}`);
  await page.goto(link);
  await page.getByText('This link no longer works').waitFor();
  await capture('invite-expired');

  await app.failRequests('POST /invites/preview');
  await page.goto(link);
  await page.getByText("That didn't load").waitFor();
  await capture('link-failed');

  await app.holdRequests('POST /invites/preview');
  await page.goto(link);
  await page.getByRole('heading', { name: 'Your invite' }).waitFor();
  await capture('link-loading');

  await page.goto(API_URL + link);
  await capture('link-in-browser');
});
