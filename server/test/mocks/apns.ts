import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Http2ServerRequest, type ServerHttp2Session } from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';
import { getListeningPort } from './getListeningPort.js';

type Reply = { status: number; reason?: string } | 'no_response';

const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';

/** APNs with token authentication, over cleartext HTTP/2. `replies` are returned first, one per valid request. */
export async function startApnsMock(replies: Reply[] = []) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const requests: { path: string; providerToken: string; payload: unknown }[] = [];
  const connections: ServerHttp2Session[] = [];

  async function getReply(request: Http2ServerRequest): Promise<Reply> {
    const { method, url, headers } = request;
    const providerToken = /^bearer (.+)$/.exec(headers.authorization ?? '')?.[1] ?? '';
    const options = { issuer: TEAM_ID, algorithms: ['ES256'], maxTokenAge: '1h' };
    const jwt = await jwtVerify(providerToken, publicKey, options).catch(() => undefined);

    if (method !== 'POST') return { status: 405, reason: 'MethodNotAllowed' };
    if (jwt?.protectedHeader.kid !== KEY_ID) return { status: 403, reason: 'InvalidProviderToken' };
    if (headers['apns-topic'] !== 'com.tallycrate.app') return { status: 400, reason: 'BadTopic' };
    if (headers['apns-push-type'] !== 'alert') return { status: 400, reason: 'InvalidPushType' };
    requests.push({ path: url, providerToken, payload: await json(request) });
    return replies.shift() ?? { status: 200 };
  }

  const server = createServer(async (request, response) => {
    const reply = await getReply(request);
    if (reply === 'no_response') return;
    response.writeHead(reply.status).end(reply.reason ? JSON.stringify({ reason: reply.reason }) : '');
  });
  server.on('session', connection => connections.push(connection));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    connections.forEach(connection => connection.destroy());
    server.close();
  });

  const environment = {
    APNS_URL: `http://127.0.0.1:${getListeningPort(server)}`,
    APNS_PRIVATE_KEY: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
    APNS_KEY_ID: KEY_ID,
    APPLE_TEAM_ID: TEAM_ID,
  };
  return { environment, requests, connections };
}
