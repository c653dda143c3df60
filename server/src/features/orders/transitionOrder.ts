import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { definePreparedQuery, getOnlyRow, type Transaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import type { Member } from '../accounts/accounts.tables.js';
import { orderEvents, orders, type Order, type OrderEvent, type OrderStatus } from './orders.tables.js';

/** A status that lists itself can recur, as it does with a second shipment or receipt. */
const NEXT_STATUSES: Record<OrderStatus, OrderStatus[]> = {
  pending_approval: ['placed', 'rejected', 'cancelled'],
  placed: ['shipped', 'cancelled'],
  shipped: ['shipped', 'partially_received', 'received'],
  partially_received: ['partially_received', 'received'],
  received: [],
  rejected: [],
  cancelled: [],
};

const REFUSALS: Record<OrderStatus, string> = {
  pending_approval: 'This order is still waiting for approval.',
  placed: 'This order was already placed.',
  shipped: 'This order has already shipped.',
  partially_received: 'This order has already shipped.',
  received: 'This order was already received.',
  rejected: 'This order was already rejected.',
  cancelled: 'This order was already cancelled.',
};

interface OrderEventInput {
  kind: OrderEvent['kind'];
  actor?: Pick<Member, 'id' | 'displayName'>;
  note?: string | null;
}

export interface OrderTransition extends OrderEventInput {
  status: OrderStatus;
  /** Other columns that change with the status. */
  changes?: Partial<typeof orders.$inferInsert>;
}

export function canTransition(order: Pick<Order, 'status'>, status: OrderStatus): boolean {
  return NEXT_STATUSES[order.status].includes(status);
}

export function assertTransition(order: Order, status: OrderStatus): void {
  if (!canTransition(order, status)) {
    throw new ApiError(409, 'invalid_order_status', REFUSALS[order.status], { status: order.status });
  }
}

const getEventQuery = definePreparedQuery(executor =>
  executor
    .insert(orderEvents)
    .values({
      businessId: sql.placeholder('businessId'),
      orderId: sql.placeholder('orderId'),
      kind: sql.placeholder('kind'),
      actorId: sql.placeholder('actorId'),
      actorName: sql.placeholder('actorName'),
      note: sql.placeholder('note'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare('append_order_event'),
);

export async function appendOrderEvent(
  transaction: Transaction,
  { clock }: Pick<ServerContext, 'clock'>,
  order: Order,
  { kind, actor, note }: OrderEventInput,
): Promise<void> {
  await getEventQuery(transaction).execute({
    businessId: order.businessId,
    orderId: order.id,
    kind,
    actorId: actor?.id ?? null,
    actorName: actor?.displayName ?? null,
    note: note ?? null,
    createdAt: clock.now(),
  });
}

/** The only function that changes an order's status. `order` comes from `lockOrder`, or from this transaction's insert. */
export async function transitionOrder(
  transaction: Transaction,
  context: Pick<ServerContext, 'clock'>,
  order: Order,
  transition: OrderTransition,
): Promise<Order> {
  assertTransition(order, transition.status);
  await appendOrderEvent(transaction, context, order, transition);
  const changes = { ...transition.changes, status: transition.status };
  return getOnlyRow(await transaction.update(orders).set(changes).where(eq(orders.id, order.id)).returning());
}
