import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createOptionalTextSchema, createTextSchema, idSchema } from '../../http/schemas.js';
import { MAX_CART_LINE_COUNT, quantitySchema } from '../cart/cart.schemas.js';
import { skuSchema } from '../catalog/catalog.schemas.js';
import { productSummarySchema } from '../catalog/productSummary.schemas.js';

/** Any cart can be saved as a list. */
export const MAX_LIST_ITEM_COUNT = MAX_CART_LINE_COUNT;

const DUPLICATE_MESSAGE = 'Name each product once.';

const nameSchema = createTextSchema(80);

const areDistinct = (values: string[]): boolean => new Set(values).size === values.length;

export const listSummarySchema = z
  .object({
    id: z.string(),
    kind: z.enum(['personal', 'shared', 'curated']),
    name: z.string(),
    description: z.string().nullable(),
    ownerId: z.string().nullable(),
    ownerName: z.string().nullable(),
    itemCount: z.int(),
    imageUrls: z.array(z.string().nullable()).describe('Of the first few products'),
    updatedAt: z.date(),
  })
  .meta({ id: 'ItemListSummary' });

export const memberListSchema = listSummarySchema
  .extend({ productQuantity: z.int().nullable().describe("The list's quantity of the query's `productId`") })
  .meta({ id: 'MemberItemList' });

export const listSchema = listSummarySchema
  .extend({
    canManage: z.boolean().describe('The caller can rename and delete it'),
    items: z.array(z.object({ product: productSummarySchema, quantity: z.int() })),
  })
  .meta({ id: 'ItemList' });

export const listQuerySchema = pageQuerySchema.extend({ productId: idSchema.optional() });

export const listItemParamsSchema = z.object({ id: idSchema, productId: idSchema });

export const listItemInputSchema = z.object({ quantity: quantitySchema });

export const newListSchema = z.object({
  name: nameSchema,
  shared: z.boolean().default(false),
  items: z
    .array(z.object({ productId: idSchema, quantity: quantitySchema }))
    .max(MAX_LIST_ITEM_COUNT)
    .refine(items => areDistinct(items.map(item => item.productId)), DUPLICATE_MESSAGE)
    .default([]),
});

export const listChangesSchema = z.object({ name: nameSchema.optional(), shared: z.boolean().optional() });

export const curatedListInputSchema = z.object({
  name: nameSchema,
  description: createOptionalTextSchema(200),
  items: z
    .array(z.object({ sku: skuSchema, quantity: quantitySchema }))
    .min(1)
    .max(MAX_LIST_ITEM_COUNT)
    .refine(items => areDistinct(items.map(item => item.sku)), DUPLICATE_MESSAGE),
});

export const operatorListSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    description: z.string().nullable(),
    items: z.array(z.object({ sku: z.string(), quantity: z.int() })),
  })
  .meta({ id: 'OperatorItemList' });

export type ItemListSummary = z.input<typeof listSummarySchema>;
export type MemberItemList = z.input<typeof memberListSchema>;
export type ItemList = z.input<typeof listSchema>;
export type ListQuery = z.output<typeof listQuerySchema>;
export type NewList = z.output<typeof newListSchema>;
export type ListChanges = z.output<typeof listChangesSchema>;
export type CuratedListInput = z.output<typeof curatedListInputSchema>;
export type OperatorItemList = z.input<typeof operatorListSchema>;
