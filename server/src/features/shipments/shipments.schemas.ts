import { z } from 'zod';
import { MAX_CART_LINE_COUNT } from '../cart/cart.schemas.js';
import { SHIPMENT_STATUSES } from './shipments.tables.js';

/** The lines of a request, in which each order line appears at most once. */
export function createLineListSchema<Line extends z.ZodType<{ orderLineId: string }>>(
  lineSchema: Line,
): z.ZodArray<Line> {
  return z
    .array(lineSchema)
    .min(1)
    .max(MAX_CART_LINE_COUNT)
    .refine(lines => new Set(lines.map(line => line.orderLineId)).size === lines.length, 'List each line once.');
}

const lineSubjectSchema = z.object({
  orderLineId: z.uuid(),
  productId: z.uuid(),
  sku: z.string(),
  title: z.string(),
  imageUrl: z.string().nullable(),
});

const discrepanciesSchema = z.object({ missingQty: z.int(), damagedQty: z.int(), extraQty: z.int() });

export const receiptSchema = z
  .object({
    id: z.uuid(),
    shipmentId: z.uuid(),
    receivedBy: z.uuid(),
    receivedByName: z.string(),
    scannedCode: z.string(),
    note: z.string().nullable(),
    lines: z.array(discrepanciesSchema.extend({ orderLineId: z.uuid(), qty: z.int() })),
    scannedAt: z.date(),
    at: z.date(),
  })
  .meta({ id: 'Receipt' });

/** Missing and damaged units are the open ones that a receipt reported. */
const shipmentLineSchema = lineSubjectSchema
  .extend({
    quantity: z.int(),
    receivedQty: z.int(),
    creditedQty: z.int(),
    openQty: z.int(),
    ...discrepanciesSchema.shape,
  })
  .meta({ id: 'ShipmentLine' });

/** It has no prices, because any buyer may receive a colleague's order. */
export const shipmentSchema = z
  .object({
    id: z.uuid(),
    orderId: z.uuid(),
    orderNumber: z.string(),
    buyerId: z.uuid(),
    buyerName: z.string(),
    packageNumber: z.int(),
    packageCount: z.int(),
    carrier: z.string(),
    trackingCode: z.string(),
    trackingUrl: z.string().nullable(),
    labelBarcode: z.string(),
    status: z.enum(SHIPMENT_STATUSES),
    estimatedDeliveryDate: z.iso.date(),
    createdAt: z.date(),
    deliveredAt: z.date().nullable(),
    lines: z.array(shipmentLineSchema),
    receipts: z.array(receiptSchema),
  })
  .meta({ id: 'Shipment' });

export const matchLineSchema = lineSubjectSchema
  .extend({
    status: z.enum(['matched', 'awaiting', 'mismatch']),
    orderedQty: z.int(),
    receivedQty: z.int(),
    invoicedQty: z.int().meta({ description: 'Net of credit notes' }),
    creditedQty: z.int(),
    unshippedQty: z.int(),
    ...discrepanciesSchema.shape,
  })
  .meta({ id: 'MatchLine' });

export type ReceiptDetail = z.output<typeof receiptSchema>;
export type ShipmentLineDetail = z.output<typeof shipmentLineSchema>;
export type ShipmentDetail = z.output<typeof shipmentSchema>;
export type MatchLine = z.output<typeof matchLineSchema>;
