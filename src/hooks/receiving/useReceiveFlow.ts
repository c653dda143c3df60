import { hasErrorCode } from '../../services/core/apiError';
import type { RecordedReceipt, Shipment } from '../../types/orders';
import { type ReceiptDraft, useReceiptDraft } from './useReceiptDraft';
import { useRecordReceipt } from './useRecordReceipt';
import { type LookupState, type MatchedState, type ScanLookup, useScanLookup } from './useScanLookup';

export type ReceiveState =
  LookupState | { step: 'repeated'; shipment: Shipment } | { step: 'recorded'; receipt: RecordedReceipt };

export interface ReceiveFlow extends Omit<ScanLookup, 'state'> {
  state: ReceiveState;
  draft: ReceiptDraft;
  confirmReceipt: () => void;
  isConfirming: boolean;
  confirmError: Error | null;
}

/** The Receive screen's steps: scan, match, count, confirm. */
export function useReceiveFlow(orderId: string | undefined): ReceiveFlow {
  const lookup = useScanLookup(orderId);
  const match = lookup.state.step === 'matched' ? lookup.state : undefined;
  const draft = useReceiptDraft(match);
  const recording = useRecordReceipt();
  const isRecordingMatch = match !== undefined && recording.variables?.match === match;

  function getState(): ReceiveState {
    if (isRecordingMatch && recording.data) {
      return { step: 'recorded', receipt: recording.data };
    }
    return match && draft.counts.length === 0 ? { step: 'repeated', shipment: match.shipment } : lookup.state;
  }

  // A colleague was first. The lookup shows what they received; a product code could match another package instead.
  function showEarlierReceipt({ scan, shipment, productIds }: MatchedState): void {
    lookup.lookUpScan(productIds.length > 0 ? { value: shipment.labelBarcode, scannedAt: scan.scannedAt } : scan);
  }

  function confirmReceipt(): void {
    if (match) {
      recording.mutate(
        { match, draft },
        { onError: error => hasErrorCode(error, 'already_received') && showEarlierReceipt(match) },
      );
    }
  }

  return {
    ...lookup,
    state: getState(),
    draft,
    confirmReceipt,
    isConfirming: recording.isPending,
    confirmError: isRecordingMatch ? recording.error : null,
  };
}
