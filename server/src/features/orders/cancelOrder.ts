import type { MemberContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { issueCreditNote } from '../invoices/issueCreditNote.js';
import { refundPayment } from '../payments/ledger.js';
import { closePendingOrder } from './closePendingOrder.js';
import { getVisibleOrder } from './getOrder.js';
import { lockOrder } from './lockOrder.js';
import { isOrderOwner } from './orderAccess.js';
import { notifyBuyer } from './orderNotifications.js';
import type { Order } from './orders.tables.js';
import { restoreStock } from './stock.js';
import { transitionOrder } from './transitionOrder.js';

async function cancelLockedOrder(transaction: Transaction, context: MemberContext, order: Order): Promise<void> {
  const transition = { status: 'cancelled', kind: 'cancelled', actor: context.member } as const;
  if (order.status === 'pending_approval') {
    await closePendingOrder(transaction, context, order, transition);
    return;
  }
  await transitionOrder(transaction, context, order, transition);
  await restoreStock(transaction, order.id);
  const creditNote = await issueCreditNote(transaction, context, order, { reason: 'Order cancelled' });
  await refundPayment(transaction, order, creditNote.totalCents, context.clock.now());
}

/** Cancels an order that is pending, or placed and not yet shipped. */
export async function cancelOrder(context: MemberContext, orderId: string): Promise<void> {
  const { member } = context;
  if (!isOrderOwner(member, await getVisibleOrder(context.database, member, orderId))) {
    throw new ApiError(403, 'not_order_owner', 'Only the buyer or an admin can cancel this order.');
  }
  await runTransaction(context.database, async transaction => {
    const order = await lockOrder(transaction, member.businessId, orderId);
    await cancelLockedOrder(transaction, context, order);
    if (order.buyerId !== member.id) {
      await notifyBuyer(transaction, order, 'was cancelled', `${member.displayName} cancelled your order.`);
    }
  });
}
