import type { KeyObject, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { APP_ID } from '../../utils/appId.js';
import {
  PREMIUM_PRODUCT_ID,
  PurchaseRefusedError,
  STORE_TIMEOUT_MS,
  type PurchaseVerifier,
  type StoreSubscription,
  type SubscriptionReference,
} from './purchaseVerifier.js';

interface AppStoreSettings {
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootCertificate: X509Certificate;
  productionUrl: string;
  sandboxUrl: string;
}

// Status 3 is billing retry, in which the subscriber has no access.
const STATES_BY_STATUS = { 1: 'active', 2: 'expired', 3: 'expired', 4: 'grace_period', 5: 'refunded' } as const;

const transactionSchema = z.object({
  bundleId: z.literal(APP_ID),
  productId: z.literal(PREMIUM_PRODUCT_ID),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string(),
  appAccountToken: z.string().toLowerCase().optional(),
  expiresDate: z.number(),
});

const renewalInfoSchema = z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() });

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.literal([1, 2, 3, 4, 5]),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

function createApiToken({ issuerId, keyId, privateKey }: AppStoreSettings): Promise<string> {
  return new SignJWT({ bid: APP_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

/** Calls Get All Subscription Statuses of the App Store Server API. */
async function fetchLastTransaction(
  settings: AppStoreSettings,
  { subscriptionId, isTest }: SubscriptionReference,
): Promise<z.output<typeof lastTransactionSchema>> {
  const baseUrl = isTest ? settings.sandboxUrl : settings.productionUrl;
  const response = await fetch(`${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(subscriptionId)}`, {
    headers: { authorization: `Bearer ${await createApiToken(settings)}` },
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  // Even a 404 is no refusal: the id comes from a transaction that Apple signed, and some 404s are retryable.
  if (!response.ok)
    throw new Error(`App Store request failed: status=${response.status} body=${await response.text()}`);

  const lastTransaction = statusResponseSchema
    .parse(await response.json())
    .data.flatMap(group => group.lastTransactions)
    .find(transaction => transaction.originalTransactionId === subscriptionId);
  if (!lastTransaction) throw new PurchaseRefusedError('invalid_purchase', `originalTransactionId=${subscriptionId}`);
  return lastTransaction;
}

export function createAppStoreVerifier(settings: AppStoreSettings): PurchaseVerifier {
  async function readSignedData<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload> {
    // Loaded on first use, because its X.509 library is large.
    const { verifyAppleJws } = await import('./verifyAppleJws.js');
    return schema.parse(await verifyAppleJws(jws, settings.rootCertificate));
  }

  async function fetchSubscription(reference: SubscriptionReference): Promise<StoreSubscription> {
    const { status, signedTransactionInfo, signedRenewalInfo } = await fetchLastTransaction(settings, reference);
    const transaction = await readSignedData(signedTransactionInfo, transactionSchema);
    const renewalInfo = await readSignedData(signedRenewalInfo, renewalInfoSchema);
    const state = STATES_BY_STATUS[status];
    const gracePeriodEnd = state === 'grace_period' ? renewalInfo.gracePeriodExpiresDate : undefined;
    return {
      store: 'app_store',
      subscriptionId: reference.subscriptionId,
      isTest: reference.isTest,
      accountToken: transaction.appAccountToken || null,
      state,
      expiresAt: new Date(gracePeriodEnd ?? transaction.expiresDate),
      isAutoRenewing: renewalInfo.autoRenewStatus === 1,
      needsAcknowledgement: false,
    };
  }

  return {
    fetchSubscription,
    // The App Store has no acknowledgement.
    acknowledgeSubscription: () => Promise.resolve(),
    async verifyPurchase({ store, purchaseToken }) {
      const transaction = await readSignedData(purchaseToken, transactionSchema).catch((error: unknown) => {
        throw new PurchaseRefusedError('invalid_purchase', String(error));
      });
      const isTest = transaction.environment === 'Sandbox';
      return fetchSubscription({ store, subscriptionId: transaction.originalTransactionId, isTest });
    },
  };
}
