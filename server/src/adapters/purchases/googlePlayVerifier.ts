import { z } from 'zod';
import { APP_ID } from '../../utils/appId.js';
import { createAccessTokenSource, type ServiceAccount } from '../google/serviceAccount.js';
import {
  PREMIUM_PRODUCT_ID,
  PurchaseRefusedError,
  STORE_TIMEOUT_MS,
  type PurchaseVerifier,
  type StoreSubscription,
} from './purchaseVerifier.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A malformed token, an unknown one, and one that expired over 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

// A cancelled subscription is paid until it expires. On hold, paused and revoked ones give no access.
const STATES: Partial<Record<string, StoreSubscription['state']>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace_period',
};

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  testPurchase: z.object({}).nullish(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).nullish(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().nullish(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).nullish(),
    }),
  ),
});

function toSubscription(
  purchaseToken: string,
  purchase: z.output<typeof subscriptionPurchaseSchema>,
): StoreSubscription {
  const stateDetail = `subscriptionState=${purchase.subscriptionState}`;
  if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    throw new PurchaseRefusedError('purchase_pending', stateDetail);
  }
  const lineItem = purchase.lineItems.find(item => item.productId === PREMIUM_PRODUCT_ID);
  if (!lineItem?.expiryTime) {
    throw new PurchaseRefusedError('invalid_purchase', `${stateDetail} has no paid line item of ${PREMIUM_PRODUCT_ID}`);
  }
  return {
    store: 'google_play',
    subscriptionId: purchaseToken,
    isTest: Boolean(purchase.testPurchase),
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    state: STATES[purchase.subscriptionState] ?? 'expired',
    expiresAt: new Date(lineItem.expiryTime),
    isAutoRenewing: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    needsAcknowledgement: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

export function createGooglePlayVerifier(serviceAccount: ServiceAccount, baseUrl: string): PurchaseVerifier {
  const tokenSource = createAccessTokenSource(serviceAccount, SCOPE);
  const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${APP_ID}/purchases`;

  async function sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    const response = await fetch(`${purchasesUrl}/${path}`, {
      method,
      headers: { authorization: `Bearer ${await tokenSource.getAccessToken()}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    if (response.ok) return response;

    const detail = `status=${response.status} body=${await response.text()}`;
    if (INVALID_TOKEN_STATUSES.includes(response.status)) throw new PurchaseRefusedError('invalid_purchase', detail);
    if (response.status === 401) tokenSource.clearAccessToken();
    throw new Error(`Google Play request failed: ${detail}`);
  }

  async function fetchByToken(purchaseToken: string): Promise<StoreSubscription> {
    const response = await sendRequest('GET', `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`);
    return toSubscription(purchaseToken, subscriptionPurchaseSchema.parse(await response.json()));
  }

  return {
    verifyPurchase: purchase => fetchByToken(purchase.purchaseToken),
    fetchSubscription: reference => fetchByToken(reference.subscriptionId),
    async acknowledgeSubscription({ subscriptionId }) {
      const path = `subscriptions/${PREMIUM_PRODUCT_ID}/tokens/${encodeURIComponent(subscriptionId)}:acknowledge`;
      await (await sendRequest('POST', path)).body?.cancel();
    },
  };
}
