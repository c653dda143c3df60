export interface PremiumOffer {
  productId: string;
  /** Formatted by the store in the account's currency, such as `$49.99`. */
  displayPrice: string;
  period: 'month' | 'year';
}

export interface StorePurchase {
  store: 'app_store' | 'google_play';
  productId: string;
  /** The App Store's signed transaction (JWS) or Google Play's purchase token. */
  purchaseToken: string;
}

/** `pending` means that the store awaits a payment or a parent's approval. */
export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' } | { status: 'cancelled' };

export interface Billing {
  /** Resolves to null if the store does not sell the subscription to this account. */
  getOffer: () => Promise<PremiumOffer | null>;
  /** `businessId`, a UUID, becomes the purchase's account token, which binds the purchase to that business. */
  purchasePremium: (businessId: string) => Promise<PurchaseResult>;
  restorePurchases: () => Promise<StorePurchase[]>;
  /** Call it after the server has verified `purchase`. Google Play refunds a purchase that is unfinished after 3 days. */
  finishPurchase: (purchase: StorePurchase) => Promise<void>;
  openSubscriptionManagement: () => Promise<void>;
}
