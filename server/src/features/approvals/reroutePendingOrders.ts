import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { orders } from '../orders/orders.tables.js';
import { listApprovalRules, listApproverCandidates, selectApprovers } from './approverRouting.js';

/** Routes the pending orders anew after a change of roles, members or rules. The caller holds the business lock. */
export async function reroutePendingOrders(transaction: Transaction, businessId: string): Promise<void> {
  const pendingOrders = await transaction
    .select({
      id: orders.id,
      buyerId: orders.buyerId,
      totalCents: orders.totalCents,
      previousIds: orders.routedApproverIds,
    })
    .from(orders)
    .where(and(eq(orders.businessId, businessId), eq(orders.status, 'pending_approval')));
  if (pendingOrders.length === 0) return;

  const candidates = await listApproverCandidates(transaction, businessId);
  const rules = await listApprovalRules(transaction, businessId);
  const routings = pendingOrders.map(order => ({
    ...order,
    approverIds: selectApprovers(candidates, rules, order).map(approver => approver.id),
  }));
  await transaction.execute(sql`
    update ${orders} set routed_approver_ids = routing."approverIds"
    from json_to_recordset(${JSON.stringify(routings)}) as routing(id uuid, "approverIds" uuid[])
    where ${orders.id} = routing.id and ${orders.routedApproverIds} <> routing."approverIds"`);

  const addedIds = routings.flatMap(({ approverIds, previousIds }) =>
    approverIds.filter(id => !previousIds?.includes(id)),
  );
  await enqueueNotification(transaction, [...new Set(addedIds)], {
    category: 'approvals',
    title: 'Orders need your approval',
    body: "Your business's approvers changed, and waiting orders were passed to you.",
    path: '/app/approvals',
    buttonLabel: 'Review the orders',
  });
}
