import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import { createFakeDevice, type FakeDevice } from '../../../dev/fakes/fakeDevice';
import { DeviceProvider } from '../../services/device/DeviceProvider';
import { usePermission } from './usePermission';

async function renderCameraPermission(device: FakeDevice) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <DeviceProvider device={device}>{children}</DeviceProvider>
  );
  const { result } = renderHook(() => usePermission('camera'), { wrapper });
  await waitFor(() => expect(result.current.status).toBeDefined());
  return result;
}

test('does not prompt before the permission is requested', async () => {
  const permission = await renderCameraPermission(createFakeDevice());

  expect(permission.current.status).toBe('undetermined');
});

test('reports the answer to a request that another screen made', async () => {
  const device = createFakeDevice();
  device.permissions.setPromptAnswer('denied');
  const permission = await renderCameraPermission(device);

  await act(() => device.permissions.requestPermission('camera'));

  expect(permission.current.status).toBe('denied');
});

test('checks again when the app returns from Settings', async () => {
  const device = createFakeDevice();
  const permission = await renderCameraPermission(device);
  jest.spyOn(device.permissions, 'checkPermission').mockResolvedValue('granted');

  await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));

  expect(permission.current.status).toBe('granted');
});
