import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMember } from '../../../test/factories/member';
import { buildShipment } from '../../../test/factories/shipment';
import { type ApiRoutes, buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { ScansToConfirm } from '../../components/receiving/ScansToConfirm';
import { endSession } from '../../services/core/session';
import { enqueueScan, getQueuedScans } from '../../store/scanQueue.store';
import { useSessionStore } from '../../store/session.store';
import { useScanQueueSync } from './useScanQueueSync';

const LOOKUP_ROUTE = 'GET /shipments/by-code';

function SyncedScans() {
  useScanQueueSync();
  return <ScansToConfirm includesUnsent onSelect={() => undefined} />;
}

function SignedInScans() {
  return useSessionStore(state => state.session) && <SyncedScans />;
}

const buildScan = (value: string) => ({ value, scannedAt: '2027-01-08T17:00:00.000Z' });

async function queueOffline(
  codes: string[],
  lookupReply: ApiRoutes[string] = { productIds: [], shipments: [buildShipment()] },
) {
  const member = buildMember();
  const result = await renderScreen(SignedInScans, {
    member,
    isOffline: true,
    routes: { [LOOKUP_ROUTE]: lookupReply },
  });
  act(() => codes.forEach(code => enqueueScan(member.id, buildScan(code))));
  return { ...result, member, reconnect: () => act(() => result.device.network.setConnected(true)) };
}

test('reconnecting looks a scan up and records no receipt', async () => {
  const { api, reconnect } = await queueOffline(['label']);

  reconnect();

  expect(await screen.findByText('Order TC-1042')).toBeOnTheScreen();
  expect(api.getRequests('POST /receipts')).toEqual([]);
});

test('two codes of one package become one scan to confirm', async () => {
  const { reconnect } = await queueOffline(['label', 'tracking code']);

  reconnect();

  expect(await screen.findByText('Scans to confirm · 1')).toBeOnTheScreen();
});

test('a code without a shipment is listed as no match', async () => {
  const { reconnect } = await queueOffline(['label'], buildErrorReply(404, 'no_matching_shipment', 'No shipment.'));

  reconnect();

  expect(await screen.findByText(/^No match/)).toBeOnTheScreen();
});

test('a server error leaves the scan unsent', async () => {
  const { queryClient, reconnect } = await queueOffline(
    ['label'],
    buildErrorReply(500, 'internal_error', 'Try again.'),
  );

  reconnect();

  await waitFor(() => expect(queryClient.getQueryState(['scanQueue'])?.status).toBe('error'));
  expect(screen.getByText(/^Not sent yet/)).toBeOnTheScreen();
});

test("another member's scans stay hidden", async () => {
  await queueOffline([]);

  act(() => void enqueueScan('another-member', buildScan('label')));

  expect(screen.queryByText(/Scans to confirm/)).toBeNull();
});

test.each([
  ['requested', 0],
  ['expired', 1],
] as const)('a sign-out that is %s leaves %i scans', async (reason, scanCount) => {
  const { member } = await queueOffline(['label']);

  await act(() => endSession(reason));

  expect(getQueuedScans(member.id)).toHaveLength(scanCount);
});
