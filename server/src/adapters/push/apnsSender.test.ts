import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startApnsMock } from '../../../test/mocks/apns.js';
import { createPushSender } from './createPushSender.js';

const MESSAGE = { platform: 'ios', token: 'a1b2', title: 'Shipped', body: 'TC-1042', path: '/app/orders/1' } as const;

test('posts an alert with the link path to the device token', async () => {
  const apns = await startApnsMock();

  const result = await createPushSender(apns.environment).sendPush(MESSAGE);

  expect(result).toBe('sent');
  expect(apns.requests).toMatchObject([
    {
      path: '/3/device/a1b2',
      payload: { aps: { alert: { title: 'Shipped', body: 'TC-1042' } }, path: '/app/orders/1' },
    },
  ]);
});

test('shares one connection between pushes', async () => {
  const apns = await startApnsMock();
  const sender = createPushSender(apns.environment);

  await Promise.all([sender.sendPush(MESSAGE), sender.sendPush(MESSAGE)]);

  expect(apns.connections).toHaveLength(1);
});

test('shares one provider token between pushes', async () => {
  const apns = await startApnsMock();
  const sender = createPushSender(apns.environment);

  await Promise.all([sender.sendPush(MESSAGE), sender.sendPush(MESSAGE)]);

  expect(new Set(apns.requests.map(request => request.providerToken)).size).toBe(1);
});

test('renews the provider token before it is an hour old', async () => {
  const apns = await startApnsMock();
  const sender = createPushSender(apns.environment);
  await sender.sendPush(MESSAGE);

  vi.setSystemTime(Date.now() + 61 * 60_000);
  onTestFinished(() => void vi.useRealTimers());

  expect(await sender.sendPush(MESSAGE)).toBe('sent');
});

test.each([
  [410, 'Unregistered'],
  [410, 'ExpiredToken'],
  [400, 'BadDeviceToken'],
  [400, 'DeviceTokenNotForTopic'],
])('reports %i %s as an invalid token', async (status, reason) => {
  const apns = await startApnsMock([{ status, reason }]);

  expect(await createPushSender(apns.environment).sendPush(MESSAGE)).toBe('invalid_token');
});

test.each([
  [403, 'ExpiredProviderToken'],
  [429, 'TooManyRequests'],
  [503, 'ServiceUnavailable'],
])('rejects on %i %s, so that the job retries', async (status, reason) => {
  const apns = await startApnsMock([{ status, reason }]);

  await expect(createPushSender(apns.environment).sendPush(MESSAGE)).rejects.toThrow(reason);
});

test('opens a new connection after a timeout', async () => {
  const apns = await startApnsMock(['no_response']);
  const sender = createPushSender(apns.environment, 1000);
  await expect(sender.sendPush(MESSAGE)).rejects.toThrow('APNs timeout');

  expect(await sender.sendPush(MESSAGE)).toBe('sent');
  expect(apns.connections).toHaveLength(2);
});

test('opens a new connection after APNs closes the old one', async () => {
  const apns = await startApnsMock();
  const sender = createPushSender(apns.environment);
  await sender.sendPush(MESSAGE);

  apns.connections.forEach(connection => connection.close());
  await Promise.all(apns.connections.map(connection => once(connection, 'close')));

  expect(await sender.sendPush(MESSAGE)).toBe('sent');
});

test('skips a platform without credentials', async () => {
  expect(await createPushSender({}).sendPush(MESSAGE)).toBe('not_configured');
});

test('refuses an incomplete configuration at start', () => {
  expect(() => createPushSender({ APNS_KEY_ID: 'KEY1234567' })).toThrow('APNS_PRIVATE_KEY: is not set');
});
