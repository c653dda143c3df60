import { sql } from 'drizzle-orm';
import { bigserial, check, date, index, integer, pgSequence, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../database/columns.js';
import { createTenantForeignKey } from '../../database/createTenantForeignKey.js';
import { orderLines, orders } from '../orders/orders.tables.js';

/** In the order in which a shipment passes through them. */
export const SHIPMENT_STATUSES = ['label_created', 'in_transit', 'delivered'] as const;

export const labelSerialNumbers = pgSequence('label_serial_numbers');

/** One package. */
export const shipments = pgTable(
  'shipments',
  {
    id: createIdColumn(),
    businessId: uuid().notNull(),
    orderId: uuid().notNull(),
    /** Counts from 1 within the order. */
    packageNumber: integer().notNull(),
    idempotencyKey: text(),
    carrier: text().notNull(),
    trackingCode: text().notNull(),
    trackingUrl: text(),
    /** The 18-digit SSCC. */
    labelBarcode: text().notNull().unique(),
    status: text({ enum: SHIPMENT_STATUSES }).notNull(),
    estimatedDeliveryDate: date().notNull(),
    createdAt: createTimeColumn().notNull(),
    deliveredAt: createTimeColumn(),
  },
  table => [
    unique().on(table.businessId, table.id),
    unique().on(table.orderId, table.packageNumber),
    createTenantForeignKey(table.businessId, table.orderId, orders),
    index().on(table.businessId, table.trackingCode),
  ],
);

export const shipmentLines = pgTable(
  'shipment_lines',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    businessId: uuid().notNull(),
    shipmentId: uuid().notNull(),
    orderLineId: uuid()
      .notNull()
      .references(() => orderLines.id),
    productId: uuid().notNull(),
    quantity: integer().notNull(),
    receivedQty: integer().notNull().default(0),
    creditedQty: integer().notNull().default(0),
    openQty: integer()
      .notNull()
      .generatedAlwaysAs(sql`quantity - received_qty - credited_qty`),
  },
  table => [
    createTenantForeignKey(table.businessId, table.shipmentId, shipments),
    unique().on(table.shipmentId, table.orderLineId),
    index().on(table.orderLineId),
    index().on(table.businessId, table.productId, table.id),
    index('shipment_lines_open_index')
      .on(table.businessId, table.productId)
      .where(sql`${table.openQty} > 0`),
    check('shipment_lines_open_qty_check', sql`${table.openQty} >= 0`),
  ],
);

export type Shipment = typeof shipments.$inferSelect;
export type ShipmentLine = typeof shipmentLines.$inferSelect;
