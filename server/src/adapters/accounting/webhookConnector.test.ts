import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { LookupFunction } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createCertificate } from '../../../test/certificates.js';
import { getListeningPort } from '../../../test/mocks/getListeningPort.js';
import { createAccountingConnector } from './webhookConnector.js';

const PARTNER_HOST = 'books.example.test';
const SIGNING_KEY = Buffer.from('0123456789abcdef0123456789abcdef');
const EVENT = {
  signingSecret: `whsec_${SIGNING_KEY.toString('base64')}`,
  idempotencyKey: 'order-1',
  body: '{"name":"Café"}',
};

const resolveToLoopback: LookupFunction = (_host, options, callback) =>
  options.all ? callback(null, [{ address: '127.0.0.1', family: 4 }]) : callback(null, '127.0.0.1', 4);

async function startPartner(respond: (response: ServerResponse) => void = response => response.end()) {
  const { certificatePem, privateKeyPem } = await createCertificate(PARTNER_HOST, { hostName: PARTNER_HOST });
  const requests: { headers: IncomingHttpHeaders; body: string }[] = [];
  let connectionCount = 0;
  const server = createServer({ cert: certificatePem, key: privateKeyPem }, async (request, response) => {
    requests.push({ headers: request.headers, body: await text(request) });
    respond(response);
  }).on('connection', () => (connectionCount += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const port = getListeningPort(server);
  return {
    port,
    requests,
    getConnectionCount: () => connectionCount,
    delivery: { ...EVENT, url: `https://${PARTNER_HOST}:${port}/events` },
    agentOptions: { lookup: resolveToLoopback, ca: certificatePem, allowIPAddressList: ['127.0.0.1'] },
  };
}

test('signs the id, the timestamp and the body with HMAC-SHA256', async () => {
  const { agentOptions, delivery, requests } = await startPartner();

  await createAccountingConnector({ agentOptions }).deliverEvent(delivery);

  const signedContent = `order-1.${requests[0]?.headers['webhook-timestamp']}.${EVENT.body}`;
  const signature = createHmac('sha256', SIGNING_KEY).update(signedContent).digest('base64');
  expect(requests).toMatchObject([
    { body: EVENT.body, headers: { 'webhook-id': 'order-1', 'webhook-signature': `v1,${signature}` } },
  ]);
});

test('opens no connection to a name that resolves to a private address', async () => {
  const partner = await startPartner();
  const connector = createAccountingConnector({ agentOptions: { lookup: resolveToLoopback } });

  const result = await connector.deliverEvent(partner.delivery);

  expect([result, partner.getConnectionCount()]).toEqual([{ failure: 'private_address' }, 0]);
});

test('opens no connection to a private address in the URL', async () => {
  const partner = await startPartner();

  const result = await createAccountingConnector().deliverEvent({
    ...EVENT,
    url: `https://127.0.0.1:${partner.port}/`,
  });

  expect([result, partner.getConnectionCount()]).toEqual([{ failure: 'private_address' }, 0]);
});

test('does not follow a redirect', async () => {
  const { agentOptions, delivery, requests } = await startPartner(response =>
    response.writeHead(307, { location: '/moved' }).end(),
  );

  const result = await createAccountingConnector({ agentOptions }).deliverEvent(delivery);

  expect([result, requests.length]).toEqual([{ status: 307 }, 1]);
});

test('reports a timeout when the partner does not answer', async () => {
  const { agentOptions, delivery } = await startPartner(() => undefined);

  const result = await createAccountingConnector({ agentOptions, timeoutMs: 200 }).deliverEvent(delivery);

  expect(result).toEqual({ failure: 'timeout' });
});

test('sends nothing to a partner with an untrusted certificate', async () => {
  const { agentOptions, delivery, requests } = await startPartner();

  const result = await createAccountingConnector({ agentOptions: { ...agentOptions, ca: undefined } }).deliverEvent(
    delivery,
  );

  expect([result, requests]).toEqual([{ failure: 'unreachable' }, []]);
});
