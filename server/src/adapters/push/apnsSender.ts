import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { APP_ID } from '../../utils/appId.js';
import { privateKeySchema } from '../privateKeySchema.js';
import type { PushSender } from './pushSender.js';

// APNs refuses a provider token older than 60 minutes, and one renewed within 20 minutes.
const PROVIDER_TOKEN_LIFETIME_MS = 45 * 60_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;
const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic', 'ExpiredToken', 'Unregistered'];

export const apnsConfigSchema = z.object({
  APNS_PRIVATE_KEY: privateKeySchema,
  APNS_KEY_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APNS_URL: z.url().default('https://api.push.apple.com'),
});

type ApnsConfig = z.output<typeof apnsConfigSchema>;

const errorBodySchema = z.object({ reason: z.string() });

function signProviderToken(config: ApnsConfig): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: config.APNS_KEY_ID })
    .setIssuer(config.APPLE_TEAM_ID)
    .setIssuedAt()
    .sign(config.APNS_PRIVATE_KEY);
}

function openConnection(url: string): ClientHttp2Session {
  const connection = connect(url);
  // Each pending request rejects with the same error; without a listener it would be an uncaught exception.
  connection.on('error', () => undefined);
  // A NAT gateway can drop an idle connection silently.
  connection.setTimeout(IDLE_TIMEOUT_MS, () => connection.close());
  connection.unref();
  return connection;
}

async function postJson(
  connection: ClientHttp2Session,
  headers: OutgoingHttpHeaders,
  payload: object,
  timeoutMs: number,
): Promise<{ status: number; body: string }> {
  // The timeout destroys the whole connection, so that the retry opens a new one.
  const timer = setTimeout(() => connection.destroy(new Error(`APNs timeout: timeoutMs=${timeoutMs}`)), timeoutMs);
  try {
    const stream = connection.request({ ':method': 'POST', ...headers });
    let status = 0;
    stream.on('response', responseHeaders => (status = responseHeaders[':status'] ?? 0));
    stream.end(JSON.stringify(payload));
    const body = await text(stream);
    return { status, body };
  } finally {
    clearTimeout(timer);
  }
}

export function createApnsSender(config: ApnsConfig, timeoutMs: number): PushSender {
  let connection: ClientHttp2Session | undefined;
  let providerToken: { value: Promise<string>; expiresAtMs: number } | undefined;

  function getProviderToken(): Promise<string> {
    if (!providerToken || providerToken.expiresAtMs <= Date.now()) {
      providerToken = { value: signProviderToken(config), expiresAtMs: Date.now() + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return providerToken.value;
  }

  function getConnection(): ClientHttp2Session {
    if (!connection || connection.closed || connection.destroyed) connection = openConnection(config.APNS_URL);
    return connection;
  }

  return {
    async sendPush({ token, title, body, path }) {
      const headers = {
        ':path': `/3/device/${encodeURIComponent(token)}`,
        authorization: `bearer ${await getProviderToken()}`,
        'apns-topic': APP_ID,
        'apns-push-type': 'alert',
      };
      const payload = { aps: { alert: { title, body }, sound: 'default' }, path };
      const response = await postJson(getConnection(), headers, payload, timeoutMs);
      if (response.status === 200) return 'sent';

      const reason = response.body ? errorBodySchema.parse(JSON.parse(response.body)).reason : '';
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalid_token';
      if (reason === 'ExpiredProviderToken') providerToken = undefined;
      throw new Error(`APNs request failed: status=${response.status} reason=${reason}`);
    },
  };
}
