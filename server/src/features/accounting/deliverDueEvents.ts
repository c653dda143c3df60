import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { lockBusiness } from '../accounts/businesses.js';
import { notifyAdmins } from '../notifications/notifyAdmins.js';
import { orders } from '../orders/orders.tables.js';
import { accountingSyncs, accountingTotals, isUnsynced, type AccountingSync } from './accounting.tables.js';
import { buildEvent } from './buildEvent.js';
import { findConnection } from './getAccountingStatus.js';
import { getDeliveryError, sendEvent } from './sendEvent.js';

/** One attempt and 24 hourly retries. */
const MAX_ATTEMPT_COUNT = 25;
/** How long other workers skip an event that is being sent. It is then due again, in case its worker was killed. */
const LEASE_MINUTES = 2;
/** Bounds one run, so that a long backlog or a slow partner leaves workers for other jobs. */
const MAX_RUN_MS = 20_000;

async function leaseDueSync(
  { database, clock }: ServerContext,
  businessId: string,
): Promise<AccountingSync | undefined> {
  const dueSync = database
    .select({ id: accountingSyncs.id })
    .from(accountingSyncs)
    .where(
      and(
        eq(accountingSyncs.businessId, businessId),
        eq(accountingSyncs.status, 'pending'),
        lte(accountingSyncs.nextAttemptAt, clock.now()),
      ),
    )
    // At equal times, an order precedes its credit note.
    .orderBy(accountingSyncs.nextAttemptAt, desc(accountingSyncs.eventType))
    .limit(1)
    .for('update', { skipLocked: true });
  const [sync] = await database
    .update(accountingSyncs)
    .set({ nextAttemptAt: addMinutes(clock.now(), LEASE_MINUTES) })
    .where(eq(accountingSyncs.id, dueSync))
    .returning();
  return sync;
}

function recordSuccess({ database, clock }: ServerContext, sync: AccountingSync): Promise<void> {
  const outcome = {
    status: 'synced',
    attemptCount: sync.attemptCount + 1,
    lastAttemptAt: clock.now(),
    lastError: null,
  } as const;
  return runTransaction(database, async transaction => {
    await lockBusiness(transaction, sync.businessId);
    // An upsert, because disconnecting during the attempt deletes the row.
    const { rowCount } = await transaction
      .insert(accountingSyncs)
      .values({ ...sync, ...outcome })
      .onConflictDoUpdate({ target: accountingSyncs.id, set: outcome, setWhere: isUnsynced });
    // Another worker took over the expired lease and has recorded the event.
    if (rowCount === 0) return;
    await transaction
      .insert(accountingTotals)
      .values({ businessId: sync.businessId, syncedCount: 1, lastSyncedAt: outcome.lastAttemptAt })
      .onConflictDoUpdate({
        target: accountingTotals.businessId,
        set: { syncedCount: sql`${accountingTotals.syncedCount} + 1`, lastSyncedAt: outcome.lastAttemptAt },
      });
    if (sync.eventType === 'order.placed') {
      await transaction.update(orders).set({ syncedToAccounting: true }).where(eq(orders.id, sync.orderId));
    }
  });
}

function recordFailure({ database, clock }: ServerContext, sync: AccountingSync, lastError: string): Promise<void> {
  const attemptCount = sync.attemptCount + 1;
  const status = attemptCount < MAX_ATTEMPT_COUNT ? 'pending' : 'failed';
  return runTransaction(database, async transaction => {
    await lockBusiness(transaction, sync.businessId);
    await transaction
      .update(accountingSyncs)
      .set({ status, attemptCount, lastError, lastAttemptAt: clock.now(), nextAttemptAt: addHours(clock.now(), 1) })
      .where(and(eq(accountingSyncs.id, sync.id), eq(accountingSyncs.status, 'pending')));
    if (attemptCount !== MAX_ATTEMPT_COUNT) return;

    // One notification per outage, not one per event.
    const hasFailed = and(eq(accountingSyncs.businessId, sync.businessId), eq(accountingSyncs.status, 'failed'));
    if ((await transaction.$count(accountingSyncs, hasFailed)) !== 1) return;
    await notifyAdmins(transaction, sync.businessId, {
      category: 'account',
      title: 'Accounting sync failed',
      body: `We tried for 24 hours to reach your accounting partner. ${lastError}`,
      path: '/app/settings/accounting',
      buttonLabel: 'Review and retry',
    });
  });
}

export async function deliverDueEvents(context: ServerContext, businessId: string): Promise<void> {
  const deadline = performance.now() + MAX_RUN_MS;
  while (performance.now() < deadline) {
    const sync = await leaseDueSync(context, businessId);
    if (!sync) return;
    // Read for each event, so that nothing goes to an address after an admin has replaced it.
    const connection = await findConnection(context.database, businessId);
    if (!connection) return;

    const error = getDeliveryError(await sendEvent(context, connection, await buildEvent(context.database, sync)));
    await (error === null ? recordSuccess(context, sync) : recordFailure(context, sync, error));
  }
}
