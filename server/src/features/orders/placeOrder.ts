import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import { enqueueOrderSync } from '../accounting/enqueueSync.js';
import { issueInvoice } from '../invoices/issueInvoice.js';
import { capturePayment } from '../payments/ledger.js';
import { recordOrderSpend } from '../spend/recordSpend.js';
import type { Order } from './orders.tables.js';
import { transitionOrder, type OrderTransition } from './transitionOrder.js';

/** The only way that an order becomes placed, so that every placed order is captured, invoiced, counted and synced. */
export async function placeOrder(
  transaction: Transaction,
  context: MemberContext,
  pendingOrder: Order,
  transition: Omit<OrderTransition, 'status'>,
): Promise<Order> {
  const placedAt = context.clock.now();
  const changes = { ...transition.changes, placedAt };
  const order = await transitionOrder(transaction, context, pendingOrder, { ...transition, status: 'placed', changes });
  await capturePayment(transaction, order, placedAt);
  await recordOrderSpend(transaction, order.id);
  await enqueueOrderSync(transaction, order, placedAt);
  // Last, because every business shares the invoice counter's lock.
  await issueInvoice(transaction, context, order);
  return order;
}
