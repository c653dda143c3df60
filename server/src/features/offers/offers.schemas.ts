import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { regionCodeSchema } from '../../http/schemas.js';
import { skuSchema } from '../catalog/catalog.schemas.js';
import { productSummarySchema } from '../catalog/productSummary.schemas.js';

const offerFields = {
  id: z.string(),
  productId: z.string(),
  regionCode: z.string(),
  discountPct: z.int(),
  endsAt: z.iso.datetime(),
};

export const offerSchema = z
  .object({
    ...offerFields,
    product: productSummarySchema.describe("Priced for the offer's region, whatever the cart's address"),
  })
  .meta({ id: 'Offer' });

export const operatorOfferSchema = z.object({ ...offerFields, sku: z.string() }).meta({ id: 'OperatorOffer' });

export const offerQuerySchema = pageQuerySchema.extend({ region: regionCodeSchema });

export const newOfferSchema = z.object({
  sku: skuSchema,
  regionCode: regionCodeSchema,
  discountPct: z.int().min(1).max(99),
  endsAt: z.iso
    .datetime({ offset: true })
    .refine(time => time < '2200', 'Enter a time before the year 2200.')
    .transform(time => new Date(time)),
});

export type LocalOffer = z.input<typeof offerSchema>;
export type OperatorOffer = z.input<typeof operatorOfferSchema>;
export type NewOffer = z.output<typeof newOfferSchema>;
