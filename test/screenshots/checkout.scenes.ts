import type { Page } from '@playwright/test';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createAddress } from '../../server/test/factories/addresses.js';
import type { Quote } from '../../src/types/checkout';
import { openCheckout } from '../browser/support/cartSteps.js';
import { createStudio, fillCart } from './support/checkoutData.js';
import { expect, scene } from './support/scene.js';

async function chooseCostCentre(page: Page, name: string) {
  await page.getByRole('button', { name: /^Cost centre/ }).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('button', { name: /^(Place order|Submit for approval)/ })).toBeEnabled();
}

scene('checkout for approval', async ({ page, app, database, capture }) => {
  const buyer = await createStudio(database);
  await fillCart(database, buyer, { 'PAP-101': 50, 'SAF-101': 12, 'OFF-104': 10 });
  await app.signIn(buyer, '/app/cart');
  await openCheckout(page);
  await capture('start');

  await page.getByRole('button', { name: 'Change address' }).click();
  await page.getByRole('button', { name: 'Use my location' }).waitFor();
  await capture('address-sheet');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('radio', { name: /Nearest to you/ }).click();

  await page.getByRole('button', { name: /^Purchase order number/ }).click();
  await page.getByRole('textbox', { name: 'Purchase order number' }).fill('PO-2027-014');
  await capture('purchase-order-sheet');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^Payment/ }).click();
  await page.getByRole('radio', { name: /^Prepaid/ }).waitFor();
  await capture('payment-sheet');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Cost centre/ }).click();
  await page.getByRole('radio', { name: 'Marketing' }).waitFor();
  await capture('cost-centre-sheet');
  await page.getByRole('button', { name: 'Close' }).click();

  await chooseCostCentre(page, 'Marketing');
  await capture('over-budget');
  await chooseCostCentre(page, 'Operations');
  await capture('ready');

  await page.getByRole('button', { name: /^Submit for approval/ }).click();
  await page.getByRole('heading', { name: 'Sent for approval' }).waitFor();
  await capture('confirmation-pending');
});

scene('checkout with failures', async ({ page, app, database, capture }) => {
  const buyer = await createStudio(database);
  await fillCart(database, buyer, { 'PAP-101': 10, 'BRK-101': 2 });
  await app.signIn(buyer, '/app/cart');
  await openCheckout(page);
  await chooseCostCentre(page, 'Operations');
  const submitButton = page.getByRole('button', { name: /^Place order/ });

  await app.setOffline(true);
  await capture('offline');
  await app.setOffline(false);

  const message = 'Your total is now $152.10. Check it and try again.';
  await app.failRequests('POST /orders', { status: 409, code: 'total_changed', message });
  await submitButton.click();
  await page.getByText(message).waitFor();
  await capture('refused');

  await app.interceptRequests('POST /orders', route => route.abort());
  await submitButton.click();
  await page.getByRole('dialog').waitFor();
  await capture('lost-reply');

  await app.restoreRequests();
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('heading', { name: 'Order placed' }).waitFor();
  await capture('confirmation-placed');
});

scene('checkout while loading', async ({ page, app, database, capture }) => {
  const buyer = await createStudio(database);
  await fillCart(database, buyer, { 'PAP-101': 10 });
  await app.holdRequests('GET /payment-methods');
  await app.signIn(buyer, '/app/cart');
  await page.getByRole('button', { name: /^Go to checkout/ }).click();
  await capture('loading');

  await app.restoreRequests();
  await app.failRequests('POST /checkout/quote');
  await page.goto('/app/cart');
  await page.getByRole('button', { name: /^Go to checkout/ }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('failed');
});

scene('checkout with large amounts', async ({ page, app, database, capture }) => {
  const buyer = await createStudio(database);
  await fillCart(database, buyer, { 'PAP-101': 90 });
  await app.editReplies<Quote>('POST /checkout/quote', quote => ({
    ...quote,
    subtotalCents: 123_456_789,
    totalCents: 123_456_789,
    approverNames: ['Maximiliana Featherstonehaugh-Cholmondeley', 'Ana Ortiz', 'Ben Ito'],
  }));
  await app.signIn(buyer, '/app/cart');
  await app.setPermission('location', 'granted');
  await page.evaluate(() => window.fakeDevice.location.setCoordinates({ lat: 30.26, lng: -97.72 }));
  await openCheckout(page);
  await chooseCostCentre(page, 'Operations');
  await capture('large-amounts');
});

scene('checkout of a new business', async ({ page, app, database, capture }) => {
  const business = await createBusiness(database, { creditLimitCents: 0 });
  const owner = await createMember(database, business, { roles: ['buyer', 'approver', 'admin'], approvalLimitCents: 0 });
  await fillCart(database, owner, { 'PAP-101': 10 });
  await app.signIn(owner, '/app/cart');
  await page.getByRole('button', { name: /^Go to checkout/ }).click();
  await page.getByText('No delivery address yet').waitFor();
  await capture('no-address');

  await createAddress(database, business);
  await app.signIn(owner, '/app/cart');
  await openCheckout(page);
  await capture('no-credit-no-approver');
});
