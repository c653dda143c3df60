import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../database/columns.js';
import { createTenantForeignKey } from '../../database/createTenantForeignKey.js';
import { members } from '../accounts/accounts.tables.js';
import { orderLines } from '../orders/orders.tables.js';
import { shipments } from '../shipments/shipments.tables.js';

export const receipts = pgTable(
  'receipts',
  {
    id: createIdColumn(),
    businessId: uuid().notNull(),
    shipmentId: uuid().notNull(),
    receivedBy: uuid().notNull(),
    receivedByName: text().notNull(),
    idempotencyKey: text().notNull(),
    scannedCode: text().notNull(),
    note: text(),
    /** Earlier than `at` for a scan that was queued offline. */
    scannedAt: createTimeColumn().notNull(),
    at: createTimeColumn().notNull(),
  },
  table => [
    unique().on(table.businessId, table.id),
    unique().on(table.receivedBy, table.idempotencyKey),
    createTenantForeignKey(table.businessId, table.shipmentId, shipments),
    createTenantForeignKey(table.businessId, table.receivedBy, members),
    index().on(table.shipmentId),
  ],
);

/** Only `qty` counts as received. The other quantities are discrepancies. */
export const receiptLines = pgTable(
  'receipt_lines',
  {
    businessId: uuid().notNull(),
    receiptId: uuid().notNull(),
    orderLineId: uuid()
      .notNull()
      .references(() => orderLines.id),
    qty: integer().notNull(),
    missingQty: integer().notNull(),
    damagedQty: integer().notNull(),
    extraQty: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.receiptId, table.orderLineId] }),
    createTenantForeignKey(table.businessId, table.receiptId, receipts),
    index().on(table.orderLineId),
  ],
);
