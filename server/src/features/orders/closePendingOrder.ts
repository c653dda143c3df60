import { and, eq } from 'drizzle-orm';
import type { MemberContext, ServerContext } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import { releasePayment } from '../payments/ledger.js';
import { orders, type Order } from './orders.tables.js';
import { lockOrderProducts, restoreStock } from './stock.js';
import { transitionOrder, type OrderTransition } from './transitionOrder.js';

/** Rejects, cancels or expires a locked pending order, and gives back its hold and its stock. */
export async function closePendingOrder(
  transaction: Transaction,
  context: Pick<ServerContext, 'clock'>,
  pendingOrder: Order,
  transition: OrderTransition & { status: 'rejected' | 'cancelled' },
): Promise<Order> {
  const order = await transitionOrder(transaction, context, pendingOrder, transition);
  await releasePayment(transaction, order, context.clock.now());
  await restoreStock(transaction, order.id);
  return order;
}

/** For a member who leaves the business. The caller holds the business lock. */
export async function cancelPendingOrdersOfBuyer(
  transaction: Transaction,
  context: MemberContext,
  buyerId: string,
): Promise<void> {
  const pendingOrders = await transaction
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.businessId, context.business.id),
        eq(orders.buyerId, buyerId),
        eq(orders.status, 'pending_approval'),
      ),
    )
    .for('no key update');
  if (pendingOrders.length === 0) return;

  // All products at once: locking them order by order would break the id order.
  const orderIds = pendingOrders.map(order => order.id);
  await lockOrderProducts(transaction, orderIds);
  for (const order of pendingOrders) {
    await closePendingOrder(transaction, context, order, {
      status: 'cancelled',
      kind: 'cancelled',
      actor: context.member,
      note: 'The buyer left the business.',
    });
  }
}
