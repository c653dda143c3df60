import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../../config.js';
import { serviceAccountSchema } from '../google/serviceAccount.js';
import { privateKeySchema } from '../privateKeySchema.js';
import { createAppStoreVerifier } from './appStoreVerifier.js';
import { createGooglePlayVerifier } from './googlePlayVerifier.js';
import { PurchaseRefusedError, type PurchaseVerifier, type Store, type StoreSubscription } from './purchaseVerifier.js';

const certificateSchema = z.string().transform((base64, context) => {
  try {
    return new X509Certificate(Buffer.from(base64, 'base64'));
  } catch {
    context.addIssue('is not a DER certificate in Base64');
    return z.NEVER;
  }
});

const appStoreSchema = z.object({
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: privateKeySchema,
  APP_STORE_ROOT_CERTIFICATE: certificateSchema,
  APP_STORE_API_URL: z.url().default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
});

const purchaseSettingsSchema = z.object({
  GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccountSchema.optional(),
  GOOGLE_PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
  ALLOW_TEST_PURCHASES: z.stringbool().default(false),
});

/** One App Store variable makes the others required, so that a partial set-up fails at start. */
function configureAppStore(environment: Environment): PurchaseVerifier | undefined {
  if (!Object.keys(appStoreSchema.shape).some(name => environment[name])) return undefined;
  const settings = parseEnvironment(appStoreSchema, environment);
  return createAppStoreVerifier({
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_PRIVATE_KEY,
    rootCertificate: settings.APP_STORE_ROOT_CERTIFICATE,
    productionUrl: settings.APP_STORE_API_URL,
    sandboxUrl: settings.APP_STORE_SANDBOX_API_URL,
  });
}

/** Every purchase from a store without settings is refused. */
export function createPurchaseVerifier(environment: Environment): PurchaseVerifier {
  const settings = parseEnvironment(purchaseSettingsSchema, environment);
  const serviceAccount = settings.GOOGLE_PLAY_SERVICE_ACCOUNT;
  const verifiersByStore = {
    app_store: configureAppStore(environment),
    google_play: serviceAccount && createGooglePlayVerifier(serviceAccount, settings.GOOGLE_PLAY_API_URL),
  };

  function getVerifier(store: Store): PurchaseVerifier {
    const verifier = verifiersByStore[store];
    if (!verifier) throw new PurchaseRefusedError('store_not_configured', `store=${store}`);
    return verifier;
  }

  function refuseTestPurchase(subscription: StoreSubscription): StoreSubscription {
    if (subscription.isTest && !settings.ALLOW_TEST_PURCHASES) {
      throw new PurchaseRefusedError('invalid_purchase', 'isTest=true ALLOW_TEST_PURCHASES=false');
    }
    return subscription;
  }

  return {
    verifyPurchase: async purchase => refuseTestPurchase(await getVerifier(purchase.store).verifyPurchase(purchase)),
    fetchSubscription: async reference =>
      refuseTestPurchase(await getVerifier(reference.store).fetchSubscription(reference)),
    acknowledgeSubscription: async reference => getVerifier(reference.store).acknowledgeSubscription(reference),
  };
}
