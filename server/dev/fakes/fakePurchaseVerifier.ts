import { addMonths } from 'date-fns';
import type { Clock } from '../../src/adapters/clock.js';
import {
  PurchaseRefusedError,
  type PurchaseVerifier,
  type Store,
  type StoreSubscription,
} from '../../src/adapters/purchases/purchaseVerifier.js';

const TOKEN_PREFIX = 'fake:';

interface FakePurchaseVerifier extends PurchaseVerifier {
  acknowledgedTokens: Set<string>;
  /** Sets what the store answers for a token from now on: changed fields, or an error. */
  setAnswer(purchaseToken: string, answer: Partial<StoreSubscription> | Error): void;
}

/** Accepts the token `fake:<businessId>` as a subscription that is paid for the next month. */
export function createFakePurchaseVerifier(clock: Clock): FakePurchaseVerifier {
  const answersByToken = new Map<string, Partial<StoreSubscription> | Error>();
  const acknowledgedTokens = new Set<string>();

  async function getSubscription(store: Store, token: string): Promise<StoreSubscription> {
    const answer = answersByToken.get(token);
    if (answer instanceof Error) throw answer;
    if (!token.startsWith(TOKEN_PREFIX)) throw new PurchaseRefusedError('invalid_purchase', `purchaseToken=${token}`);
    return {
      store,
      subscriptionId: token,
      isTest: true,
      accountToken: token.slice(TOKEN_PREFIX.length),
      state: 'active',
      expiresAt: addMonths(clock.now(), 1),
      isAutoRenewing: true,
      needsAcknowledgement: !acknowledgedTokens.has(token),
      ...answer,
    };
  }

  return {
    acknowledgedTokens,
    async acknowledgeSubscription(reference) {
      acknowledgedTokens.add(reference.subscriptionId);
    },
    setAnswer(purchaseToken, answer) {
      answersByToken.set(purchaseToken, answer);
    },
    verifyPurchase: purchase => getSubscription(purchase.store, purchase.purchaseToken),
    fetchSubscription: reference => getSubscription(reference.store, reference.subscriptionId),
  };
}
