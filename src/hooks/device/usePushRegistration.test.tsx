import { act, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { renderScreen } from '../../../test/support/renderScreen';
import type { PermissionStatus } from '../../services/device/permissions';
import { usePreferencesStore } from '../../store/preferences.store';
import { usePushRegistration } from './usePushRegistration';

function PushRegistration() {
  usePushRegistration();
  return null;
}

async function renderRegistration(status: PermissionStatus, isOffline = false) {
  const device = createFakeDevice();
  device.permissions.setStatus('notifications', status);
  const { api, queryClient } = await renderScreen(PushRegistration, {
    device,
    isOffline,
    routes: { 'PUT /me/device': {} },
  });

  async function getLastRegistration() {
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    return api.getRequests('PUT /me/device').at(-1)?.body;
  }

  return { device, getLastRegistration };
}

test('registers the token and the toggles', async () => {
  const { device, getLastRegistration } = await renderRegistration('granted');

  expect(await getLastRegistration()).toEqual({
    ...device.notifications.getPushToken(),
    toggles: { approvals: true, shipments: true },
  });
});

test('does not register without the permission', async () => {
  const { getLastRegistration } = await renderRegistration('undetermined');

  expect(await getLastRegistration()).toBeUndefined();
});

test('registers when the permission is granted later', async () => {
  const { device, getLastRegistration } = await renderRegistration('undetermined');

  await act(() => device.permissions.requestPermission('notifications'));

  expect(await getLastRegistration()).toBeDefined();
});

test('sends a changed toggle', async () => {
  const { getLastRegistration } = await renderRegistration('granted');

  await act(async () => usePreferencesStore.getState().setNotificationToggles({ shipments: false }));

  expect(await getLastRegistration()).toMatchObject({ toggles: { approvals: true, shipments: false } });
});

test('sends a replaced token', async () => {
  const { device, getLastRegistration } = await renderRegistration('granted');

  act(() => device.notifications.setPushToken({ platform: 'android', token: 'replacement' }));

  expect(await getLastRegistration()).toMatchObject({ token: 'replacement' });
});

test('registers after an offline start once the network returns', async () => {
  const { device, getLastRegistration } = await renderRegistration('granted', true);

  act(() => device.network.setConnected(true));

  await waitFor(async () => expect(await getLastRegistration()).toBeDefined());
});
