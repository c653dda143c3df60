import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { renderScreen } from '../../../test/support/renderScreen';
import { PushPermissionNotice } from './PushPermissionNotice';

function ShippingNotice() {
  return <PushPermissionNotice message="Know when it ships." />;
}

test('asks for the permission on tap', async () => {
  const { device } = await renderScreen(ShippingNotice);

  await act(async () => fireEvent.press(screen.getByText('Turn on notifications')));

  expect(device.permissions.getStatus('notifications')).toBe('granted');
});

test.each(['granted', 'denied'] as const)('is hidden once the permission is %s', async status => {
  const device = createFakeDevice();
  device.permissions.setStatus('notifications', status);

  await renderScreen(ShippingNotice, { device });

  expect(screen.queryByText('Know when it ships.')).toBeNull();
});
