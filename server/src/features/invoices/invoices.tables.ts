import { date, index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createBinaryColumn, createCentsColumn, createIdColumn, createTimeColumn } from '../../database/columns.js';
import { createTenantForeignKey } from '../../database/createTenantForeignKey.js';
import { orderLines, orders } from '../orders/orders.tables.js';

export interface SellerSnapshot {
  name: string;
  address: string;
  paymentInstructions: string;
}

/** One row per number series. Unlike a sequence, a row rolls back with its transaction, which leaves no gap. */
export const documentCounters = pgTable('document_counters', {
  series: text({ enum: ['INV', 'CN'] }).primaryKey(),
  lastNumber: integer().notNull(),
});

/** The lines and amounts are the order's own snapshots. Dates are in the business's time zone. */
export const invoices = pgTable(
  'invoices',
  {
    id: createIdColumn(),
    businessId: uuid().notNull(),
    orderId: uuid().notNull().unique(),
    number: text().notNull().unique(),
    seller: jsonb().$type<SellerSnapshot>().notNull(),
    issueDate: date().notNull(),
    dueDate: date().notNull(),
    issuedAt: createTimeColumn().notNull(),
  },
  table => [createTenantForeignKey(table.businessId, table.orderId, orders)],
);

/** Amounts are positive. */
export const creditNotes = pgTable(
  'credit_notes',
  {
    id: createIdColumn(),
    businessId: uuid().notNull(),
    orderId: uuid().notNull(),
    number: text().notNull().unique(),
    seller: jsonb().$type<SellerSnapshot>().notNull(),
    reason: text().notNull(),
    /** Set by the operator's request, so that its retry credits nothing twice. */
    idempotencyKey: text(),
    subtotalCents: createCentsColumn().notNull(),
    taxCents: createCentsColumn().notNull(),
    totalCents: createCentsColumn().notNull(),
    issueDate: date().notNull(),
    issuedAt: createTimeColumn().notNull(),
  },
  table => [
    unique().on(table.businessId, table.id),
    unique().on(table.orderId, table.idempotencyKey),
    createTenantForeignKey(table.businessId, table.orderId, orders),
    index().on(table.businessId, table.issuedAt),
  ],
);

export const creditNoteLines = pgTable(
  'credit_note_lines',
  {
    businessId: uuid().notNull(),
    creditNoteId: uuid().notNull(),
    orderLineId: uuid()
      .notNull()
      .references(() => orderLines.id),
    quantity: integer().notNull(),
    subtotalCents: createCentsColumn().notNull(),
    taxCents: createCentsColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.creditNoteId, table.orderLineId] }),
    createTenantForeignKey(table.businessId, table.creditNoteId, creditNotes),
    index().on(table.orderLineId),
  ],
);

/** The PDF of an invoice or credit note, written once by its first download. */
export const documentPdfs = pgTable('document_pdfs', {
  documentNumber: text().primaryKey(),
  content: createBinaryColumn().notNull(),
});

export type Invoice = typeof invoices.$inferSelect;
export type CreditNote = typeof creditNotes.$inferSelect;
export type CreditNoteLine = typeof creditNoteLines.$inferSelect;
