import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/userActions';
import type { PermissionStatus } from '../../services/device/permissions';
import { usePreferencesStore } from '../../store/preferences.store';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

function renderWithPermission(status: PermissionStatus) {
  const device = createFakeDevice();
  device.permissions.setStatus('notifications', status);
  return renderScreen(NotificationSettingsScreen, { device });
}

test('the permission is not requested on arrival', async () => {
  const { device } = await renderWithPermission('undetermined');

  expect(await device.permissions.checkPermission('notifications')).toBe('undetermined');
});

test('granting the permission turns the toggles on', async () => {
  await renderWithPermission('undetermined');

  await pressButton('Turn on notifications');

  expect(await screen.findByRole('switch', { name: /Approvals/, checked: true })).toBeOnTheScreen();
});

test('a toggle is stored on the device', async () => {
  await renderWithPermission('granted');

  fireEvent.press(await screen.findByRole('switch', { name: /Shipments/, checked: true }));

  expect(usePreferencesStore.getState().notificationToggles).toEqual({ approvals: true, shipments: false });
});

test('a denied permission offers Settings', async () => {
  await renderWithPermission('denied');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
