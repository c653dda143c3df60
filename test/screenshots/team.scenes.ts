import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { submitInvite } from '../browser/support/accountSteps.js';
import { createPaperOrder } from './support/checkoutData.js';
import { scene } from './support/scene.js';

scene('team list', async ({ page, app, capture }) => {
  await app.signIn('solo@example.com', '/app/team');
  await page.getByText("It's just you so far").waitFor();
  await capture('empty');

  await app.signIn('buyer@example.com', '/app/team');
  await page.getByText("You don't have access").waitFor();
  await capture('refused');

  await app.signIn('admin@example.com', '/app/team');
  await page.getByText('buyer@example.com').waitFor();
  await capture('list');

  await app.setOffline(true);
  await page.getByText('Reconnect to change the team.').waitFor();
  await capture('offline');
  await app.setOffline(false);

  await app.failRequests('GET /team/members');
  await page.goto('/app/team');
  await page.getByText("That didn't load").waitFor();
  await capture('failed');

  await app.holdRequests('GET /team/members');
  await page.goto('/app/team');
  await page.getByRole('heading', { name: 'Team' }).waitFor();
  await capture('loading');
});

scene('team changes', async ({ page, app, database, connectApi, capture }) => {
  const business = await createBusiness(database);
  const admin = await createMember(database, business, { displayName: 'Zoe Park', roles: ['admin'] });
  const buyer = await createMember(database, business, { displayName: 'Sam Ortiz', approvalLimitCents: 0 });
  const displayName = 'Alexandria Featherstonehaugh-Cholmondeley';
  await createMember(database, business, { displayName, roles: ['buyer', 'approver'], approvalLimitCents: 125_000_000 });
  await createPaperOrder(database, buyer);
  const api = await connectApi(admin);
  for (const name of ['riley', 'jordan']) {
    await api.post('/team/invites', { data: { email: `${name}@example.com`, roles: ['buyer'] } });
  }
  await database.$client.query(
    "update invites set expires_at = now() from members where id = member_id and business_id = $1 and email like 'jordan%'",
    [business.id],
  );

  await app.signIn(admin, '/app/team');
  await page.getByText('Invite expired').waitFor();
  await capture('list-with-invites');

  await page.getByRole('button', { name: /riley@/ }).click();
  await page.getByText('Resend invite').waitFor();
  await capture('open-invite');

  await page.getByRole('button', { name: 'Revoke invite' }).click();
  await page.getByText('Revoke this invite?').waitFor();
  await capture('revoke');

  await page.goto('/app/team');
  await page.getByRole('button', { name: /^Sam Ortiz/ }).click();
  await page.getByText('Limit per order').waitFor();
  await capture('member');

  await page.getByRole('button', { name: 'Remove from team' }).click();
  await page.getByText('1 order waiting').waitFor();
  await capture('remove');

  await page.goto('/app/team');
  await page.getByRole('button', { name: /^Zoe Park/ }).click();
  await page.getByRole('checkbox', { name: /^Admin/ }).click();
  await page.getByRole('checkbox', { name: /^Approver/ }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByText("You're the last admin.").waitFor();
  await capture('last-admin');

  await page.goto('/app/team');
  await page.getByRole('button', { name: 'Invite a colleague' }).click();
  await page.getByText('Their work e-mail').waitFor();
  await capture('invite');

  await submitInvite(page, 'riley@example.com');
  await page.getByText('Resend their invite').waitFor();
  await capture('invite-duplicate');
});

scene('team search', async ({ page, app, database, capture }) => {
  const business = await createBusiness(database);
  const admin = await createMember(database, business, { roles: ['admin'] });
  for (const displayName of ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay', 'Gus', 'Hana']) {
    await createMember(database, business, { displayName });
  }

  await app.signIn(admin, '/app/team');
  await page.getByRole('textbox', { name: 'Search the team' }).fill('Quinn');
  await page.getByText('Nobody matches').waitFor();
  await capture('no-match');
});
