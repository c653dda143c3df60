import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { recordReceipt } from '../../services/api/receipt.service';
import { submitIdempotently } from '../../services/core/idempotency';
import { useDevice } from '../../services/device/DeviceProvider';
import { removeScans } from '../../store/scanQueue.store';
import type { RecordedReceipt } from '../../types/orders';
import { useMember } from '../core/useMember';
import { ORDERS_QUERY_KEY } from '../orders/orderKeys';
import type { ReceiptDraft } from './useReceiptDraft';
import type { MatchedState } from './useScanLookup';

interface ReceiptSubmission {
  match: MatchedState;
  draft: ReceiptDraft;
}

function submitReceipt({ match: { scan, shipment }, draft }: ReceiptSubmission): Promise<RecordedReceipt> {
  const body = {
    shipmentId: shipment.id,
    scannedCode: scan.value,
    symbology: scan.symbology,
    scannedAt: scan.scannedAt,
    knownReceiptCount: shipment.receipts.length,
    note: draft.note,
    lines: draft.counts.map(({ orderLineId, qty, damagedQty, extraQty }) => ({
      orderLineId,
      qty,
      damagedQty,
      extraQty,
    })),
  };
  // With the count in the scope, a retry reuses its key and a later receipt of the remaining units does not.
  return submitIdempotently(`receipt:${shipment.id}:${body.knownReceiptCount}`, key => recordReceipt(body, key));
}

export function useRecordReceipt(): UseMutationResult<RecordedReceipt, Error, ReceiptSubmission> {
  const queryClient = useQueryClient();
  const { haptics } = useDevice();
  const memberId = useMember().id;
  return useMutation({
    mutationFn: submitReceipt,
    onSuccess: (_receipt, { match }) => {
      haptics.triggerFeedback('success');
      removeScans(memberId, scan => scan.value === match.scan.value);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY }),
  });
}
