import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';
import { and, eq, lte, or } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { defineJob } from '../../jobs/defineJob.js';
import { closePendingOrder } from '../orders/closePendingOrder.js';
import { lockOrder } from '../orders/lockOrder.js';
import { hasExpired } from '../orders/orderAccess.js';
import { notifyApprovers, notifyBuyer } from '../orders/orderNotifications.js';
import { orders, type Order } from '../orders/orders.tables.js';

/** Days 3 and 6 of the seven. */
const REMINDER_HOURS_BEFORE_EXPIRY = [96, 24];
const MAX_ORDERS_PER_RUN = 500;

async function expireOrder(transaction: Transaction, context: ServerContext, order: Order): Promise<void> {
  await closePendingOrder(transaction, context, order, { status: 'cancelled', kind: 'expired' });
  await notifyBuyer(
    transaction,
    order,
    'has expired',
    'Nobody approved it within 7 days. You can put it back in your cart.',
  );
}

async function remindApprovers(transaction: Transaction, order: Order, expiresAt: Date, now: Date): Promise<void> {
  const reminderCount = REMINDER_HOURS_BEFORE_EXPIRY.filter(hours => expiresAt <= addHours(now, hours)).length;
  if (reminderCount <= order.reminderCount) return;
  await transaction.update(orders).set({ reminderCount }).where(eq(orders.id, order.id));
  const daysLeft = Math.max(1, Math.round(differenceInHours(expiresAt, now) / 24));
  await notifyApprovers(transaction, order, order.routedApproverIds ?? [], daysLeft);
}

/** Expires the pending orders that are due, and sends the reminders that are due. */
export async function processPendingOrders(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const isReminderDue = REMINDER_HOURS_BEFORE_EXPIRY.map((hours, index) =>
    and(lte(orders.expiresAt, addHours(now, hours)), eq(orders.reminderCount, index)),
  );
  const dueOrders = await context.database
    .select({ id: orders.id, businessId: orders.businessId })
    .from(orders)
    .where(and(eq(orders.status, 'pending_approval'), or(lte(orders.expiresAt, now), ...isReminderDue)))
    .orderBy(orders.expiresAt)
    .limit(MAX_ORDERS_PER_RUN);

  for (const { id, businessId } of dueOrders) {
    await runTransaction(context.database, async transaction => {
      const order = await lockOrder(transaction, businessId, id);
      if (hasExpired(order, now)) {
        await expireOrder(transaction, context, order);
      } else if (order.status === 'pending_approval' && order.expiresAt) {
        await remindApprovers(transaction, order, order.expiresAt, now);
      }
    });
  }
}

export const approvalJobs = [
  defineJob({
    name: 'process_pending_orders',
    payloadSchema: z.object({}),
    schedule: '* * * * *',
    run: processPendingOrders,
  }),
];
