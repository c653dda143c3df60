import { Router } from 'express';
import { expect, test } from 'vitest';
import { startGoogleApiMock } from '../../../test/mocks/googleApi.js';
import { createPushSender } from './createPushSender.js';

const DATA = { title: 'Shipped', body: 'TC-1042', path: '/app/orders/1' };
const MESSAGE = { platform: 'android', token: 'device:1', ...DATA } as const;

type Reply = { status: number; body: object | string } | 'no_response';

async function startFcmMock(reply: Reply = { status: 200, body: { name: 'projects/test-project/messages/1' } }) {
  const requestBodies: unknown[] = [];
  const router = Router().post('/v1/projects/test-project/messages\\:send', (request, response) => {
    requestBodies.push(request.body);
    if (reply !== 'no_response') response.status(reply.status).send(reply.body);
  });
  const google = await startGoogleApiMock('https://www.googleapis.com/auth/firebase.messaging', router);
  const environment = { FCM_URL: google.url, FCM_SERVICE_ACCOUNT: google.serviceAccountJson };
  return { environment, requestBodies, accessTokens: google.accessTokens };
}

function buildErrorReply(status: number, errorCode: string, field?: string): Reply {
  const details = [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    ...(field ? [{ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field }] }] : []),
  ];
  return { status, body: { error: { code: status, message: errorCode, details } } };
}

test('sends a high-priority data message', async () => {
  const fcm = await startFcmMock();

  const result = await createPushSender(fcm.environment).sendPush(MESSAGE);

  expect(result).toBe('sent');
  expect(fcm.requestBodies).toEqual([{ message: { token: 'device:1', data: DATA, android: { priority: 'HIGH' } } }]);
});

test('reuses the access token', async () => {
  const fcm = await startFcmMock();
  const sender = createPushSender(fcm.environment);

  await sender.sendPush(MESSAGE);
  await sender.sendPush(MESSAGE);

  expect(fcm.accessTokens.size).toBe(1);
});

test('gets a new access token after a 401', async () => {
  const fcm = await startFcmMock();
  const sender = createPushSender(fcm.environment);
  await sender.sendPush(MESSAGE);
  fcm.accessTokens.clear();
  await expect(sender.sendPush(MESSAGE)).rejects.toThrow('status=401');

  expect(await sender.sendPush(MESSAGE)).toBe('sent');
});

test.each([
  ['an unregistered token', buildErrorReply(404, 'UNREGISTERED')],
  ["another project's token", buildErrorReply(403, 'SENDER_ID_MISMATCH')],
  ['a malformed token', buildErrorReply(400, 'INVALID_ARGUMENT', 'message.token')],
])('reports %s as invalid', async (_description, reply) => {
  const fcm = await startFcmMock(reply);

  expect(await createPushSender(fcm.environment).sendPush(MESSAGE)).toBe('invalid_token');
});

test.each([
  ['a malformed message', buildErrorReply(400, 'INVALID_ARGUMENT', 'message.data[0].value')],
  ['an exceeded quota', buildErrorReply(429, 'QUOTA_EXCEEDED')],
  ['a gateway error', { status: 502, body: '<title>Error 502</title>' }],
])('rejects on %s, so that the token is kept', async (_description, reply) => {
  const fcm = await startFcmMock(reply);

  await expect(createPushSender(fcm.environment).sendPush(MESSAGE)).rejects.toThrow('FCM request failed');
});

test('rejects after the timeout', async () => {
  const fcm = await startFcmMock('no_response');

  await expect(createPushSender(fcm.environment, 100).sendPush(MESSAGE)).rejects.toThrow('timeout');
});

test('refuses a malformed key file at start', () => {
  expect(() => createPushSender({ FCM_SERVICE_ACCOUNT: 'key.json' })).toThrow('FCM_SERVICE_ACCOUNT: is not the JSON');
});
