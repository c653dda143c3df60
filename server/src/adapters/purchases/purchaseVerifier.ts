export const STORES = ['app_store', 'google_play'] as const;
export const SUBSCRIPTION_STATES = ['active', 'grace_period', 'expired', 'refunded'] as const;
export const PREMIUM_PRODUCT_ID = 'premium_monthly';
export const STORE_TIMEOUT_MS = 10_000;

export type Store = (typeof STORES)[number];

export interface StorePurchase {
  store: Store;
  /** The App Store's signed transaction, or Google Play's purchase token. */
  purchaseToken: string;
}

export interface SubscriptionReference {
  store: Store;
  /** The App Store's original transaction id, or Google Play's purchase token. It outlasts renewals. */
  subscriptionId: string;
  isTest: boolean;
}

export interface StoreSubscription extends SubscriptionReference {
  /** The business id that the app attached to the purchase. A purchase made outside the app has none. */
  accountToken: string | null;
  state: (typeof SUBSCRIPTION_STATES)[number];
  /** The end of the paid period or of the grace period. */
  expiresAt: Date;
  isAutoRenewing: boolean;
  /** Google Play refunds a purchase that is not acknowledged within three days. */
  needsAcknowledgement: boolean;
}

/** A definite refusal. Any other error means that the store gave no answer, and a retry can succeed. */
export class PurchaseRefusedError extends Error {
  constructor(
    readonly reason: 'store_not_configured' | 'invalid_purchase' | 'purchase_pending',
    detail: string,
  ) {
    super(`Purchase refused: reason=${reason} ${detail}`);
  }
}

/** A subscription is what the store says now, not what it said at the time of purchase. */
export interface PurchaseVerifier {
  verifyPurchase(purchase: StorePurchase): Promise<StoreSubscription>;
  fetchSubscription(reference: SubscriptionReference): Promise<StoreSubscription>;
  acknowledgeSubscription(reference: SubscriptionReference): Promise<void>;
}
