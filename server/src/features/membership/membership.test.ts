import { expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { PurchaseRefusedError } from '../../adapters/purchases/purchaseVerifier.js';
import type { Role } from '../accounts/accounts.tables.js';
import { checkDueSubscriptions } from './membership.jobs.js';

const server = setUpTestServer({ TERMS_URL: 'https://example.com/terms' });
const { purchaseVerifier } = server.context;

async function createCustomer(roles: Role[] = ['admin']) {
  const business = await createBusiness(server.database);
  const client = await server.signIn(await createMember(server.database, business, { roles }));
  const token = `fake:${business.id}`;
  return {
    token,
    submitPurchase: (purchaseToken = token) =>
      client.post('/membership/purchases').send({ store: 'google_play', purchaseToken }),
    getMembership: async () => (await client.get('/membership')).body,
    getPlan: async () => (await client.get('/me')).body.business.plan,
  };
}

async function runChecks() {
  await checkDueSubscriptions.run(server.context, {});
  await server.runJobs();
}

test('grants premium for a verified purchase', async () => {
  const customer = await createCustomer();

  const { body } = await customer.submitPurchase();

  expect(body).toMatchObject({ plan: 'premium', subscription: { state: 'active', isAutoRenewing: true } });
});

test('returns the legal links that are configured', async () => {
  const customer = await createCustomer();

  expect(await customer.getMembership()).toMatchObject({ termsUrl: 'https://example.com/terms', privacyUrl: null });
});

test('gives a buyer the legal links too', async () => {
  const buyer = await createMember(server.database, await createBusiness(server.database), { roles: ['buyer'] });
  const client = await server.signIn(buyer);

  expect((await client.get('/me')).body).toMatchObject({ termsUrl: 'https://example.com/terms', privacyUrl: null });
});

test('acknowledges a granted purchase with its store', async () => {
  const customer = await createCustomer();

  await customer.submitPurchase();

  expect(purchaseVerifier.acknowledgedTokens).toContain(customer.token);
});

test('lets only an admin submit a purchase', async () => {
  const customer = await createCustomer(['buyer', 'approver']);

  expect((await customer.submitPurchase()).status).toBe(403);
});

test.each([
  ['invalid_purchase', new PurchaseRefusedError('invalid_purchase', 'status=404')],
  ['store_not_configured', new PurchaseRefusedError('store_not_configured', 'store=google_play')],
  ['store_unavailable', new Error('Google Play request failed: status=503')],
  ['subscription_ended', { state: 'refunded' as const }],
])('answers %s and grants nothing', async (code, answer) => {
  const customer = await createCustomer();
  purchaseVerifier.setAnswer(customer.token, answer);

  const { body } = await customer.submitPurchase();

  expect([body.code, await customer.getPlan()]).toEqual([code, 'standard']);
});

test('refuses a purchase that was made for another business', async () => {
  const [purchaser, other] = [await createCustomer(), await createCustomer()];

  const { body } = await other.submitPurchase(purchaser.token);

  expect([body.code, await other.getPlan()]).toEqual(['purchase_in_use', 'standard']);
});

test('binds a purchase without an account token to one of two businesses that present it at once', async () => {
  const [first, second] = [await createCustomer(), await createCustomer()];
  purchaseVerifier.setAnswer(first.token, { accountToken: null });

  await Promise.all([first.submitPurchase(first.token), second.submitPurchase(first.token)]);

  expect([await first.getPlan(), await second.getPlan()].sort()).toEqual(['premium', 'standard']);
});

test('restores a purchase that the business already holds', async () => {
  const customer = await createCustomer();
  await customer.submitPurchase();

  expect((await customer.submitPurchase()).body.plan).toBe('premium');
});

test('extends premium when the store reports a renewal', async () => {
  const customer = await createCustomer();
  await customer.submitPurchase();
  server.clock.advanceTime({ months: 1 });

  await runChecks();
  server.clock.advanceTime({ days: 20 });

  expect(await customer.getPlan()).toBe('premium');
});

test('ends premium exactly at the expiry of a cancelled subscription', async () => {
  const customer = await createCustomer();
  purchaseVerifier.setAnswer(customer.token, { isAutoRenewing: false });
  const { body } = await customer.submitPurchase();

  server.clock.setTime(body.subscription.expiresAt);

  expect(await customer.getPlan()).toBe('standard');
});

test('ends premium within six hours of a refund', async () => {
  const customer = await createCustomer();
  await customer.submitPurchase();
  purchaseVerifier.setAnswer(customer.token, { state: 'refunded' });
  server.clock.advanceTime({ hours: 6 });

  await runChecks();

  expect(await customer.getPlan()).toBe('standard');
});

test('keeps premium while the store is unreachable', async () => {
  const customer = await createCustomer();
  await customer.submitPurchase();
  purchaseVerifier.setAnswer(customer.token, new Error('Google Play request failed: status=503'));
  server.clock.advanceTime({ hours: 6 });

  await runChecks();

  expect(await customer.getPlan()).toBe('premium');
});

test('grants premium again when the store recovers a failed payment', async () => {
  const customer = await createCustomer();
  purchaseVerifier.setAnswer(customer.token, { state: 'expired', expiresAt: server.clock.now() });
  await customer.submitPurchase();
  purchaseVerifier.setAnswer(customer.token, { state: 'active' });
  server.clock.advanceTime({ days: 10 });

  await runChecks();

  expect(await customer.getPlan()).toBe('premium');
});
