import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { onTestFinished } from 'vitest';
import { createCertificate, type TestCertificate } from '../certificates.js';
import { getListeningPort } from './getListeningPort.js';

const ISSUER_ID = '57246542-96fe-1a63-e053-0824d011072a';
const KEY_ID = 'KEY1234567';

export const TRANSACTION = {
  bundleId: 'com.tallycrate.app',
  productId: 'premium_monthly',
  environment: 'Production',
  originalTransactionId: '2000000123456789',
  appAccountToken: '7E3FB20B-4CDB-47CC-936D-99D65F608138',
  expiresDate: Date.parse('2027-02-10T00:00Z'),
};

type CertificateOptions = Parameters<typeof createCertificate>[1];
export type CertificateChain = [leaf: TestCertificate, intermediate: TestCertificate, root: TestCertificate];

/** A chain shaped like the App Store's, under a root of its own. */
export async function createAppleChain(
  overrides: { leaf?: CertificateOptions; intermediate?: CertificateOptions } = {},
): Promise<CertificateChain> {
  const root = await createCertificate('Test Root', { isAuthority: true });
  const intermediate = await createCertificate('Test Intermediate', {
    issuer: root,
    isAuthority: true,
    markerOid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await createCertificate('Test Signing', {
    issuer: intermediate,
    markerOid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  return [leaf, intermediate, root];
}

export function signWithChain(chain: CertificateChain, payload: JWTPayload) {
  return new SignJWT({ signedDate: Date.now(), ...payload })
    .setProtectedHeader({ alg: 'ES256', x5c: chain.map(certificate => certificate.certificateBase64) })
    .sign(chain[0].privateKey);
}

interface SubscriptionStatus {
  status?: number;
  transaction?: JWTPayload;
  renewalInfo?: JWTPayload;
}

/** The App Store Server API's Get All Subscription Statuses, for the subscription of `TRANSACTION`. */
export async function startAppStoreMock({ status = 1, transaction, renewalInfo }: SubscriptionStatus = {}) {
  const chain = await createAppleChain();
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const lastTransaction = {
    status,
    originalTransactionId: TRANSACTION.originalTransactionId,
    signedTransactionInfo: await signWithChain(chain, { ...TRANSACTION, ...transaction }),
    signedRenewalInfo: await signWithChain(chain, { autoRenewStatus: 1, ...renewalInfo }),
  };

  const environmentPath = transaction?.environment === 'Sandbox' ? '/sandbox' : '/production';
  const app = express();
  app.get(
    `${environmentPath}/inApps/v1/subscriptions/${TRANSACTION.originalTransactionId}`,
    async (request, response) => {
      const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
      const options = { issuer: ISSUER_ID, audience: 'appstoreconnect-v1', maxTokenAge: '1h', typ: 'JWT' };
      const jwt = await jwtVerify(token, publicKey, options).catch(() => undefined);
      if (jwt?.protectedHeader.kid !== KEY_ID || jwt.payload.bid !== TRANSACTION.bundleId) response.sendStatus(401);
      else response.json({ data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }] });
    },
  );
  const server = createServer(app);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${getListeningPort(server)}`;
  const environment = {
    APP_STORE_API_URL: `${url}/production`,
    APP_STORE_SANDBOX_API_URL: `${url}/sandbox`,
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: KEY_ID,
    APP_STORE_PRIVATE_KEY: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
    APP_STORE_ROOT_CERTIFICATE: chain[2].certificateBase64,
  };
  return { environment, chain };
}
