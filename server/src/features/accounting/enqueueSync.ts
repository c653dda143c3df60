import { and, eq, lte, sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../database/database.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import { deliverAccountingEvents } from './accounting.jobs.js';
import { accountingConnections, accountingSyncs, type AccountingSync } from './accounting.tables.js';

const getConnectionQuery = definePreparedQuery(executor =>
  executor
    .select({ businessId: accountingConnections.businessId })
    .from(accountingConnections)
    .where(
      and(
        eq(accountingConnections.businessId, sql.placeholder('businessId')),
        lte(accountingConnections.startsAt, sql.placeholder('occurredAt')),
      ),
    )
    .prepare('find_started_accounting_connection'),
);

async function enqueueSync(
  transaction: Transaction,
  event: Pick<AccountingSync, 'id' | 'businessId' | 'orderId' | 'eventType'>,
  occurredAt: Date,
): Promise<void> {
  const { businessId } = event;
  const connections = await getConnectionQuery(transaction).execute({ businessId, occurredAt });
  if (connections.length === 0) return;
  await transaction
    .insert(accountingSyncs)
    .values({ ...event, occurredAt, nextAttemptAt: occurredAt })
    .onConflictDoNothing();
  await enqueueJob(transaction, deliverAccountingEvents, { businessId });
}

/** Call it after `lockBusiness`, so that a concurrent connect either finds the order or is found here. */
export function enqueueOrderSync(
  transaction: Transaction,
  order: { id: string; businessId: string },
  placedAt: Date,
): Promise<void> {
  const event = { id: order.id, businessId: order.businessId, orderId: order.id };
  return enqueueSync(transaction, { ...event, eventType: 'order.placed' }, placedAt);
}

/** Call it after `lockBusiness`, like `enqueueOrderSync`. */
export function enqueueCreditNoteSync(
  transaction: Transaction,
  creditNote: { id: string; businessId: string; orderId: string },
  issuedAt: Date,
): Promise<void> {
  const event = { id: creditNote.id, businessId: creditNote.businessId, orderId: creditNote.orderId };
  return enqueueSync(transaction, { ...event, eventType: 'credit_note.issued' }, issuedAt);
}
