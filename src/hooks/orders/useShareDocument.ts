import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage, hasErrorCode } from '../../services/core/apiError';
import { downloadMemberFile } from '../../services/core/download';
import { useDevice } from '../../services/device/DeviceProvider';
import { showToast } from '../../store/toast.store';
import type { OrderDocument } from '../../types/orders';
import { useMember } from '../core/useMember';
import { getOrderDetailOptions } from './useOrderDetailQuery';

const OFFLINE_MESSAGE = "This PDF isn't saved on your phone yet. Reconnect to download it.";

interface DocumentSharing {
  shareDocument: () => void;
  isLoading: boolean;
}

/** Opens a PDF in the share sheet. A document never changes, so a stored copy is used without a request. */
export function useShareDocument(loadDocument: () => OrderDocument | Promise<OrderDocument>): DocumentSharing {
  const { files, shareSheet } = useDevice();
  const memberId = useMember().id;
  const mutation = useMutation({
    mutationFn: async () => {
      const { number, pdfUrl } = await loadDocument();
      const fileName = { name: `${number}.pdf`, mimeType: 'application/pdf' };
      const file = (await files.findFile({ ...fileName, memberId })) ?? (await downloadMemberFile(pdfUrl, fileName));
      await shareSheet.shareFile(file);
    },
    onError: error =>
      showToast(hasErrorCode(error, 'offline') ? OFFLINE_MESSAGE : getErrorMessage(error), { tone: 'error' }),
  });
  return { shareDocument: () => mutation.mutate(), isLoading: mutation.isPending };
}

/** Shares the invoice of a placed order. */
export function useShareInvoice(orderId: string): DocumentSharing {
  const queryClient = useQueryClient();
  return useShareDocument(async () => {
    const options = getOrderDetailOptions(orderId);
    // The cached detail can date from before the order was placed.
    const invoice =
      (await queryClient.ensureQueryData(options)).fulfilment.invoice ??
      (await queryClient.fetchQuery({ ...options, staleTime: 0 })).fulfilment.invoice;
    if (!invoice) {
      throw new Error(`Order has no invoice: orderId=${orderId}`);
    }
    return invoice;
  });
}
