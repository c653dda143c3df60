import { z } from 'zod';
import { createOptionalTextSchema, createTextSchema, idSchema } from '../../http/schemas.js';
import { MAX_QUANTITY } from '../cart/cart.schemas.js';
import { orderStatusSchema } from '../orders/orders.schemas.js';
import { createLineListSchema, receiptSchema, shipmentSchema } from '../shipments/shipments.schemas.js';

const codeSchema = createTextSchema(500);
const symbologySchema = createTextSchema(30, 0).optional();
const quantitySchema = z.int().min(0).max(MAX_QUANTITY);

export const scanSchema = z.object({ code: codeSchema, symbology: symbologySchema });

export const scanMatchSchema = z
  .object({
    productIds: z.array(z.uuid()).meta({ description: 'The products that carry the code. Empty for a label.' }),
    shipments: z.array(shipmentSchema).meta({
      description: 'The matching shipments with open units, oldest first. If none is open, the latest closed one.',
    }),
  })
  .meta({ id: 'ScanMatch' });

export const newReceiptSchema = z.object({
  shipmentId: idSchema,
  scannedCode: codeSchema,
  symbology: symbologySchema,
  scannedAt: z.iso
    .datetime({ offset: true })
    .refine(time => time >= '2000', 'Enter a time from 2000 on.')
    .transform(time => new Date(time))
    .optional(),
  knownReceiptCount: z.int32().min(0).optional().meta({
    description:
      "The shipment's receipts that the user saw. Any other count is 409, since a colleague got there first.",
  }),
  note: createOptionalTextSchema(1000),
  lines: createLineListSchema(
    z.object({
      orderLineId: idSchema,
      qty: quantitySchema,
      damagedQty: quantitySchema.default(0),
      extraQty: quantitySchema.default(0),
    }),
  ),
});

export const recordedReceiptSchema = receiptSchema
  .extend({ orderStatus: orderStatusSchema, shipment: shipmentSchema })
  .meta({ id: 'RecordedReceipt' });

export type Scan = z.output<typeof scanSchema>;
export type ScanMatch = z.output<typeof scanMatchSchema>;
export type NewReceipt = z.output<typeof newReceiptSchema>;
export type RecordedReceipt = z.output<typeof recordedReceiptSchema>;
