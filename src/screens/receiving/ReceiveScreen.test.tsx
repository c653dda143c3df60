import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { buildReceipt, buildShipment, buildShipmentLine } from '../../../test/factories/shipment';
import { type ApiRoutes, buildErrorReply, LOST_REPLY } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import type { ScanMatch, Shipment } from '../../types/orders';
import { ReceiveScreen } from './ReceiveScreen';

const LOOKUP_ROUTE = 'GET /shipments/by-code';
const line = buildShipmentLine();
const shipment = buildShipment({ lines: [line] });
const receivedShipment = { ...shipment, lines: [{ ...line, openQty: 0 }], receipts: [buildReceipt(line, 10)] };
const recordedReceipt = { ...buildReceipt(line, 10), orderStatus: 'received', shipment: receivedShipment };

const buildMatch = (shipments: Shipment[], productIds: string[] = []): ScanMatch => ({ shipments, productIds });
const pressButton = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function scanCode(routes: ApiRoutes = {}, options: { params?: object; isOffline?: boolean } = {}) {
  const device = createFakeDevice();
  device.permissions.setStatus('camera', 'granted');
  const result = await renderScreen(ReceiveScreen, {
    ...options,
    device,
    routes: { [LOOKUP_ROUTE]: buildMatch([shipment]), 'POST /receipts': recordedReceipt, ...routes },
  });
  await waitFor(() => expect(device.camera.isScanning()).toBe(true));
  act(() => device.camera.scanCode({ value: shipment.labelBarcode, symbology: 'code-128' }));
  return result;
}

test('a lowered quantity shows the missing units', async () => {
  await scanCode();

  await pressButton('Decrease quantity of Nitrile Gloves');

  expect(screen.getByText('1 of 10 missing')).toBeOnTheScreen();
});

test('damaged units come out of the received quantity, and extra units do not add to it', async () => {
  const { api } = await scanCode();
  await pressButton('Report damaged or extra items');
  await pressButton('Increase quantity of damaged Nitrile Gloves');
  await pressButton('Increase quantity of extra Nitrile Gloves');
  await pressButton('Done');

  await pressButton('Confirm 9 units received');

  await screen.findByText('That completes the order.');
  expect(api.getRequests('POST /receipts')).toMatchObject([
    { body: { lines: [{ qty: 9, damagedQty: 1, extraQty: 1 }] } },
  ]);
});

test('a retry after a lost reply carries the same idempotency key', async () => {
  const { api } = await scanCode({ 'POST /receipts': LOST_REPLY });
  await pressButton('Confirm 10 units received');
  await screen.findByRole('alert');
  api.routes['POST /receipts'] = recordedReceipt;

  await pressButton('Confirm 10 units received');

  await screen.findByText('That completes the order.');
  const [first, second] = api.getRequests('POST /receipts').map(request => request.headers['idempotency-key']);
  expect(second).toBe(first);
});

test('a repeated scan offers only the open quantity', async () => {
  const partialShipment = { ...shipment, lines: [{ ...line, openQty: 2 }], receipts: [buildReceipt(line, 8)] };

  await scanCode({ [LOOKUP_ROUTE]: buildMatch([partialShipment]) });

  expect(await screen.findByText('8 × Nitrile Gloves')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm 2 units received' })).toBeOnTheScreen();
});

test("a colleague's earlier confirmation turns into the repeat warning", async () => {
  const { api } = await scanCode({ 'POST /receipts': buildErrorReply(409, 'already_received', 'Already received.') });
  await screen.findByText('Package matched');
  api.routes[LOOKUP_ROUTE] = buildMatch([receivedShipment]);

  await pressButton('Confirm 10 units received');

  expect(await screen.findByText(/^Received by Front Desk/)).toBeOnTheScreen();
});

test('a product in several packages opens the chooser', async () => {
  const otherShipment = buildShipment({ orderNumber: 'TC-2000', lines: [{ ...line, openQty: 3 }] });
  await scanCode({ [LOOKUP_ROUTE]: buildMatch([shipment, otherShipment], [line.productId]) });

  await pressButton(/Order TC-2000/);

  expect(screen.getByRole('button', { name: 'Confirm 3 units received' })).toBeOnTheScreen();
});

test('opened from an order, a product skips the chooser', async () => {
  const match = buildMatch([buildShipment({ lines: [line] }), shipment], [line.productId]);

  await scanCode({ [LOOKUP_ROUTE]: match }, { params: { orderId: shipment.orderId } });

  expect(await screen.findByText('Package matched')).toBeOnTheScreen();
});

test("a product code counts only that product's line", async () => {
  const twoLineShipment = buildShipment({ lines: [line, buildShipmentLine({ title: 'Wipes' })] });

  await scanCode({ [LOOKUP_ROUTE]: buildMatch([twoLineShipment], [line.productId]) });

  expect(await screen.findByRole('button', { name: 'Confirm 10 units received' })).toBeOnTheScreen();
});

test("an unknown code shows the server's message", async () => {
  await scanCode({ [LOOKUP_ROUTE]: buildErrorReply(404, 'no_matching_shipment', 'No shipment has that code.') });

  expect(await screen.findByText('No shipment has that code.')).toBeOnTheScreen();
});

test('Confirm is disabled offline', async () => {
  const { device } = await scanCode();
  await screen.findByText('Package matched');

  act(() => device.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Confirm 10 units received' })).toBeDisabled();
});

test('a scan made offline is queued', async () => {
  await scanCode({}, { isOffline: true });

  expect(await screen.findByText('Scans to confirm · 1')).toBeOnTheScreen();
});
