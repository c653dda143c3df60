import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { matchScan } from '../../services/api/receipt.service';
import { getErrorMessage, hasErrorCode } from '../../services/core/apiError';
import {
  getQueuedScans,
  removeScans,
  saveScanOutcome,
  type Scan,
  type ScanOutcome,
  useScanQueueStore,
} from '../../store/scanQueue.store';
import { useSessionStore } from '../../store/session.store';
import { showToast } from '../../store/toast.store';
import type { ScanMatch } from '../../types/orders';
import { countOpenUnits, formatPackageName } from '../../utils/shipments';
import { formatCount } from '../../utils/text';
import { useIsOffline } from '../core/useIsOffline';
import { useMember } from '../core/useMember';
import { useQueuedScans } from './useQueuedScans';

const RETRY_INTERVAL_MS = 30_000;
const FINAL_ERROR_CODES = ['invalid_code', 'invalid_input', 'no_matching_shipment'];

function summarizeMatch({ shipments, productIds }: ScanMatch): ScanOutcome {
  const [shipment] = shipments;
  if (!shipment) {
    throw new Error('ScanMatch.shipments is empty');
  }
  const kind = countOpenUnits(shipment) > 0 ? 'open' : 'received';
  const productLine = shipment.lines.find(line => productIds.includes(line.productId));
  return productLine
    ? { kind, title: productLine.title }
    : { kind, title: formatPackageName(shipment), shipmentId: shipments.length === 1 ? shipment.id : undefined };
}

/** Rejects when the failure says nothing about the code, so that the scan stays unsent. */
async function sendScan(scan: Scan): Promise<ScanOutcome> {
  try {
    return summarizeMatch(await matchScan(scan));
  } catch (error) {
    if (FINAL_ERROR_CODES.some(code => hasErrorCode(error, code))) {
      return { kind: 'unmatched', title: getErrorMessage(error) };
    }
    throw error;
  }
}

function findUnsentScan(memberId: string): Scan | undefined {
  return getQueuedScans(memberId).find(scan => !scan.outcome);
}

async function sendQueuedScans(memberId: string, signal: AbortSignal): Promise<null> {
  for (let scan = findUnsentScan(memberId); scan && !signal.aborted; scan = findUnsentScan(memberId)) {
    saveScanOutcome(memberId, scan.value, await sendScan(scan));
  }
  const openScanCount = getQueuedScans(memberId).filter(scan => scan.outcome?.kind === 'open').length;
  if (openScanCount > 0 && !signal.aborted) {
    showToast(`${formatCount(openScanCount, 'scan')} to confirm in Orders`);
  }
  return null;
}

/** Loads the scan queue and looks up its unsent codes whenever the app is online. It never records a receipt. */
export function useScanQueueSync(): void {
  const memberId = useMember().id;
  const isOffline = useIsOffline();
  const hasUnsentScans = useQueuedScans().some(scan => !scan.outcome);

  useEffect(() => {
    void useScanQueueStore.persist.rehydrate();
    return useSessionStore.subscribe(({ signOutReason }) => {
      if (signOutReason === 'requested') {
        removeScans(memberId, () => true);
      }
    });
  }, [memberId]);

  useQuery({
    queryKey: ['scanQueue'],
    queryFn: ({ signal }) => sendQueuedScans(memberId, signal),
    enabled: hasUnsentScans && !isOffline,
    staleTime: 0,
    refetchInterval: RETRY_INTERVAL_MS,
  });
}
