import { Router } from 'express';
import { expect, test } from 'vitest';
import { startGoogleApiMock } from '../../../test/mocks/googleApi.js';
import { createPurchaseVerifier } from './createPurchaseVerifier.js';
import { PurchaseRefusedError } from './purchaseVerifier.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/com.tallycrate.app/purchases';
const LINE_ITEM = { productId: 'premium_monthly', expiryTime: '2027-02-10T00:00:00.123456Z' };
const PURCHASE = {
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  externalAccountIdentifiers: { obfuscatedExternalAccountId: 'business-1' },
  lineItems: [{ ...LINE_ITEM, autoRenewingPlan: { autoRenewEnabled: true } }],
};

async function createVerifier(router: Router) {
  const mock = await startGoogleApiMock('https://www.googleapis.com/auth/androidpublisher', router);
  return createPurchaseVerifier({
    GOOGLE_PLAY_SERVICE_ACCOUNT: mock.serviceAccountJson,
    GOOGLE_PLAY_API_URL: mock.url,
  });
}

async function verifyToken(overrides = {}, status = 200) {
  const router = Router().get(`${PURCHASES_PATH}/subscriptionsv2/tokens/token-1`, (_request, response) =>
    response.status(status).json({ ...PURCHASE, ...overrides }),
  );
  return (await createVerifier(router)).verifyPurchase({ store: 'google_play', purchaseToken: 'token-1' });
}

test('returns an active subscription with its account token', async () => {
  expect(await verifyToken()).toEqual({
    store: 'google_play',
    subscriptionId: 'token-1',
    isTest: false,
    accountToken: 'business-1',
    state: 'active',
    expiresAt: new Date('2027-02-10T00:00:00.123Z'),
    isAutoRenewing: true,
    needsAcknowledgement: true,
  });
});

test('keeps a cancelled subscription active, without renewal', async () => {
  const lineItems = [{ ...LINE_ITEM, autoRenewingPlan: {} }];

  const subscription = await verifyToken({ subscriptionState: 'SUBSCRIPTION_STATE_CANCELED', lineItems });

  expect(subscription).toMatchObject({ state: 'active', isAutoRenewing: false });
});

test.each([
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'grace_period'],
  ['SUBSCRIPTION_STATE_ON_HOLD', 'expired'],
  ['SUBSCRIPTION_STATE_PAUSED', 'expired'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'expired'],
])('reports %s as %s', async (subscriptionState, state) => {
  expect((await verifyToken({ subscriptionState })).state).toBe(state);
});

test.each([
  ['a purchase that awaits payment', { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }, 'purchase_pending'],
  ['another product', { lineItems: [{ ...LINE_ITEM, productId: 'stickers' }] }, 'invalid_purchase'],
  ["a licence tester's purchase", { testPurchase: {} }, 'invalid_purchase'],
])('refuses %s', async (_description, overrides, reason) => {
  await expect(verifyToken(overrides)).rejects.toMatchObject({ reason });
});

test('refuses a token that Google Play no longer knows', async () => {
  await expect(verifyToken({}, 410)).rejects.toMatchObject({ reason: 'invalid_purchase' });
});

test('does not report an outage as a refused purchase', async () => {
  await expect(verifyToken({}, 503)).rejects.not.toBeInstanceOf(PurchaseRefusedError);
});

test('acknowledges a purchase by its product and token', async () => {
  const paths: string[] = [];
  const router = Router().post('/*path', (request, response) => {
    paths.push(request.path);
    response.sendStatus(204);
  });
  const verifier = await createVerifier(router);

  await verifier.acknowledgeSubscription({ store: 'google_play', subscriptionId: 'token-1', isTest: false });

  expect(paths).toEqual([`${PURCHASES_PATH}/subscriptions/premium_monthly/tokens/token-1:acknowledge`]);
});
