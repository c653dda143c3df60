import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { dateSchema, idSchema } from '../../http/schemas.js';
import { addressSnapshotSchema } from '../addresses/addresses.schemas.js';
import { approvalReasonSchema } from '../approvals/approvalReasons.js';
import { paymentKindSchema } from '../payments/payments.schemas.js';
import { DELIVERY_PREFS, ORDER_EVENT_KINDS, ORDER_STATUSES } from './orders.tables.js';

export const orderStatusSchema = z.enum(ORDER_STATUSES).meta({ id: 'OrderStatus' });
export const deliveryPrefSchema = z.enum(DELIVERY_PREFS).meta({ id: 'DeliveryPref' });

export const orderListQuerySchema = pageQuerySchema.extend({
  status: z
    .string()
    .max(200)
    .transform(statuses => statuses.split(','))
    .pipe(z.array(orderStatusSchema))
    .optional()
    .describe('One status, or several separated by commas'),
  from: dateSchema.optional().describe("The first date of placedAt, in the business's time zone"),
  to: dateSchema.optional().describe('The last date of placedAt'),
  categoryId: idSchema.optional(),
  buyerId: idSchema.optional(),
  costCentreId: z
    .union([idSchema, z.literal('none')])
    .optional()
    .describe('`none` selects the orders without a cost centre'),
});

export const orderSummarySchema = z
  .object({
    id: z.string(),
    number: z.string(),
    status: orderStatusSchema,
    buyerId: z.string(),
    buyerName: z.string(),
    lineCount: z.int(),
    imageUrls: z.array(z.string().nullable()),
    currency: z.string(),
    totalCents: z.int(),
    estimatedDeliveryDate: z.string(),
    createdAt: z.date(),
    placedAt: z.date().nullable(),
    expiresAt: z.date().nullable().describe('When a pending order is cancelled'),
  })
  .meta({ id: 'OrderSummary' });

const orderLineSchema = z
  .object({
    id: z.string(),
    productId: z.string(),
    sku: z.string(),
    title: z.string(),
    unitLabel: z.string().nullable(),
    imageUrl: z.string().nullable(),
    category: z.string(),
    quantity: z.int(),
    basePriceCents: z.int(),
    unitPriceCents: z.int(),
    totalCents: z.int().describe('Without tax'),
    taxCents: z.int(),
    isTaxExempt: z.boolean(),
    receivedQty: z.int(),
    creditedQty: z.int(),
  })
  .meta({ id: 'OrderLine' });

const orderEventSchema = z
  .object({
    kind: z.enum(ORDER_EVENT_KINDS),
    actorName: z.string().nullable(),
    note: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'OrderEvent' });

export const orderSchema = z
  .object({
    ...orderSummarySchema.shape,
    businessId: z.string(),
    addressId: z.string(),
    address: addressSnapshotSchema,
    deliveryPref: deliveryPrefSchema,
    costCentreId: z.string().nullable(),
    costCentre: z.string().nullable(),
    purchaseOrderNumber: z.string().nullable(),
    subtotalCents: z.int(),
    savingsCents: z.int(),
    taxRatePpm: z.int(),
    taxCents: z.int(),
    refundedCents: z.int(),
    taxExemptionId: z.string().nullable(),
    paymentKind: paymentKindSchema,
    paymentRef: z.string(),
    approvalReasons: z.array(approvalReasonSchema),
    waitingForNames: z.array(z.string()).describe('The members who may decide, while the order is pending'),
    approverId: z.string().nullable(),
    approverName: z.string().nullable(),
    approvalNote: z.string().nullable(),
    syncedToAccounting: z.boolean(),
    lines: z.array(orderLineSchema),
    timeline: z.array(orderEventSchema),
    canCancel: z.boolean(),
    canDecide: z.boolean(),
  })
  .meta({ id: 'Order' });

export type OrderListQuery = z.output<typeof orderListQuerySchema>;
export type OrderSummary = z.input<typeof orderSummarySchema>;
export type OrderDetail = z.input<typeof orderSchema>;
