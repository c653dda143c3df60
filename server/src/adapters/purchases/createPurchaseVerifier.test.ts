import { expect, test } from 'vitest';
import { createPurchaseVerifier } from './createPurchaseVerifier.js';
import { STORES } from './purchaseVerifier.js';

test.each(STORES)('refuses a purchase from %s without its settings', async store => {
  const verification = createPurchaseVerifier({}).verifyPurchase({ store, purchaseToken: 'token' });

  await expect(verification).rejects.toMatchObject({ reason: 'store_not_configured' });
});

test('names the missing variables of a partial App Store set-up', () => {
  expect(() => createPurchaseVerifier({ APP_STORE_KEY_ID: 'KEY1234567' })).toThrow('APP_STORE_ISSUER_ID: is not set');
});
