import { sql } from 'drizzle-orm';
import { bigserial, check, index, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createCentsColumn, createIdColumn, createTimeColumn } from '../../database/columns.js';
import { createTenantForeignKey } from '../../database/createTenantForeignKey.js';
import { businesses } from '../accounts/accounts.tables.js';

export const PAYMENT_METHOD_KINDS = ['invoice', 'prepaid'] as const;
export const LEDGER_ENTRY_KINDS = ['hold', 'capture', 'release', 'refund', 'payment', 'deposit'] as const;

/** `balanceCents` and `heldCents` are running totals of the method's ledger entries. */
export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: createIdColumn(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    kind: text({ enum: PAYMENT_METHOD_KINDS }).notNull(),
    creditLimitCents: createCentsColumn().notNull().default(0),
    /** Negative while the business owes money. */
    balanceCents: createCentsColumn().notNull().default(0),
    heldCents: createCentsColumn().notNull().default(0),
  },
  table => [
    unique().on(table.businessId, table.id),
    unique().on(table.businessId, table.kind),
    check('payment_methods_held_cents_check', sql`${table.heldCents} >= 0`),
  ],
);

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    businessId: uuid().notNull(),
    paymentMethodId: uuid().notNull(),
    kind: text({ enum: LEDGER_ENTRY_KINDS }).notNull(),
    amountCents: createCentsColumn().notNull(),
    /** An order's number, or the operator's reference for a payment or deposit. */
    paymentRef: text().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    createTenantForeignKey(table.businessId, table.paymentMethodId, paymentMethods),
    index().on(table.businessId, table.id),
    // An order can be refunded in parts. Every other entry happens at most once for its reference.
    uniqueIndex()
      .on(table.businessId, table.paymentRef, table.kind)
      .where(sql`${table.kind} <> 'refund'`),
  ],
);

export type PaymentMethod = typeof paymentMethods.$inferSelect;
export type LedgerEntry = typeof ledgerEntries.$inferSelect;
