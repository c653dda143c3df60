import { format } from 'date-fns/format';
import { and, eq, ne } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { formatMoney } from '../../utils/money.js';
import { countWaitingApprovals, listApprovals } from '../approvals/listApprovals.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import { getOrder, toOrderDetail } from '../orders/getOrder.js';
import { listOrders } from '../orders/listOrders.js';
import { matchVisibleOrders } from '../orders/orderAccess.js';
import type { OrderDetail, OrderSummary } from '../orders/orders.schemas.js';
import { orders, UNFINISHED_ORDER_STATUSES } from '../orders/orders.tables.js';
import { shipments } from '../shipments/shipments.tables.js';
import { parseDate } from '../spend/period.js';
import type { AssistantReply } from './assistant.schemas.js';
import { findOrderNumber } from './intents.js';

const MAX_ORDER_COUNT = 3;

const formatArrivalDate = (date: string): string => format(parseDate(date), 'EEEE, MMMM d');

/** Returns undefined for an order that the member may not see, as for one that does not exist. */
export async function findOrderByNumber(context: MemberContext, orderNumber: number): Promise<OrderDetail | undefined> {
  const [order] = await context.database
    .select()
    .from(orders)
    .where(and(eq(orders.sequenceNumber, orderNumber), matchVisibleOrders(context.member)));
  return order && toOrderDetail(context, order);
}

export function createNoOrderReply(orderNumber?: number): AssistantReply {
  return orderNumber === undefined
    ? { text: "You haven't ordered anything yet. Tell me what you need and I'll find it." }
    : {
        text: `I couldn't find ${formatOrderNumber(orderNumber)} among your orders.`,
        link: { screen: 'orders', label: 'See all orders' },
      };
}

export async function trackOrder(context: MemberContext, orderNumber: number | null): Promise<AssistantReply> {
  if (orderNumber !== null) {
    const order = await findOrderByNumber(context, orderNumber);
    if (!order) return createNoOrderReply(orderNumber);
    return { text: await describeOrder(context, order), orders: [order], topic: { orderNumber } };
  }
  const items = await listOrdersToTrack(context);
  if (!items[0]) return createNoOrderReply();
  const latestOrder = await getOrder(context, items[0].id);
  const description = await describeOrder(context, latestOrder);
  return {
    text: items.length === 1 ? description : `Here are your latest open orders. ${description}`,
    orders: items,
    link: { screen: 'orders', label: 'See all orders' },
    topic: { orderNumber: findOrderNumber(latestOrder.number.toLowerCase()) ?? undefined },
  };
}

/** The member's own open orders, or else the open ones that they may see, or else the latest order. */
async function listOrdersToTrack(context: MemberContext): Promise<OrderSummary[]> {
  const openQuery = { status: [...UNFINISHED_ORDER_STATUSES], limit: MAX_ORDER_COUNT };
  const ownOrders = await listOrders(context, { ...openQuery, buyerId: context.member.id });
  if (ownOrders.items.length > 0) return ownOrders.items;
  const visibleOrders = await listOrders(context, openQuery);
  return visibleOrders.items.length > 0 ? visibleOrders.items : (await listOrders(context, { limit: 1 })).items;
}

async function describeOrder(context: MemberContext, order: OrderDetail): Promise<string> {
  switch (order.status) {
    case 'pending_approval': {
      const approvers = order.waitingForNames.join(' or ') || 'an approver';
      const reasons = order.approvalReasons.map(reason => `\n• ${reason.message}`).join('');
      return `${order.number} is waiting for approval from ${approvers}.${reasons}`;
    }
    case 'placed':
      return `${order.number} is being prepared and should arrive ${formatArrivalDate(order.estimatedDeliveryDate)}.`;
    case 'shipped':
    case 'partially_received':
      return describeShippedOrder(context, order);
    case 'received':
      return order.refundedCents > 0
        ? `${order.number} is complete, with ${formatMoney(order.refundedCents, order.currency)} credited for missing units.`
        : `${order.number} was received in full.`;
    case 'rejected':
      return `${order.number} was rejected by ${order.approverName}: “${order.approvalNote}”`;
    case 'cancelled':
      return `${order.number} was cancelled.`;
  }
}

async function describeShippedOrder({ database }: MemberContext, order: OrderDetail): Promise<string> {
  const [shipment] = await database
    .select()
    .from(shipments)
    .where(and(eq(shipments.orderId, order.id), ne(shipments.status, 'delivered')))
    .orderBy(shipments.estimatedDeliveryDate)
    .limit(1);
  if (order.status === 'partially_received') return `${order.number} is partly received. Some units are still open.`;
  return shipment
    ? `${order.number} is on its way with ${shipment.carrier} (${shipment.trackingCode}) and should arrive ${formatArrivalDate(shipment.estimatedDeliveryDate)}.`
    : `${order.number} has a delivered package. Scan it to mark it received.`;
}

export async function listWaitingApprovals(context: MemberContext): Promise<AssistantReply> {
  if (!context.member.roles.some(role => role === 'approver' || role === 'admin')) {
    const { items } = await listOrders(context, { status: ['pending_approval'], limit: MAX_ORDER_COUNT });
    const ownOrdersNote = items.length > 0 ? ' These orders of yours are waiting for someone else.' : '';
    return { text: `You're not an approver, so nothing waits for you.${ownOrdersNote}`, orders: items };
  }
  const waitingCount = await countWaitingApprovals(context);
  if (waitingCount === 0) return { text: 'Nothing is waiting for your approval.' };
  return {
    text: `${waitingCount === 1 ? '1 order is' : `${waitingCount} orders are`} waiting for your approval.`,
    orders: (await listApprovals(context, { state: 'waiting', limit: MAX_ORDER_COUNT })).items,
    link: { screen: 'approvals', label: 'Review approvals' },
  };
}

export function describeApprovalLimit({ member, config }: MemberContext): AssistantReply {
  const limit =
    member.approvalLimitCents === null
      ? 'You have no limit of your own.'
      : `Your orders over ${formatMoney(member.approvalLimitCents, config.CURRENCY)}, including tax, go to an approver.`;
  return { text: `${limit} Your cart shows any other rule that an order would need approval for.` };
}
