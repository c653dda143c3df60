import { and, desc, eq, gt, lt, ne, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Page } from '../../http/pagination.js';
import type { Budget, CostCentreView } from '../costCentres/costCentres.schemas.js';
import { listCostCentres } from '../costCentres/listCostCentres.js';
import { getVisibleOrder, toOrderDetail } from '../orders/getOrder.js';
import { matchRoutedOrders } from '../orders/orderAccess.js';
import { createOrderPage, decodeOrderCursor, orderSummaryColumns } from '../orders/orderPages.js';
import { orders, type Order } from '../orders/orders.tables.js';
import type { Approval, ApprovalDetail, ApprovalListQuery } from './approvals.schemas.js';

function matchApprovals({ member, clock }: MemberContext, state: ApprovalListQuery['state']): SQL | undefined {
  const isInState =
    state === 'waiting'
      ? and(eq(orders.status, 'pending_approval'), gt(orders.expiresAt, clock.now()))
      : ne(orders.status, 'pending_approval');
  return and(eq(orders.businessId, member.businessId), matchRoutedOrders(member), isInState);
}

function findPendingBudget(order: Pick<Order, 'status' | 'costCentreId'>, centres: CostCentreView[]): Budget | null {
  if (order.status !== 'pending_approval') return null;
  return centres.find(centre => centre.id === order.costCentreId)?.budget ?? null;
}

export function countWaitingApprovals(context: MemberContext): Promise<number> {
  return context.database.$count(orders, matchApprovals(context, 'waiting'));
}

export async function listApprovals(context: MemberContext, query: ApprovalListQuery): Promise<Page<Approval>> {
  const { approvalReasons, costCentreId, costCentre, approverName, approvalNote } = orders;
  const lastSequenceNumber = decodeOrderCursor(query.cursor);
  const isAfterCursor = lastSequenceNumber === undefined ? undefined : lt(orders.sequenceNumber, lastSequenceNumber);
  const rows = await context.database
    .select({ ...orderSummaryColumns, approvalReasons, costCentreId, costCentre, approverName, approvalNote })
    .from(orders)
    .where(and(matchApprovals(context, query.state), isAfterCursor))
    .orderBy(desc(orders.sequenceNumber))
    .limit(query.limit + 1);
  const centres = query.state === 'waiting' ? await listCostCentres(context.database, context) : [];
  const approvals = rows.map(row => ({ ...row, budget: findPendingBudget(row, centres) }));
  return createOrderPage(approvals, query.limit);
}

export async function getApproval(context: MemberContext, orderId: string): Promise<ApprovalDetail> {
  const order = await getVisibleOrder(context.database, context.member, orderId);
  const budget = findPendingBudget(order, await listCostCentres(context.database, context));
  return { ...(await toOrderDetail(context, order)), budget };
}
