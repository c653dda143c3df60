import { expect, scene } from './support/scene.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';

const getFirstButton = (page, name: RegExp) => page.getByRole('button', { name }).first();

scene('queue', async ({ app, capture, page }) => {
  await app.signIn('approver@example.com', '/app/approvals');
  await expect(getFirstButton(page, /^Approve TC-/)).toBeVisible();
  await capture('waiting');

  await app.failRequests('POST /orders/*/approve', { status: 409, code: 'product_blocked', message: 'Espresso Coffee Pods: Your business blocks Breakroom: Paused until March' });
  await getFirstButton(page, /^Approve TC-/).click();
  await expect(page.getByText('Paused until March')).toBeVisible();
  await capture('refused');

  await page.getByRole('tab', { name: 'Decided' }).click();
  await expect(page.getByText(/^Rejected by/).first()).toBeVisible();
  await capture('decided');
});

scene('detail', async ({ app, capture, page }) => {
  await app.signIn('approver@example.com', '/app/approvals');
  await getFirstButton(page, /Demo Buyer/).click();
  await expect(page.getByRole('heading', { name: /^Review TC-/ })).toBeVisible();
  await capture('detail');

  await getFirstButton(page, /^Reject TC-/).click();
  await page.getByRole('button', { name: 'Reject order' }).click();
  await expect(page.getByText('Add a note to say why.')).toBeVisible();
  await capture('reject-without-note');
});

scene('long text, offline', async ({ app, capture, page }) => {
  await app.editReplies('GET /approvals', body => ({
    ...body,
    items: body.items.map(item => ({
      ...item,
      buyerName: LONG_NAME,
      totalCents: 123_456_789,
      costCentre: 'Research and Development, West',
      budget: { month: 'September', budgetCents: 100_000_000, committedCents: 153_456_789, remainingCents: -53_456_789 },
    })),
  }));
  await app.signIn('approver@example.com', '/app/approvals');
  await expect(page.getByText(LONG_NAME).first()).toBeVisible();
  await app.setOffline(true);
  await capture('long-text-offline');
});

scene('empty', async ({ app, capture, page }) => {
  await app.signIn('solo@example.com', '/app/approvals');
  await expect(page.getByText("You're all caught up")).toBeVisible();
  await capture('empty');
});

scene('loading', async ({ app, capture }) => {
  await app.holdRequests('GET /approvals');
  await app.signIn('approver@example.com', '/app/approvals');
  await capture('loading');
});

scene('failed', async ({ app, capture, page }) => {
  await app.failRequests('GET /approvals');
  await app.signIn('approver@example.com', '/app/approvals');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('failed');
});
