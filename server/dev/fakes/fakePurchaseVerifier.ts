import { addMonths } from 'date-fns';
import type { Clock } from '../../src/adapters/clock.js';
import type { PurchaseVerifier } from '../../src/adapters/purchases/purchaseVerifier.js';

export function createFakePurchaseVerifier(clock: Clock): PurchaseVerifier {
  return {
    verifyPurchase: async purchase => ({ subscriptionId: purchase.token, expiresAt: addMonths(clock.now(), 1) }),
  };
}
