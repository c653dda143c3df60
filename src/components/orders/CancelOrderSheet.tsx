import type { ReactElement } from 'react';
import { useCancelOrder } from '../../hooks/orders/useCancelOrder';
import { showToast } from '../../store/toast.store';
import type { Order } from '../../types/orders';
import { formatMoney } from '../../utils/money';
import { ConfirmSheet } from '../shared/ConfirmSheet';

interface CancelOrderSheetProps {
  order: Order;
  isOpen: boolean;
  onClose: () => void;
}

export function CancelOrderSheet({ order, isOpen, onClose }: CancelOrderSheetProps): ReactElement {
  const cancellation = useCancelOrder(order.id);
  const amount = formatMoney(order.totalCents - order.refundedCents, order.currency);

  function cancelOrder(): void {
    cancellation.mutate(undefined, {
      onSuccess: () => {
        onClose();
        showToast(`Order ${order.number} cancelled`, { tone: 'success' });
      },
    });
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      onClose={onClose}
      title={`Cancel order ${order.number}?`}
      message={
        order.placedAt
          ? `It won't ship, and you'll get a credit note for ${amount}. This can't be undone.`
          : `It leaves your approvers' list, and the ${amount} hold is released. This can't be undone.`
      }
      confirmLabel="Yes, cancel order"
      cancelLabel="Keep order"
      mutation={cancellation}
      isConfirmDisabled={cancellation.isError && !order.canCancel}
      onConfirm={cancelOrder}
    />
  );
}
