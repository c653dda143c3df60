import { z } from 'zod';
import { createOptionalTextSchema, idSchema } from '../../http/schemas.js';
import { approvalReasonSchema } from '../approvals/approvalReasons.js';
import { cartLineSchema } from '../cart/cart.schemas.js';
import { deliveryPrefSchema } from '../orders/orders.schemas.js';

export const checkoutInputSchema = z.object({
  addressId: idSchema,
  deliveryPref: deliveryPrefSchema,
  paymentMethodId: idSchema,
  costCentreId: idSchema.nullish().describe('Required at submit once the business has a cost centre'),
  isTaxExemptionApplied: z.boolean().describe('Has no effect without a valid exemption'),
});

export const orderInputSchema = checkoutInputSchema.extend({
  purchaseOrderNumber: createOptionalTextSchema(40),
  expectedTotalCents: z.int().min(0),
});

export const quoteSchema = z
  .object({
    lines: z.array(z.object({ ...cartLineSchema.shape, taxCents: z.int(), isTaxExempt: z.boolean() })),
    notices: z.array(z.string()),
    subtotalCents: z.int(),
    savingsCents: z.int(),
    taxRatePpm: z.int(),
    taxCents: z.int(),
    totalCents: z.int(),
    exemption: z.object({
      isAvailable: z.boolean(),
      isApplied: z.boolean(),
      regionName: z.string(),
      expiresAt: z.string().nullable(),
      unavailableReason: z.string().nullable(),
    }),
    estimatedDeliveryDates: z.object({ standard: z.string(), fastest: z.string(), consolidated_weekly: z.string() }),
    approvalReasons: z.array(approvalReasonSchema),
    approverNames: z.array(z.string()).describe('Who would decide. Empty with approval reasons: nobody can approve.'),
    paymentDeclineReason: z.string().nullable().describe('Set when the payment method cannot cover the total'),
  })
  .meta({ id: 'Quote' });

export type CheckoutInput = z.output<typeof checkoutInputSchema>;
export type OrderInput = z.output<typeof orderInputSchema>;
export type Quote = z.input<typeof quoteSchema>;
