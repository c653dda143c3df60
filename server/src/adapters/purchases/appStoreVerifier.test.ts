import { expect, test } from 'vitest';
import { signWithChain, startAppStoreMock, TRANSACTION } from '../../../test/mocks/appStore.js';
import { PurchaseRefusedError } from './purchaseVerifier.js';
import { createPurchaseVerifier } from './createPurchaseVerifier.js';

type AppStoreMock = Awaited<ReturnType<typeof startAppStoreMock>>;

async function verifyTransaction(mock: AppStoreMock, transaction = {}, environment = {}) {
  const purchaseToken = await signWithChain(mock.chain, { ...TRANSACTION, ...transaction });
  const verifier = createPurchaseVerifier({ ...mock.environment, ...environment });
  return verifier.verifyPurchase({ store: 'app_store', purchaseToken });
}

test('returns an active subscription with its account token in lower case', async () => {
  expect(await verifyTransaction(await startAppStoreMock())).toEqual({
    store: 'app_store',
    subscriptionId: TRANSACTION.originalTransactionId,
    isTest: false,
    accountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
    state: 'active',
    expiresAt: new Date(TRANSACTION.expiresDate),
    isAutoRenewing: true,
    needsAcknowledgement: false,
  });
});

test("takes the expiry from the store's latest renewal, not from the presented transaction", async () => {
  const renewedUntil = new Date('2027-05-10T00:00Z');
  const mock = await startAppStoreMock({ transaction: { expiresDate: renewedUntil.getTime() } });

  expect((await verifyTransaction(mock)).expiresAt).toEqual(renewedUntil);
});

test.each([
  [2, 'expired'],
  [3, 'expired'],
  [5, 'refunded'],
])('reports status %i as %s', async (status, state) => {
  expect((await verifyTransaction(await startAppStoreMock({ status }))).state).toBe(state);
});

test('extends the expiry to the end of a grace period', async () => {
  const gracePeriodEnd = new Date('2027-02-26T00:00Z');
  const mock = await startAppStoreMock({
    status: 4,
    renewalInfo: { gracePeriodExpiresDate: gracePeriodEnd.getTime() },
  });

  expect(await verifyTransaction(mock)).toMatchObject({ state: 'grace_period', expiresAt: gracePeriodEnd });
});

test.each([{ bundleId: 'com.example.other' }, { productId: 'stickers' }])(
  'refuses a transaction with %o',
  async transaction => {
    const verification = verifyTransaction(await startAppStoreMock(), transaction);

    await expect(verification).rejects.toMatchObject({ reason: 'invalid_purchase' });
  },
);

test('refuses a sandbox purchase by default', async () => {
  const transaction = { environment: 'Sandbox' };

  const verification = verifyTransaction(await startAppStoreMock({ transaction }), transaction);

  await expect(verification).rejects.toMatchObject({ reason: 'invalid_purchase' });
});

test('accepts a sandbox purchase with ALLOW_TEST_PURCHASES', async () => {
  const transaction = { environment: 'Sandbox' };
  const mock = await startAppStoreMock({ transaction });

  expect((await verifyTransaction(mock, transaction, { ALLOW_TEST_PURCHASES: 'true' })).isTest).toBe(true);
});

test('does not report a rejected API key as a refused purchase', async () => {
  const verification = verifyTransaction(await startAppStoreMock(), {}, { APP_STORE_KEY_ID: 'REVOKED' });

  await expect(verification).rejects.not.toBeInstanceOf(PurchaseRefusedError);
});
