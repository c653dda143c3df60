import { SignJWT } from 'jose';
import { z } from 'zod';
import { privateKeySchema } from '../privateKeySchema.js';

const TIMEOUT_MS = 15_000;
const EXPIRY_MARGIN_SECONDS = 300;

/** The JSON text of a service account's key file. */
export const serviceAccountSchema = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue("is not the JSON of a service account's key file");
      return z.NEVER;
    }
  })
  .pipe(
    z.object({ project_id: z.string(), client_email: z.string(), private_key: privateKeySchema, token_uri: z.url() }),
  );

export type ServiceAccount = z.output<typeof serviceAccountSchema>;

interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Call after a 401, so that the next request gets a new token. */
  clearAccessToken(): void;
}

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function requestGrant(account: ServiceAccount, scope: string): Promise<z.output<typeof grantSchema>> {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(account.private_key);
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`Google token request failed: status=${response.status} body=${await response.text()}`);
  }
  return grantSchema.parse(await response.json());
}

/** Gets OAuth 2.0 access tokens with the JWT bearer grant, and reuses each until shortly before it expires. */
export function createAccessTokenSource(account: ServiceAccount, scope: string): AccessTokenSource {
  let cachedToken: { value: string; expiresAtMs: number } | undefined;
  return {
    async getAccessToken() {
      if (cachedToken && cachedToken.expiresAtMs > Date.now()) return cachedToken.value;
      const grant = await requestGrant(account, scope);
      const expiresAtMs = Date.now() + (grant.expires_in - EXPIRY_MARGIN_SECONDS) * 1000;
      cachedToken = { value: grant.access_token, expiresAtMs };
      return grant.access_token;
    },
    clearAccessToken() {
      cachedToken = undefined;
    },
  };
}
