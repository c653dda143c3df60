import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Transaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { members } from '../accounts/accounts.tables.js';
import { findRestriction } from '../cart/purchaseProblems.js';
import { listProductSummaries } from '../catalog/productSummaries.js';
import { estimateDeliveryDates } from '../checkout/deliveryDates.js';
import { closePendingOrder } from '../orders/closePendingOrder.js';
import { listOrderLines } from '../orders/getOrder.js';
import { lockOrder } from '../orders/lockOrder.js';
import { hasExpired, isRoutedTo } from '../orders/orderAccess.js';
import { notifyBuyer } from '../orders/orderNotifications.js';
import type { Order } from '../orders/orders.tables.js';
import { placeOrder } from '../orders/placeOrder.js';
import { assertTransition } from '../orders/transitionOrder.js';

async function lockOrderForDecision(
  transaction: Transaction,
  { member, clock }: MemberContext,
  orderId: string,
): Promise<Order> {
  const order = await lockOrder(transaction, member.businessId, orderId);
  if (order.buyerId === member.id) throw new ApiError(403, 'own_order', "You can't decide on your own order.");
  if (!isRoutedTo(member, order))
    throw new ApiError(403, 'not_approver', "This order wasn't sent to you for approval.");
  assertTransition(order, 'rejected');
  if (hasExpired(order, clock.now())) throw new ApiError(409, 'order_expired', 'This order expired after 7 days.');
  return order;
}

/** Refuses an order with a product that was blocked, or a credential that lapsed, while it waited. */
async function assertStillAllowed(transaction: Transaction, context: MemberContext, order: Order): Promise<void> {
  const buyer = getOnlyRow(await transaction.select().from(members).where(eq(members.id, order.buyerId)));
  const productIds = (await listOrderLines(transaction, order.id)).map(line => line.productId);
  for (const product of await listProductSummaries(transaction, { ...context, member: buyer }, productIds)) {
    const restriction = findRestriction(product);
    if (restriction) throw new ApiError(409, restriction.code, `${product.title}: ${restriction.message}`);
  }
}

export function approveOrder(context: MemberContext, orderId: string, note: string | null): Promise<Order> {
  const { member, business, clock } = context;
  return runTransaction(context.database, async transaction => {
    const order = await lockOrderForDecision(transaction, context, orderId);
    await assertStillAllowed(transaction, context, order);
    await notifyBuyer(
      transaction,
      order,
      'was approved',
      `${member.displayName} approved it, and it is now placed. ${note ?? ''}`.trim(),
    );
    const deliveryDates = estimateDeliveryDates(clock.now(), business.timeZone, order.address.consolidatedWeekday);
    return placeOrder(transaction, context, order, {
      kind: 'approved',
      actor: member,
      note,
      changes: {
        approverId: member.id,
        approverName: member.displayName,
        approvalNote: note,
        estimatedDeliveryDate: deliveryDates[order.deliveryPref],
      },
    });
  });
}

export function rejectOrder(context: MemberContext, orderId: string, note: string): Promise<Order> {
  const { member } = context;
  return runTransaction(context.database, async transaction => {
    const order = await lockOrderForDecision(transaction, context, orderId);
    await notifyBuyer(transaction, order, 'was rejected', `${member.displayName} wrote: ${note}`);
    return closePendingOrder(transaction, context, order, {
      status: 'rejected',
      kind: 'rejected',
      actor: member,
      note,
      changes: { approverId: member.id, approverName: member.displayName, approvalNote: note },
    });
  });
}
