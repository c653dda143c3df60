import type { Database } from '../../server/src/database/database.js';
import { createBusiness, createMember } from '../../server/test/factories/accounts.js';
import { createExemption } from '../../server/test/factories/documents.js';
import { chooseDocument, fillExemptionForm } from '../browser/support/financeSteps.js';
import { scene } from './support/scene.js';

const FAILED_SYNC = {
  connection: { url: 'https://books.example.com/hooks/tallycrate', signingSecret: 'whsec_', startDate: '2027-01-01' },
  syncedCount: 1284,
  pendingCount: 0,
  failedCount: 2,
  lastSyncedAt: null,
  problems: ['order.placed', 'credit_note.issued'].map(eventType => ({
    id: eventType,
    orderNumber: 'TC-1042',
    eventType,
    attemptCount: 25,
    lastError: 'The partner answered with error 503.',
  })),
};

const REQUESTS_BY_SCREEN = {
  payments: 'GET /payment-methods',
  exemptions: 'GET /exemptions',
  credentials: 'GET /credentials',
  accounting: 'GET /accounting',
  membership: 'GET /membership',
};

async function createNewAdmin(database: Database) {
  const business = await createBusiness(database, { creditLimitCents: 0 });
  return { business, admin: await createMember(database, business, { roles: ['admin', 'buyer'] }) };
}

scene('settings', async ({ page, app, capture }) => {
  await app.editReplies('GET /accounting', () => FAILED_SYNC);
  await app.signIn('admin@example.com', '/app/settings');
  await page.getByRole('button', { name: 'Delivery preference' }).waitFor();
  await capture('admin');

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await capture('admin-finance');

  await page.getByRole('button', { name: /Accounting/ }).click();
  await page.getByRole('button', { name: 'Retry now' }).waitFor();
  await capture('accounting-sync-failed');

  await app.signIn('buyer@example.com', '/app/settings');
  await page.getByRole('button', { name: 'Delivery preference' }).click();
  await page.getByRole('radio', { name: 'Fastest' }).waitFor();
  await capture('delivery-preference');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('Sign out?').waitFor();
  await capture('sign-out');
});

scene('payments', async ({ page, app, database, capture }) => {
  await app.signIn('admin@example.com', '/app/settings/payments');
  await page.getByText('Credit limit').waitFor();
  await capture('payments');

  await app.signIn((await createNewAdmin(database)).admin, '/app/settings/payments');
  await page.getByText('No activity yet').waitFor();
  await capture('payments-under-review');
});

scene('tax exemptions', async ({ page, app, database, capture }) => {
  const { business, admin } = await createNewAdmin(database);
  await app.signIn(admin, '/app/settings/exemptions');
  await page.getByText('No tax exemptions').waitFor();
  await capture('exemptions-empty');

  await createExemption(database, business, { regionCode: 'US-WA', expiresAt: '2025-12-31' });
  await createExemption(database, business, { regionCode: 'US-TX', status: 'rejected', rejectionReason: "It isn't signed." });
  await createExemption(database, business, { regionCode: 'US-DC' });
  await page.getByRole('button', { name: 'Add a certificate' }).click();
  await page.getByRole('button', { name: 'Send for review' }).click();
  await page.getByText('Add the document.').waitFor();
  await capture('exemption-form-invalid');

  await fillExemptionForm(page);
  await page.getByRole('button', { name: 'Send for review' }).click();
  await page.getByText('In review').waitFor();
  await capture('exemptions');

  await page.getByRole('button', { name: 'Withdraw California' }).click();
  await page.getByText('Withdraw California?').waitFor();
  await capture('exemption-withdraw');
});

scene('credentials', async ({ page, app, database, capture }) => {
  await app.signIn('admin@example.com', '/app/settings/credentials');
  await page.getByRole('tab', { name: 'Whole team' }).click();
  await page.getByText('Lab registration', { exact: true }).waitFor();
  await capture('credentials-team');

  await app.signIn((await createNewAdmin(database)).admin, '/app/settings/credentials');
  await page.getByText('No credentials').waitFor();
  await capture('credentials-empty');

  await app.setPermission('camera', 'denied');
  await page.getByRole('button', { name: 'Add a credential' }).click();
  await page.getByRole('button', { name: /^Credential, / }).click();
  await page.getByRole('radio', { name: 'Medical license' }).click();
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByText('Camera access is off').waitFor();
  await capture('credential-form-camera-denied');

  await chooseDocument(page, 'State medical board license, renewed and signed.pdf', Buffer.from('plain text'));
  await page.getByRole('button', { name: 'Send for review' }).click();
  await page.getByText('Choose a PDF, JPEG or PNG file.').waitFor();
  await capture('credential-form-refused');

  await app.holdRequests('POST /credentials');
  await page.getByRole('button', { name: 'Send for review' }).click();
  await page.getByRole('progressbar', { name: 'Uploading' }).waitFor();
  await capture('credential-form-uploading');
});

scene('accounting', async ({ page, app, database, capture }) => {
  await app.signIn((await createNewAdmin(database)).admin, '/app/settings/accounting');
  await page.getByRole('button', { name: 'Connect a partner' }).waitFor();
  await capture('accounting-empty');

  await page.getByRole('button', { name: 'Connect a partner' }).click();
  await page.getByLabel('Webhook address').fill('https://books.example.test/hooks/tallycrate');
  await capture('accounting-form');

  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await page.getByRole('button', { name: 'Show the signing secret' }).click();
  await page.getByRole('button', { name: 'Send a test' }).click();
  await page.getByText('accepted the test').waitFor();
  await capture('accounting-connected');

  await page.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByText('Disconnect accounting?').waitFor();
  await capture('accounting-disconnect');
});

for (const [name, request] of Object.entries(REQUESTS_BY_SCREEN)) {
  scene(`${name} without data`, async ({ page, app, capture }) => {
    await app.holdRequests(request);
    await app.signIn('admin@example.com', `/app/settings/${name}`);
    await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
    await capture(`${name}-loading`);

    await app.failRequests(request);
    await page.goto(`/app/settings/${name}`);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture(`${name}-failed`);

    await app.setOffline(true);
    await page.getByText("That didn't load").waitFor({ state: 'hidden' });
    await capture(`${name}-offline`);
  });
}
