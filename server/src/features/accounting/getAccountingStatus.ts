import { and, count, desc, eq, isNotNull } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Executor } from '../../database/database.js';
import { getLocalDate } from '../../utils/dates.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import { orders } from '../orders/orders.tables.js';
import type { AccountingStatus } from './accounting.schemas.js';
import {
  accountingConnections,
  accountingSyncs,
  accountingTotals,
  isUnsynced,
  type AccountingConnection,
} from './accounting.tables.js';

const MAX_PROBLEM_COUNT = 10;

export async function findConnection(
  executor: Executor,
  businessId: string,
): Promise<AccountingConnection | undefined> {
  const [connection] = await executor
    .select()
    .from(accountingConnections)
    .where(eq(accountingConnections.businessId, businessId));
  return connection;
}

async function listProblems(executor: Executor, businessId: string): Promise<AccountingStatus['problems']> {
  const rows = await executor
    .select({ sync: accountingSyncs, sequenceNumber: orders.sequenceNumber })
    .from(accountingSyncs)
    .innerJoin(orders, eq(orders.id, accountingSyncs.orderId))
    .where(and(eq(accountingSyncs.businessId, businessId), isUnsynced, isNotNull(accountingSyncs.lastError)))
    .orderBy(accountingSyncs.status, desc(accountingSyncs.lastAttemptAt))
    .limit(MAX_PROBLEM_COUNT);
  return rows.map(row => ({ ...row.sync, orderNumber: formatOrderNumber(row.sequenceNumber) }));
}

export async function getAccountingStatus({ database, business }: MemberContext): Promise<AccountingStatus> {
  const connection = await findConnection(database, business.id);
  const [totals] = await database.select().from(accountingTotals).where(eq(accountingTotals.businessId, business.id));
  const summaries = await database
    .select({ status: accountingSyncs.status, eventCount: count() })
    .from(accountingSyncs)
    .where(and(eq(accountingSyncs.businessId, business.id), isUnsynced))
    .groupBy(accountingSyncs.status);
  const summariesByStatus = new Map(summaries.map(summary => [summary.status, summary]));
  return {
    connection: connection ? { ...connection, startDate: getLocalDate(connection.startsAt, business.timeZone) } : null,
    syncedCount: totals?.syncedCount ?? 0,
    pendingCount: summariesByStatus.get('pending')?.eventCount ?? 0,
    failedCount: summariesByStatus.get('failed')?.eventCount ?? 0,
    lastSyncedAt: totals?.lastSyncedAt ?? null,
    problems: await listProblems(database, business.id),
  };
}
