import { randomBytes, randomUUID } from 'node:crypto';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { DeliveryResult } from '../../adapters/accounting/accountingConnector.js';
import type { MemberContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimits.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import { lockBusiness } from '../accounts/businesses.js';
import { creditNotes } from '../invoices/invoices.tables.js';
import { orders } from '../orders/orders.tables.js';
import { getDayStart } from '../spend/period.js';
import { deliverAccountingEvents } from './accounting.jobs.js';
import type { AccountingStatus, ConnectionBody, ConnectionTest } from './accounting.schemas.js';
import { accountingConnections, accountingSyncs, isUnsynced, type AccountingConnection } from './accounting.tables.js';
import { findConnection, getAccountingStatus } from './getAccountingStatus.js';
import { FAILURE_MESSAGES, getDeliveryError, sendEvent } from './sendEvent.js';

/** Bounds the requests that one business can make the server send on demand. */
const OUTBOUND_RATE_LIMIT: RateLimit = { name: 'accounting_request', maxCount: 60, windowSeconds: 3600 };

async function sendTestEvent(
  context: MemberContext,
  target: Pick<AccountingConnection, 'url' | 'signingSecret'>,
): Promise<DeliveryResult> {
  const businessId = context.business.id;
  await consumeRateLimit(context, OUTBOUND_RATE_LIMIT, businessId);
  const event = { id: randomUUID(), type: 'connection.test', timestamp: context.clock.now(), data: { businessId } };
  return sendEvent(context, target, event);
}

async function deleteUnsyncedEvents(transaction: Transaction, businessId: string): Promise<void> {
  await transaction.delete(accountingSyncs).where(and(eq(accountingSyncs.businessId, businessId), isUnsynced));
}

/** Synced events still have their rows, so the conflict clause skips them. */
async function queueEventsSince(transaction: Transaction, businessId: string, startsAt: Date): Promise<void> {
  await transaction.execute(sql`
    insert into ${accountingSyncs} (id, business_id, order_id, event_type, occurred_at, next_attempt_at)
    select id, business_id, id, 'order.placed', placed_at, placed_at
    from ${orders} where business_id = ${businessId} and placed_at >= ${startsAt}
    union all
    select id, business_id, order_id, 'credit_note.issued', issued_at, issued_at
    from ${creditNotes} where business_id = ${businessId} and issued_at >= ${startsAt}
    on conflict do nothing`);
  await enqueueJob(transaction, deliverAccountingEvents, { businessId });
}

/** Connects, or changes the address and start date. The signing secret lasts until disconnect. */
export async function connectAccounting(context: MemberContext, body: ConnectionBody): Promise<AccountingStatus> {
  const { business, database, clock } = context;
  const signingSecret =
    (await findConnection(database, business.id))?.signingSecret ?? `whsec_${randomBytes(32).toString('base64')}`;

  // Any other failure is expected here: the partner does not have the secret yet.
  const result = await sendTestEvent(context, { url: body.url, signingSecret });
  if ('failure' in result && result.failure === 'private_address') {
    throw createFieldError('url', FAILURE_MESSAGES.private_address);
  }

  const settings = { url: body.url, startsAt: getDayStart(body.startDate, business.timeZone) };
  await runTransaction(database, async transaction => {
    await lockBusiness(transaction, business.id);
    await transaction
      .insert(accountingConnections)
      .values({ ...settings, signingSecret, businessId: business.id, createdAt: clock.now() })
      .onConflictDoUpdate({ target: accountingConnections.businessId, set: settings });
    await deleteUnsyncedEvents(transaction, business.id);
    await queueEventsSince(transaction, business.id, settings.startsAt);
  });
  return getAccountingStatus(context);
}

export function disconnectAccounting({ business, database }: MemberContext): Promise<void> {
  return runTransaction(database, async transaction => {
    await lockBusiness(transaction, business.id);
    await transaction.delete(accountingConnections).where(eq(accountingConnections.businessId, business.id));
    await deleteUnsyncedEvents(transaction, business.id);
  });
}

export async function testConnection(context: MemberContext): Promise<ConnectionTest> {
  const connection = await findConnection(context.database, context.business.id);
  if (!connection) throw new ApiError(409, 'not_connected', 'Connect an accounting partner first.');
  return { errorMessage: getDeliveryError(await sendTestEvent(context, connection)) };
}

/** Makes every event whose last attempt failed due now. Its attempt count stays, so a failed one gets one attempt. */
export async function retrySyncs(context: MemberContext): Promise<AccountingStatus> {
  const businessId = context.business.id;
  await consumeRateLimit(context, OUTBOUND_RATE_LIMIT, businessId);
  await runTransaction(context.database, async transaction => {
    await lockBusiness(transaction, businessId);
    await transaction
      .update(accountingSyncs)
      .set({ status: 'pending', lastError: null, nextAttemptAt: accountingSyncs.occurredAt })
      .where(and(eq(accountingSyncs.businessId, businessId), isUnsynced, isNotNull(accountingSyncs.lastError)));
    await enqueueJob(transaction, deliverAccountingEvents, { businessId });
  });
  return getAccountingStatus(context);
}
