import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema } from '../../http/schemas.js';
import { MAX_PRICE_CENTS, MAX_PRICE_TIER_COUNT, MAX_STOCK, MAX_TIER_QUANTITY } from './catalogLimits.js';
import { priceTierSchema, productSummarySchema } from './productSummary.schemas.js';

export const skuSchema = createTextSchema(64);

export const categorySchema = z
  .object({ id: z.string(), name: z.string(), imageUrl: z.string().nullable(), productCount: z.int() })
  .meta({ id: 'Category' });

export const categoryQuerySchema = pageQuerySchema.extend({
  limit: z.coerce.number().int().min(1).max(1000).default(100),
  query: createTextSchema(100, 0).optional().describe('The start of a word in the name'),
  sort: z.enum(['name', 'size']).default('name').describe('size lists the categories with the most products first'),
});

export const productSchema = productSummarySchema
  .extend({
    description: z.string().nullable(),
    gtin: z.string().nullable(),
    estimatedDeliveryDate: z.iso.date().describe('By standard delivery, for an order that is placed today'),
    shareUrl: z.string(),
    images: z.array(z.object({ tileUrl: z.string(), detailUrl: z.string() })),
  })
  .meta({ id: 'Product' });

export const operatorProductSchema = z
  .object({
    id: z.string(),
    sku: z.string(),
    title: z.string(),
    categoryId: z.string(),
    gtin: z.string().nullable(),
    basePriceCents: z.int(),
    priceTiers: z.array(priceTierSchema),
    stock: z.int(),
    isActive: z.boolean(),
  })
  .meta({ id: 'OperatorProduct' });

const priceCentsSchema = z.int().min(1).max(MAX_PRICE_CENTS);

export const productChangesSchema = z
  .strictObject({
    basePriceCents: priceCentsSchema,
    priceTiers: z
      .array(z.object({ minQty: z.int().min(1).max(MAX_TIER_QUANTITY), unitPriceCents: priceCentsSchema }))
      .max(MAX_PRICE_TIER_COUNT)
      .refine(
        tiers => new Set(tiers.map(tier => tier.minQty)).size === tiers.length,
        'Two tiers have the same minQty.',
      ),
    stock: z.int().min(0).max(MAX_STOCK),
    isActive: z.boolean(),
  })
  .partial()
  .refine(changes => Object.keys(changes).length > 0, 'Send at least one field to change.');

export type CategorySummary = z.input<typeof categorySchema>;
export type CategoryQuery = z.output<typeof categoryQuerySchema>;
export type ProductDetail = z.input<typeof productSchema>;
export type ProductChanges = z.output<typeof productChangesSchema>;
