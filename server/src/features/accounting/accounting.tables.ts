import { inArray, sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../../database/columns.js';
import { createTenantForeignKey } from '../../database/createTenantForeignKey.js';
import { businesses } from '../accounts/accounts.tables.js';
import { orders } from '../orders/orders.tables.js';

export const ACCOUNTING_EVENT_TYPES = ['order.placed', 'credit_note.issued'] as const;
export const SYNC_STATUSES = ['pending', 'synced', 'failed'] as const;

export const accountingConnections = pgTable('accounting_connections', {
  businessId: uuid()
    .primaryKey()
    .references(() => businesses.id),
  url: text().notNull(),
  signingSecret: text().notNull(),
  /** Midnight of the start date, in the business's time zone. Earlier events are not sent. */
  startsAt: createTimeColumn().notNull(),
  createdAt: createTimeColumn().notNull(),
});

/** One row per event. A synced row outlives its connection, so that reconnecting never resends it. */
export const accountingSyncs = pgTable(
  'accounting_syncs',
  {
    /** The id of the order or credit note, which is also the webhook's idempotency key. */
    id: uuid().primaryKey(),
    businessId: uuid().notNull(),
    orderId: uuid().notNull(),
    eventType: text({ enum: ACCOUNTING_EVENT_TYPES }).notNull(),
    occurredAt: createTimeColumn().notNull(),
    status: text({ enum: SYNC_STATUSES }).notNull().default('pending'),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: createTimeColumn().notNull(),
    lastAttemptAt: createTimeColumn(),
    lastError: text(),
  },
  table => [
    createTenantForeignKey(table.businessId, table.orderId, orders),
    index().on(table.businessId, table.status, table.lastAttemptAt),
    index()
      .on(table.businessId, table.nextAttemptAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);

/** Names the statuses, because an index cannot skip the synced rows for `<>`. */
export const isUnsynced = inArray(accountingSyncs.status, ['pending', 'failed']);

/** The number of synced events, which would otherwise be counted over the business's whole history. */
export const accountingTotals = pgTable('accounting_totals', {
  businessId: uuid()
    .primaryKey()
    .references(() => businesses.id),
  syncedCount: integer().notNull(),
  lastSyncedAt: createTimeColumn().notNull(),
});

export type AccountingConnection = typeof accountingConnections.$inferSelect;
export type AccountingSync = typeof accountingSyncs.$inferSelect;
