import { onlineManager } from '@tanstack/react-query';
import { buildErrorReply, LOST_REPLY } from '../../../test/support/loopbackApi';
import { startServices } from '../../../test/support/startServices';
import { apiClient } from './apiClient';

function waitForConnectivityChange(): Promise<boolean> {
  return new Promise(resolve => {
    const unsubscribe = onlineManager.subscribe(isOnline => {
      unsubscribe();
      resolve(isOnline);
    });
  });
}

async function startWithUnreachableServer() {
  const services = await startServices({ routes: { 'GET /orders': LOST_REPLY, 'GET /health': LOST_REPLY } });
  const change = waitForConnectivityChange();
  await apiClient.get('/orders').catch(() => undefined);
  await change;
  return services;
}

test('the app is offline without a network', async () => {
  const { device } = await startServices();

  device.network.setConnected(false);

  expect(onlineManager.isOnline()).toBe(false);
});

test('a request without a network fails with the code offline', async () => {
  const { device } = await startServices({ routes: { 'GET /orders': { items: [] } } });
  device.network.setConnected(false);

  await expect(apiClient.get('/orders')).rejects.toMatchObject({ code: 'offline' });
});

test('the app is offline when the server is unreachable', async () => {
  await startWithUnreachableServer();

  expect(onlineManager.isOnline()).toBe(false);
});

test('one server error does not make the app offline', async () => {
  await startServices({ routes: { 'GET /orders': buildErrorReply(500, 'internal_error', 'Something went wrong.') } });

  await apiClient.get('/orders').catch(() => undefined);

  expect(onlineManager.isOnline()).toBe(true);
});

test('the app recovers by itself when the server returns', async () => {
  const { api } = await startWithUnreachableServer();

  api.routes['GET /health'] = {};

  expect(await waitForConnectivityChange()).toBe(true);
});

test('the app recovers when the network returns', async () => {
  const { device } = await startServices();
  device.network.setConnected(false);

  device.network.setConnected(true);

  expect(await waitForConnectivityChange()).toBe(true);
});
