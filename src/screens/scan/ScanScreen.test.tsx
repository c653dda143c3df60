import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { buildProduct } from '../../../test/factories/catalog';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import type { PermissionStatus } from '../../services/device/permissions';
import { ScanScreen } from './ScanScreen';

const CODE = { value: '036000291452', symbology: 'upc-a' } as const;
const LOOKUP_ROUTE = `GET /products/by-code/${CODE.value}`;

function renderScanScreen(cameraStatus: PermissionStatus, routes = {}) {
  const device = createFakeDevice();
  device.permissions.setStatus('camera', cameraStatus);
  return renderScreen(ScanScreen, { device, routes });
}

test('the camera permission is not requested on arrival', async () => {
  const { device } = await renderScanScreen('undetermined');

  expect(device.permissions.getStatus('camera')).toBe('undetermined');
});

test('granting the camera permission starts the scanner', async () => {
  const { device } = await renderScanScreen('undetermined');

  fireEvent.press(screen.getByRole('button', { name: 'Turn on camera' }));

  await waitFor(() => expect(device.camera.isScanning()).toBe(true));
});

test('a denied camera offers Open Settings', async () => {
  const { device } = await renderScanScreen('denied');

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(device.permissions.getOpenSettingsCount()).toBe(1);
});

test('a device without a camera offers manual entry', async () => {
  const device = createFakeDevice();
  device.permissions.setStatus('camera', 'granted');
  device.camera.setAvailable(false);

  await renderScreen(ScanScreen, { device });

  expect(screen.getByRole('heading', { name: "The camera isn't available" })).toBeOnTheScreen();
});

test('two codes in one frame cause one lookup', async () => {
  const { api, device, navigationActions } = await renderScanScreen('granted', { [LOOKUP_ROUTE]: buildProduct() });

  act(() => [CODE, { ...CODE, value: '4006381333931' }].forEach(device.camera.scanCode));

  await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { name: 'ProductDetail' } }]));
  expect(api.getRequests('GET /products/by-code/4006381333931')).toEqual([]);
});

test('a code that no product has opens Search', async () => {
  const { device, navigationActions } = await renderScanScreen('granted', {
    [LOOKUP_ROUTE]: buildErrorReply(404, 'not_found', 'Not found.'),
  });

  act(() => device.camera.scanCode(CODE));

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ payload: { name: 'Search', params: { query: CODE.value } } }]),
  );
});

test('a refused code stops the scanner until the user scans again', async () => {
  const { device } = await renderScanScreen('granted', {
    [LOOKUP_ROUTE]: buildErrorReply(422, 'invalid_code', "That isn't a valid barcode."),
  });

  act(() => device.camera.scanCode(CODE));

  await screen.findByText("That isn't a valid barcode.");
  expect(device.camera.isScanning()).toBe(false);
});

test('a failed lookup can be retried', async () => {
  const replies = [buildErrorReply(500, 'internal_error', 'Something went wrong.'), buildProduct()];
  const { device, navigationActions } = await renderScanScreen('granted', { [LOOKUP_ROUTE]: () => replies.shift() });
  act(() => device.camera.scanCode(CODE));

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { name: 'ProductDetail' } }]));
});
