import { createBusiness, createMember, FAR_FUTURE } from '../../server/test/factories/accounts.js';
import type { Dashboard, SpendGroup } from '../../src/types/finance';
import { scene } from './support/scene.js';

const PATH = '/app/dashboard';

function enlargeAmounts(dashboard: Dashboard): Dashboard {
  const enlarge = <Item extends { totalCents: number }>(item: Item) => ({ ...item, totalCents: item.totalCents * 317 });
  const lengthen = (group: SpendGroup) => ({ ...enlarge(group), name: `${group.name} and Related Consumables for Facilities` });
  return {
    ...enlarge(dashboard),
    savingsCents: 123_456_789,
    pending: { orderCount: 40, totalCents: 234_567_890 },
    byMonth: dashboard.byMonth.map(enlarge),
    byCategory: dashboard.byCategory.map(lengthen),
  };
}

scene('dashboard', async ({ page, app, capture }) => {
  await app.signIn('admin@example.com', PATH);
  await page.getByText('Total spend').waitFor();
  await capture('overview');

  await page.getByRole('tab', { name: 'Member' }).click();
  await page.getByRole('button', { name: 'Export order lines' }).scrollIntoViewIfNeeded();
  await capture('budgets');

  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('radio', { name: 'Custom range' }).waitFor();
  await capture('periods');

  await page.getByRole('radio', { name: 'Last 12 months' }).click();
  await page.getByText('Total spend').scrollIntoViewIfNeeded();
  await capture('twelve-months');

  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('radio', { name: 'Custom range' }).click();
  await page.getByRole('button', { name: 'Show spend' }).waitFor();
  await capture('custom-range');

  await page.getByRole('button', { name: 'Show spend' }).click();
  await app.setOffline(true);
  await capture('offline');

  await page.getByRole('button', { name: 'Export order lines' }).click();
  await page.getByText('Reconnect to export').waitFor();
  await capture('export-offline');
});

scene('dashboard with large amounts', async ({ page, app, capture }) => {
  await app.editReplies('GET /dashboard', enlargeAmounts);
  await app.signIn('admin@example.com', PATH);
  await page.getByText('Total spend').waitFor();
  await capture('large-amounts');
});

scene('dashboard without data', async ({ page, app, database, capture }) => {
  const business = await createBusiness(database, { premiumUntil: FAR_FUTURE });
  await app.signIn(await createMember(database, business, { roles: ['admin'] }), PATH);
  await page.getByText('Give a cost centre').waitFor();
  await capture('empty');

  await app.holdRequests('GET /dashboard');
  await page.goto(PATH);
  await page.getByRole('button', { name: /^Period/ }).waitFor();
  await capture('loading');

  await app.failRequests('GET /dashboard');
  await page.goto(PATH);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('failed');

  await app.signIn('buyer@example.com', PATH);
  await page.getByText("You don't have access").waitFor();
  await capture('no-access');
});

scene('from the locked dashboard to premium', async ({ page, app, database, capture }) => {
  await app.signIn(await createMember(database, await createBusiness(database), { roles: ['admin'] }), PATH);
  await page.getByRole('button', { name: 'Unlock with Premium' }).waitFor();
  await capture('locked');

  await page.getByRole('button', { name: 'Export order lines' }).click();
  await page.getByRole('button', { name: 'Export CSV' }).waitFor();
  await capture('export');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Unlock with Premium' }).click();
  const subscribeButton = page.getByRole('button', { name: 'Subscribe for' });
  await subscribeButton.waitFor();
  await capture('membership-standard');
  await page.getByText('Privacy policy').scrollIntoViewIfNeeded();
  await capture('membership-legal-links');

  await page.evaluate(() => window.fakeDevice.billing.setPurchaseOutcome('failed'));
  await subscribeButton.click();
  await page.getByText("The store couldn't").waitFor();
  await capture('membership-refused');

  await page.evaluate(() => window.fakeDevice.billing.setPurchaseOutcome('purchased'));
  await subscribeButton.click();
  await page.getByText('Premium is active').waitFor();
  await capture('membership-premium');
});

scene('calendar', async ({ page, app, capture }) => {
  await app.signIn('admin@example.com', PATH);
  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('radio', { name: 'Custom range' }).click();
  await page.getByRole('button', { name: /^From, / }).click();
  await page.getByRole('button', { name: 'Next month' }).waitFor();
  await capture('calendar');
});
