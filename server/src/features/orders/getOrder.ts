import { and, eq, inArray, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery, type Executor } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import { members, type Member } from '../accounts/accounts.tables.js';
import { formatOrderNumber } from './formatOrderNumber.js';
import { canCancelOrder, hasExpired, isRoutedTo, matchVisibleOrders } from './orderAccess.js';
import type { OrderDetail } from './orders.schemas.js';
import { orderEvents, orderLines, orders, type Order, type OrderLine } from './orders.tables.js';

const getLinesQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(orderLines)
    .where(eq(orderLines.orderId, sql.placeholder('orderId')))
    .orderBy(orderLines.position)
    .prepare('list_order_lines'),
);

const getEventsQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(orderEvents)
    .where(eq(orderEvents.orderId, sql.placeholder('orderId')))
    .orderBy(orderEvents.id)
    .prepare('list_order_events'),
);

export function listOrderLines(executor: Executor, orderId: string): Promise<OrderLine[]> {
  return getLinesQuery(executor).execute({ orderId });
}

/** An order that the member may not see is 404. */
export async function getVisibleOrder(executor: Executor, member: Member, orderId: string): Promise<Order> {
  const rows = await executor
    .select()
    .from(orders)
    .where(and(eq(orders.id, orderId), matchVisibleOrders(member)));
  return getRowOrNotFound(rows, 'order');
}

async function listWaitingForNames(executor: Executor, order: Order): Promise<string[]> {
  if (order.status !== 'pending_approval') return [];
  const approvers = await executor
    .select({ displayName: members.displayName })
    .from(members)
    .where(inArray(members.id, order.routedApproverIds ?? []))
    .orderBy(members.displayName);
  return approvers.map(approver => approver.displayName);
}

export async function toOrderDetail({ database, member, clock }: MemberContext, order: Order): Promise<OrderDetail> {
  const lines = await listOrderLines(database, order.id);
  const number = formatOrderNumber(order.sequenceNumber);
  return {
    ...order,
    number,
    paymentRef: number,
    lines: lines.map(line => ({ ...line, totalCents: line.unitPriceCents * line.quantity })),
    timeline: await getEventsQuery(database).execute({ orderId: order.id }),
    waitingForNames: await listWaitingForNames(database, order),
    canCancel: canCancelOrder(member, order),
    canDecide: order.status === 'pending_approval' && isRoutedTo(member, order) && !hasExpired(order, clock.now()),
  };
}

export async function getOrder(context: MemberContext, orderId: string): Promise<OrderDetail> {
  return toOrderDetail(context, await getVisibleOrder(context.database, context.member, orderId));
}
