import { Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type EventSubscription,
  type ProductSubscription,
  type Purchase,
} from 'react-native-iap';
import type { Billing, PremiumOffer, PurchaseResult, StorePurchase } from '../services/device/billing';

const PRODUCT_ID = 'premium_monthly';
const ANDROID_PACKAGE_NAME = 'com.tallycrate.app';

const RESULTS_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseResult>> = {
  [ErrorCode.UserCancelled]: { status: 'cancelled' },
  [ErrorCode.DeferredPayment]: { status: 'pending' },
  [ErrorCode.Pending]: { status: 'pending' },
};

async function fetchSubscription(): Promise<ProductSubscription | undefined> {
  await initConnection();
  const [product] = (await fetchProducts({ skus: [PRODUCT_ID], type: 'subs' })) ?? [];
  return product?.type === 'subs' ? product : undefined;
}

function convertToOffer(product: ProductSubscription): PremiumOffer {
  if (product.platform === 'ios') {
    const period = product.subscriptionPeriodUnitIOS === 'year' ? 'year' : 'month';
    return { productId: product.id, displayPrice: product.displayPrice, period };
  }
  // Trial and introductory phases come first; the last phase is the recurring price.
  const phase = product.subscriptionOffers[0]?.pricingPhasesAndroid?.pricingPhaseList.at(-1);
  return {
    productId: product.id,
    displayPrice: phase?.formattedPrice ?? product.displayPrice,
    period: phase?.billingPeriod === 'P1Y' ? 'year' : 'month',
  };
}

function convertToStorePurchase({ productId, purchaseState, purchaseToken }: Purchase): StorePurchase | null {
  if (productId !== PRODUCT_ID || purchaseState !== 'purchased' || !purchaseToken) {
    return null;
  }
  return { store: Platform.OS === 'ios' ? 'app_store' : 'google_play', productId, purchaseToken };
}

async function openPurchaseSheet(businessId: string): Promise<void> {
  const offerToken = (await fetchSubscription())?.subscriptionOffers?.[0]?.offerTokenAndroid;
  await requestPurchase({
    type: 'subs',
    request: {
      apple: { sku: PRODUCT_ID, appAccountToken: businessId },
      google: {
        skus: [PRODUCT_ID],
        obfuscatedAccountId: businessId,
        subscriptionOffers: offerToken ? [{ sku: PRODUCT_ID, offerToken }] : undefined,
      },
    },
  });
}

export function createStoreBilling(): Billing {
  // finishTransaction requires the library's own purchase object.
  const purchasesByToken = new Map<string, Purchase>();

  function recordPurchase(purchase: Purchase): StorePurchase | null {
    const storePurchase = convertToStorePurchase(purchase);
    if (storePurchase) {
      purchasesByToken.set(storePurchase.purchaseToken, purchase);
    }
    return storePurchase;
  }

  // The outcome of requestPurchase arrives as an event.
  function purchasePremium(businessId: string): Promise<PurchaseResult> {
    const subscriptions: EventSubscription[] = [];
    return new Promise<PurchaseResult>((resolve, reject) => {
      function handlePurchase(libraryPurchase: Purchase): void {
        const purchase = recordPurchase(libraryPurchase);
        resolve(purchase ? { status: 'purchased', purchase } : { status: 'pending' });
      }

      function handleError(error: { code?: ErrorCode; message: string }): void {
        const result = error.code && RESULTS_BY_ERROR_CODE[error.code];
        if (result) {
          resolve(result);
        } else {
          reject(new Error(`Purchase failed: code=${error.code} message=${error.message}`));
        }
      }

      subscriptions.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(handleError));
      openPurchaseSheet(businessId).catch(handleError);
    }).finally(() => subscriptions.forEach(subscription => subscription.remove()));
  }

  return {
    getOffer: async () => {
      const product = await fetchSubscription();
      return product ? convertToOffer(product) : null;
    },
    purchasePremium,
    restorePurchases: async () => {
      await initConnection();
      await restorePurchases();
      return (await getAvailablePurchases()).flatMap(purchase => recordPurchase(purchase) ?? []);
    },
    finishPurchase: async ({ productId, purchaseToken }) => {
      const purchase = purchasesByToken.get(purchaseToken);
      if (!purchase) {
        throw new Error(`finishPurchase received an unknown purchase: productId=${productId}`);
      }
      await finishTransaction({ purchase, isConsumable: false });
    },
    openSubscriptionManagement: async () => {
      await initConnection();
      await deepLinkToSubscriptions({ skuAndroid: PRODUCT_ID, packageNameAndroid: ANDROID_PACKAGE_NAME });
    },
  };
}
