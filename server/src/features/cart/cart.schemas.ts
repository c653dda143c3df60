import { z } from 'zod';
import { addressSchema } from '../addresses/addresses.schemas.js';
import { approvalReasonSchema } from '../approvals/approvalReasons.js';
import { productSummarySchema } from '../catalog/productSummary.schemas.js';

export const MAX_QUANTITY = 9999;
export const MAX_CART_LINE_COUNT = 500;

export const quantitySchema = z.int().min(1).max(MAX_QUANTITY);

const purchaseProblemSchema = z
  .object({
    code: z.enum([
      'product_unavailable',
      'product_blocked',
      'credential_required',
      'insufficient_stock',
      'quantity_too_large',
      'cart_full',
    ]),
    message: z.string(),
  })
  .meta({ id: 'PurchaseProblem' });

export const cartLineSchema = z
  .object({
    productId: z.string(),
    product: productSummarySchema,
    quantity: z.int(),
    unitPriceCents: z.int().describe("Today's price"),
    previousUnitPriceCents: z.int().nullable().describe('Set while a price change waits for confirmation'),
    totalCents: z.int(),
    savingsCents: z.int().describe('Measured against the base price'),
    problem: purchaseProblemSchema.nullable().describe('Set when the line cannot be ordered as it is'),
    preferredAlternative: productSummarySchema.nullable(),
  })
  .meta({ id: 'CartLine' });

export const cartSchema = z
  .object({
    lines: z.array(cartLineSchema),
    subtotalCents: z.int(),
    savingsCents: z.int(),
    address: addressSchema.nullable(),
    notices: z.array(z.string()),
    approvalReasons: z.array(approvalReasonSchema).describe("For the total with tax at the cart's address"),
  })
  .meta({ id: 'Cart' });

export const addedItemsSchema = z
  .object({
    cart: cartSchema,
    addedCount: z.int(),
    skippedItems: z.array(z.object({ productId: z.string(), title: z.string(), reason: z.string() })),
  })
  .meta({ id: 'AddedItems' });

export type PurchaseProblem = z.input<typeof purchaseProblemSchema>;
export type CartLine = z.input<typeof cartLineSchema>;
export type Cart = z.input<typeof cartSchema>;
export type AddedItems = z.input<typeof addedItemsSchema>;
