export interface StorePurchase {
  store: 'app_store' | 'google_play';
  token: string;
}

export interface PurchaseVerifier {
  verifyPurchase(purchase: StorePurchase): Promise<{ subscriptionId: string; expiresAt: Date }>;
}
