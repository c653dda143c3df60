import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createCentsColumn, createIdColumn, createTimeColumn } from '../../database/columns.js';
import { createTenantForeignKey } from '../../database/createTenantForeignKey.js';
import { members } from '../accounts/accounts.tables.js';
import { addresses, type Address } from '../addresses/addresses.tables.js';
import { products } from '../catalog/catalog.tables.js';
import { costCentres } from '../costCentres/costCentres.tables.js';
import { taxExemptions } from '../exemptions/exemptions.tables.js';
import { PAYMENT_METHOD_KINDS, paymentMethods } from '../payments/payments.tables.js';

export const ORDER_STATUSES = [
  'pending_approval',
  'rejected',
  'placed',
  'shipped',
  'partially_received',
  'received',
  'cancelled',
] as const;

/** An order in one of these statuses still waits for a decision or for goods. */
export const UNFINISHED_ORDER_STATUSES = ['pending_approval', 'placed', 'shipped', 'partially_received'] as const;

export const ORDER_EVENT_KINDS = [
  'submitted',
  'placed',
  'approved',
  'rejected',
  'expired',
  'cancelled',
  'shipped',
  'delivered',
  'partially_received',
  'received',
  'credited',
] as const;

export const FULFILMENT_STAGES = ['to_ship', 'in_transit', 'short'] as const;
export const DELIVERY_PREFS = ['standard', 'fastest', 'consolidated_weekly'] as const;
export const APPROVAL_REASON_CODES = ['over_limit', 'over_threshold', 'non_preferred', 'over_budget'] as const;

export interface ApprovalReason {
  code: (typeof APPROVAL_REASON_CODES)[number];
  message: string;
}

export type AddressSnapshot = Omit<Address, 'id' | 'businessId' | 'lat' | 'lng' | 'createdAt' | 'archivedAt'>;

/** Names, the address, prices and tax are snapshots from the time of submit. */
export const orders = pgTable(
  'orders',
  {
    id: createIdColumn(),
    /** Shown through `formatOrderNumber`. It rises with time, so lists sort and page by it. */
    sequenceNumber: integer().notNull().generatedAlwaysAsIdentity({ startWith: 1001 }).unique(),
    businessId: uuid().notNull(),
    businessName: text().notNull(),
    buyerId: uuid().notNull(),
    buyerName: text().notNull(),
    idempotencyKey: text().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    addressId: uuid().notNull(),
    address: jsonb().$type<AddressSnapshot>().notNull(),
    deliveryPref: text({ enum: DELIVERY_PREFS }).notNull(),
    estimatedDeliveryDate: date().notNull(),
    costCentreId: uuid(),
    costCentre: text(),
    purchaseOrderNumber: text(),
    lineCount: integer().notNull(),
    /** The pictures of the first lines, so that order lists read no other table. */
    imageUrls: jsonb().$type<(string | null)[]>().notNull(),
    currency: text().notNull(),
    subtotalCents: createCentsColumn().notNull(),
    savingsCents: createCentsColumn().notNull(),
    taxRatePpm: integer().notNull(),
    taxCents: createCentsColumn().notNull(),
    totalCents: createCentsColumn().notNull(),
    /** The sum of the order's credit notes. */
    refundedCents: createCentsColumn().notNull().default(0),
    taxExemptionId: uuid(),
    paymentMethodId: uuid().notNull(),
    paymentKind: text({ enum: PAYMENT_METHOD_KINDS }).notNull(),
    approvalReasons: jsonb().$type<ApprovalReason[]>().notNull(),
    /** The members who may decide. Null if the order needed no approval. */
    routedApproverIds: uuid().array(),
    approverId: uuid(),
    approverName: text(),
    approvalNote: text(),
    expiresAt: createTimeColumn(),
    reminderCount: integer().notNull().default(0),
    /** The operator's queues that hold the order while it is open. `refreshStages` derives them. */
    fulfilmentStages: text({ enum: FULFILMENT_STAGES }).array().notNull().default(['to_ship']),
    syncedToAccounting: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
    placedAt: createTimeColumn(),
  },
  table => [
    unique().on(table.businessId, table.id),
    unique().on(table.buyerId, table.idempotencyKey),
    createTenantForeignKey(table.businessId, table.buyerId, members),
    createTenantForeignKey(table.businessId, table.approverId, members),
    createTenantForeignKey(table.businessId, table.addressId, addresses),
    createTenantForeignKey(table.businessId, table.costCentreId, costCentres),
    createTenantForeignKey(table.businessId, table.taxExemptionId, taxExemptions),
    createTenantForeignKey(table.businessId, table.paymentMethodId, paymentMethods),
    index().on(table.businessId, table.sequenceNumber),
    index().on(table.businessId, table.status, table.sequenceNumber),
    index().on(table.businessId, table.placedAt),
    index().on(table.buyerId, table.sequenceNumber),
    index('orders_pending_index')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'pending_approval'`),
    ...FULFILMENT_STAGES.map(stage =>
      index(`orders_${stage}_index`)
        .on(table.sequenceNumber)
        .where(sql.raw(`status in ('placed', 'shipped', 'partially_received') and fulfilment_stages @> '{${stage}}'`)),
    ),
    index().on(table.businessId, table.costCentreId, table.placedAt),
    // The first index serves an approver with many orders, and the second one with few.
    index('orders_routed_index')
      .on(table.businessId, table.sequenceNumber)
      .where(sql`${table.routedApproverIds} is not null`),
    index()
      .using('gin', table.routedApproverIds)
      .where(sql`${table.routedApproverIds} is not null`),
    check('orders_refunded_cents_check', sql`${table.refundedCents} between 0 and ${table.totalCents}`),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    id: createIdColumn(),
    businessId: uuid().notNull(),
    orderId: uuid().notNull(),
    position: integer().notNull(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    sku: text().notNull(),
    title: text().notNull(),
    unitLabel: text(),
    imageUrl: text(),
    categoryId: uuid().notNull(),
    category: text().notNull(),
    quantity: integer().notNull(),
    basePriceCents: createCentsColumn().notNull(),
    unitPriceCents: createCentsColumn().notNull(),
    taxCents: createCentsColumn().notNull(),
    isTaxExempt: boolean().notNull(),
    receivedQty: integer().notNull().default(0),
    creditedQty: integer().notNull().default(0),
  },
  table => [
    createTenantForeignKey(table.businessId, table.orderId, orders),
    unique().on(table.orderId, table.position),
    index().on(table.businessId, table.productId),
    check('order_lines_quantity_check', sql`${table.receivedQty} + ${table.creditedQty} <= ${table.quantity}`),
  ],
);

/** The append-only timeline. The actor is null for the operator and for expiry. */
export const orderEvents = pgTable(
  'order_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    businessId: uuid().notNull(),
    orderId: uuid().notNull(),
    kind: text({ enum: ORDER_EVENT_KINDS }).notNull(),
    actorId: uuid(),
    actorName: text(),
    note: text(),
    createdAt: createTimeColumn().notNull(),
  },
  table => [createTenantForeignKey(table.businessId, table.orderId, orders), index().on(table.orderId)],
);

export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type DeliveryPref = (typeof DELIVERY_PREFS)[number];
export type Order = typeof orders.$inferSelect;
export type OrderLine = typeof orderLines.$inferSelect;
export type OrderEvent = typeof orderEvents.$inferSelect;
