import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { addressSnapshotSchema } from '../addresses/addresses.schemas.js';
import { quantitySchema } from '../cart/cart.schemas.js';
import { deliveryPrefSchema, orderStatusSchema } from '../orders/orders.schemas.js';
import { FULFILMENT_STAGES } from '../orders/orders.tables.js';
import { createLineListSchema, matchLineSchema, shipmentSchema } from './shipments.schemas.js';
import { SHIPMENT_STATUSES } from './shipments.tables.js';

const lineQuantitySchema = z.object({ orderLineId: idSchema, quantity: quantitySchema });

const trackingSchema = z.object({
  carrier: createTextSchema(60),
  trackingCode: createTextSchema(60),
  trackingUrl: createTextSchema(500)
    .pipe(z.url({ protocol: /^https$/, error: 'Enter an https:// address.' }))
    .nullish(),
  estimatedDeliveryDate: dateSchema.optional(),
});

// Strict, because a misspelled `lines` would otherwise ship the whole order.
export const newShipmentSchema = z.strictObject({
  ...trackingSchema.shape,
  status: z.enum(['label_created', 'in_transit']).default('label_created'),
  lines: createLineListSchema(lineQuantitySchema).optional(),
});

export const trackingUpdateSchema = z
  .strictObject({ ...trackingSchema.shape, status: z.enum(SHIPMENT_STATUSES) })
  .partial();

export const shortageCreditSchema = z.strictObject({
  reason: createTextSchema(500),
  shipmentId: idSchema.optional().meta({ description: 'Credits units of this shipment only' }),
  lines: createLineListSchema(lineQuantitySchema),
});

export const operatorOrderQuerySchema = pageQuerySchema.extend({
  stage: z.enum(FULFILMENT_STAGES).default('to_ship'),
  number: z
    .string()
    .regex(/^(TC-)?\d{1,9}$/i, 'Enter an order number, such as TC-1042.')
    .optional()
    .meta({ description: 'Finds one placed order at any stage' }),
});

export const operatorOrderSchema = z
  .object({
    id: z.uuid(),
    number: z.string(),
    status: orderStatusSchema,
    businessId: z.uuid(),
    businessName: z.string(),
    buyerName: z.string(),
    purchaseOrderNumber: z.string().nullable(),
    deliveryPref: deliveryPrefSchema,
    estimatedDeliveryDate: z.iso.date(),
    address: addressSnapshotSchema,
    totalCents: z.int(),
    refundedCents: z.int(),
    placedAt: z.date().nullable(),
    lines: z.array(matchLineSchema),
    shipments: z.array(shipmentSchema),
  })
  .meta({ id: 'OperatorOrder' });

export type LineQuantity = z.output<typeof lineQuantitySchema>;
export type NewShipment = z.output<typeof newShipmentSchema>;
export type TrackingUpdate = z.output<typeof trackingUpdateSchema>;
export type ShortageCredit = z.output<typeof shortageCreditSchema>;
export type OperatorOrderQuery = z.output<typeof operatorOrderQuerySchema>;
export type OperatorOrder = z.input<typeof operatorOrderSchema>;
