import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '../services/core/deviceStorage';

export interface Scan {
  value: string;
  symbology?: string;
  /** An ISO timestamp. */
  scannedAt: string;
}

/** What the server made of a queued scan. It only labels the entry: confirming looks the code up again. */
export interface ScanOutcome {
  kind: 'open' | 'received' | 'unmatched';
  title: string;
  /** Set when the code names one package. */
  shipmentId?: string;
}

export interface QueuedScan extends Scan {
  /** Undefined until the scan has been sent. */
  outcome?: ScanOutcome;
}

interface ScanQueueState {
  scansByMemberId: Record<string, QueuedScan[] | undefined>;
}

/** Kept per member, because a forced sign-out must neither lose scans nor show them to the next member. */
export const useScanQueueStore = create<ScanQueueState>()(
  persist(() => ({ scansByMemberId: {} }), {
    name: 'scanQueue',
    storage: createJSONStorage(() => deviceStorage),
    // The device's storage is unknown at import time, so `useScanQueueSync` hydrates the store.
    skipHydration: true,
  }),
);

export function getQueuedScans(memberId: string): QueuedScan[] {
  return useScanQueueStore.getState().scansByMemberId[memberId] ?? [];
}

function setQueuedScans(memberId: string, scans: QueuedScan[]): void {
  useScanQueueStore.setState(state => ({
    scansByMemberId: { ...state.scansByMemberId, [memberId]: scans.length > 0 ? scans : undefined },
  }));
}

/** Returns false, and keeps the earlier entry, if the code is already queued. */
export function enqueueScan(memberId: string, scan: Scan): boolean {
  const scans = getQueuedScans(memberId);
  const isNew = scans.every(queuedScan => queuedScan.value !== scan.value);
  if (isNew) {
    setQueuedScans(memberId, [...scans, scan]);
  }
  return isNew;
}

export function removeScans(memberId: string, isRemoved: (scan: QueuedScan) => boolean): void {
  setQueuedScans(
    memberId,
    getQueuedScans(memberId).filter(scan => !isRemoved(scan)),
  );
}

/** Two codes can name one package, such as its label scanned and then typed. The later entry is dropped. */
export function saveScanOutcome(memberId: string, value: string, outcome: ScanOutcome): void {
  const scans = getQueuedScans(memberId);
  const isDuplicate =
    outcome.shipmentId !== undefined &&
    scans.some(scan => scan.value !== value && scan.outcome?.shipmentId === outcome.shipmentId);
  setQueuedScans(
    memberId,
    isDuplicate
      ? scans.filter(scan => scan.value !== value)
      : scans.map(scan => (scan.value === value ? { ...scan, outcome } : scan)),
  );
}
