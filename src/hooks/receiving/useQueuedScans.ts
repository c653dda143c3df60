import { type QueuedScan, useScanQueueStore } from '../../store/scanQueue.store';
import { useMember } from '../core/useMember';

const NO_SCANS: QueuedScan[] = [];

/** The member's scans that are unsent or wait for confirmation, oldest first. A chosen sign-out deletes them. */
export function useQueuedScans(): QueuedScan[] {
  const memberId = useMember().id;
  return useScanQueueStore(state => state.scansByMemberId[memberId] ?? NO_SCANS);
}
