import type { Billing, PremiumOffer, PurchaseResult, StorePurchase } from '../../src/services/device/billing';
import type { KeyValueStorage } from '../../src/services/device/keyValueStorage';

type PurchaseOutcome = PurchaseResult['status'] | 'failed';

export interface FakeBilling extends Billing {
  finishedPurchases: StorePurchase[];
  setOffer: (offer: PremiumOffer | null) => void;
  setPurchaseOutcome: (outcome: PurchaseOutcome) => void;
  getOpenManagementCount: () => number;
}

const PURCHASE_TOKEN_KEY = 'fake-store-purchase';
const MONTHLY_OFFER: PremiumOffer = { productId: 'premium_monthly', displayPrice: '$49.99', period: 'month' };

function buildPurchase(purchaseToken: string): StorePurchase {
  return { store: 'google_play', productId: MONTHLY_OFFER.productId, purchaseToken };
}

/** A purchase token is `fake:<businessId>`, which only the dev server's purchase verifier accepts. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  const finishedPurchases: StorePurchase[] = [];
  let currentOffer: PremiumOffer | null = MONTHLY_OFFER;
  let purchaseOutcome: PurchaseOutcome = 'purchased';
  let openManagementCount = 0;

  return {
    getOffer: async () => currentOffer,
    purchasePremium: async businessId => {
      if (purchaseOutcome === 'failed') {
        throw new Error(`Purchase failed: businessId=${businessId}`);
      }
      if (purchaseOutcome !== 'purchased') {
        return { status: purchaseOutcome };
      }
      const purchase = buildPurchase(`fake:${businessId}`);
      await storage.setItem(PURCHASE_TOKEN_KEY, purchase.purchaseToken);
      return { status: 'purchased', purchase };
    },
    restorePurchases: async () => {
      const purchaseToken = await storage.getItem(PURCHASE_TOKEN_KEY);
      return purchaseToken === null ? [] : [buildPurchase(purchaseToken)];
    },
    finishPurchase: async purchase => {
      finishedPurchases.push(purchase);
    },
    openSubscriptionManagement: async () => {
      openManagementCount += 1;
    },
    finishedPurchases,
    setOffer: offer => {
      currentOffer = offer;
    },
    setPurchaseOutcome: outcome => {
      purchaseOutcome = outcome;
    },
    getOpenManagementCount: () => openManagementCount,
  };
}
