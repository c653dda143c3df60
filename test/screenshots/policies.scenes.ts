import { expect, scene } from './support/scene.js';

const openSection = (page, name: string) => page.getByRole('tab', { name }).click();
const clickButton = (page, name: string | RegExp) => page.getByRole('button', { name }).click();

scene('buying policies', async ({ app, capture, page }) => {
  await app.signIn('admin@example.com', '/app/policies');
  await expect(page.getByText('Furniture', { exact: true })).toBeVisible();
  await capture('buying');

  await app.setOffline(true);
  await capture('offline');
  await app.setOffline(false);

  await clickButton(page, /^Breakroom/);
  await expect(page.getByRole('heading', { name: 'Edit policy' })).toBeVisible();
  await capture('form');

  await clickButton(page, 'Choose products');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('product-picker');

  await clickButton(page, 'Done');
  await page.getByRole('radio', { name: /^Block/ }).click();
  await page.getByLabel('Reason', { exact: true }).clear();
  await clickButton(page, 'Save policy');
  await expect(page.getByText(/^Give a reason/)).toBeVisible();
  await capture('form-refused');

  await clickButton(page, 'Delete policy');
  await capture('delete');
});

scene('approval rules', async ({ app, capture, page }) => {
  await app.signIn('admin@example.com', '/app/policies');
  await openSection(page, 'Approval');
  await expect(page.getByText('$1,000.00 or more')).toBeVisible();
  await capture('rules');

  await clickButton(page, /or more/);
  await expect(page.getByText('Any approver')).toBeVisible();
  await capture('rule-form');
});

scene('cost centres', async ({ app, capture, page }) => {
  await app.signIn('admin@example.com', '/app/policies');
  await openSection(page, 'Cost centres');
  await expect(page.getByText('No budget')).toBeVisible();
  await capture('cost-centres');

  await clickButton(page, /^Operations/);
  await capture('cost-centre-form');

  await app.setOffline(true);
  await capture('form-offline');
});

scene('new business', async ({ app, capture, page }) => {
  await app.signIn('solo@example.com', '/app/policies');
  await expect(page.getByText('No buying policies yet')).toBeVisible();
  await capture('empty');

  await openSection(page, 'Approval');
  await expect(page.getByRole('heading', { name: /^No .*rules/ })).toBeVisible();
  await capture('rules-empty');

  await openSection(page, 'Cost centres');
  await expect(page.getByRole('heading', { name: /^No cost centres/ })).toBeVisible();
  await capture('cost-centres-empty');

  await clickButton(page, 'Add a cost centre');
  await capture('cost-centre-form-standard');
});

scene('loading', async ({ app, capture }) => {
  await app.holdRequests('GET /policies');
  await app.signIn('admin@example.com', '/app/policies');
  await capture('loading');
});

scene('failed', async ({ app, capture, page }) => {
  await app.failRequests('GET /policies');
  await app.signIn('admin@example.com', '/app/policies');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('failed');
});
