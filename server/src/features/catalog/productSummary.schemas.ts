import { z } from 'zod';

export const priceTierSchema = z.object({ minQty: z.int(), unitPriceCents: z.int() }).meta({ id: 'PriceTier' });

export const productSummarySchema = z
  .object({
    id: z.string(),
    sku: z.string(),
    title: z.string(),
    brand: z.string().nullable(),
    categoryId: z.string(),
    category: z.string(),
    unitLabel: z.string().nullable(),
    imageUrl: z.string().nullable(),
    basePriceCents: z.int(),
    priceTiers: z
      .array(priceTierSchema)
      .describe('The prices that the caller pays, with any offer applied, by ascending minQty from 1'),
    discountPct: z.number().nullable().describe("The offer in the region of the cart's address"),
    stock: z.int(),
    isActive: z.boolean(),
    taxExemptEligible: z.boolean(),
    ratingAverage: z.number().nullable(),
    ratingCount: z.int(),
    policyStatus: z.enum(['none', 'preferred', 'non_preferred', 'blocked']),
    policyReason: z.string().nullable(),
    requiresCredential: z.string().nullable(),
    isCredentialMissing: z.boolean(),
  })
  .meta({ id: 'ProductSummary' });

export type ProductSummary = z.input<typeof productSummarySchema>;
