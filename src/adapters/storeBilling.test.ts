import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  requestPurchase,
  type ProductSubscriptionAndroid,
  type Purchase,
} from 'react-native-iap';
import { createEmitter } from '../services/device/subscription';
import { createStoreBilling } from './storeBilling';

const mockPurchaseEvents = createEmitter<Purchase>();
const mockErrorEvents = createEmitter<{ code: string; message: string }>();

jest.mock('react-native-iap', () => ({
  ErrorCode: { UserCancelled: 'user-cancelled', DeferredPayment: 'deferred-payment', Pending: 'pending' },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(),
  finishTransaction: jest.fn(),
  deepLinkToSubscriptions: jest.fn(),
  purchaseUpdatedListener: (listener: () => void) => ({ remove: mockPurchaseEvents.subscribe(listener) }),
  purchaseErrorListener: (listener: () => void) => ({ remove: mockErrorEvents.subscribe(listener) }),
}));

const BUSINESS_ID = '0b9f6d0e-5a52-4c59-9d3c-0c1f4e7a8b21';
const phase = { billingCycleCount: 0, priceAmountMicros: '0', priceCurrencyCode: 'USD', recurrenceMode: 1 };
const pricingPhaseList = [
  { ...phase, billingPeriod: 'P1W', formattedPrice: 'Free' },
  { ...phase, billingPeriod: 'P1M', formattedPrice: '$49.99' },
];
const product: ProductSubscriptionAndroid = {
  id: 'premium_monthly',
  type: 'subs',
  platform: 'android',
  title: 'Premium',
  nameAndroid: 'Premium',
  description: 'Spend dashboard and budgets',
  currency: 'USD',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      id: 'trial',
      type: 'introductory',
      price: 0,
      displayPrice: 'Free',
      offerTokenAndroid: 'offer-token',
      pricingPhasesAndroid: { pricingPhaseList },
    },
  ],
};
const purchase: Purchase = {
  id: 'transaction-1',
  productId: 'premium_monthly',
  purchaseState: 'purchased',
  purchaseToken: 'signed-transaction',
  store: 'apple',
  isAutoRenewing: true,
  quantity: 1,
  transactionDate: 0,
};
const storePurchase = {
  store: 'app_store',
  productId: 'premium_monthly',
  purchaseToken: 'signed-transaction',
} as const;

function setPurchaseSheetOutcome(emitOutcome: () => void) {
  jest.mocked(requestPurchase).mockImplementation(async () => {
    emitOutcome();
    return null;
  });
}

beforeEach(() => {
  jest.mocked(fetchProducts).mockResolvedValue([product]);
  setPurchaseSheetOutcome(() => mockPurchaseEvents.emit(purchase));
});

test('offers the recurring price rather than the trial price', async () => {
  expect(await createStoreBilling().getOffer()).toMatchObject({ displayPrice: '$49.99', period: 'month' });
});

test('has no offer when the store does not sell the subscription', async () => {
  jest.mocked(fetchProducts).mockResolvedValue([]);

  expect(await createStoreBilling().getOffer()).toBeNull();
});

test('passes the business id as the account token of both stores', async () => {
  await createStoreBilling().purchasePremium(BUSINESS_ID);

  expect(jest.mocked(requestPurchase).mock.lastCall?.[0].request).toMatchObject({
    apple: { appAccountToken: BUSINESS_ID },
    google: { obfuscatedAccountId: BUSINESS_ID },
  });
});

test('returns the purchase that the store reports', async () => {
  expect(await createStoreBilling().purchasePremium(BUSINESS_ID)).toEqual({
    status: 'purchased',
    purchase: storePurchase,
  });
});

test('reports an unpaid purchase as pending', async () => {
  setPurchaseSheetOutcome(() => mockPurchaseEvents.emit({ ...purchase, purchaseState: 'pending' }));

  expect(await createStoreBilling().purchasePremium(BUSINESS_ID)).toEqual({ status: 'pending' });
});

test('reports a dismissed purchase sheet as cancelled', async () => {
  setPurchaseSheetOutcome(() => mockErrorEvents.emit({ code: 'user-cancelled', message: 'Cancelled' }));

  expect(await createStoreBilling().purchasePremium(BUSINESS_ID)).toEqual({ status: 'cancelled' });
});

test('rejects when the store fails', async () => {
  setPurchaseSheetOutcome(() => mockErrorEvents.emit({ code: 'network-error', message: 'Offline' }));

  await expect(createStoreBilling().purchasePremium(BUSINESS_ID)).rejects.toThrow('code=network-error');
});

test('restores only paid premium purchases', async () => {
  jest.mocked(getAvailablePurchases).mockResolvedValue([purchase, { ...purchase, purchaseState: 'pending' }]);

  expect(await createStoreBilling().restorePurchases()).toEqual([storePurchase]);
});

test("finishes a purchase with the library's transaction", async () => {
  const billing = createStoreBilling();
  await billing.purchasePremium(BUSINESS_ID);

  await billing.finishPurchase(storePurchase);

  expect(finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
});

test("opens the store's page for the subscription", async () => {
  await createStoreBilling().openSubscriptionManagement();

  expect(deepLinkToSubscriptions).toHaveBeenCalledWith(expect.objectContaining({ skuAndroid: 'premium_monthly' }));
});
