import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createBinaryColumn, createCentsColumn, createIdColumn } from '../../database/columns.js';

export interface PriceTier {
  minQty: number;
  unitPriceCents: number;
}

export const categories = pgTable(
  'categories',
  {
    id: createIdColumn(),
    name: text().notNull(),
    /** `refreshCategories` derives these two from the active products. */
    productCount: integer().notNull().default(0),
    imageId: text(),
  },
  table => [uniqueIndex('categories_name_index').on(sql`lower(${table.name})`)],
);

/** JPEG renderings of a product image. The id is a hash of the original. */
export const images = pgTable('images', {
  id: text().primaryKey(),
  tile: createBinaryColumn().notNull(),
  detail: createBinaryColumn().notNull(),
});

/** A SKU without case and punctuation, so that `off 101` finds `OFF-101`. */
export function toSkuKey(sku: SQLWrapper): SQL {
  return sql`regexp_replace(upper(${sku}), '[[:space:][:punct:]]', '', 'g')`;
}

export const products = pgTable(
  'products',
  {
    id: createIdColumn(),
    sku: text().notNull().unique(),
    title: text().notNull(),
    brand: text(),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    description: text(),
    unitLabel: text(),
    /** 14 digits. */
    gtin: text(),
    imageIds: text().array().notNull().default([]),
    basePriceCents: createCentsColumn().notNull(),
    priceTiers: jsonb().$type<PriceTier[]>().notNull().default([]),
    stock: integer().notNull().default(0),
    taxExemptEligible: boolean().notNull().default(false),
    requiresCredential: text(),
    isActive: boolean().notNull().default(true),
    ratingCount: integer().notNull().default(0),
    ratingStarSum: integer().notNull().default(0),
    /** Ascends from the best product: by the average as displayed, then by the number of reviews. */
    ratingRank: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`-(round(10.0 * rating_star_sum / greatest(rating_count, 1))::integer * 10000000 + rating_count)`,
      ),
  },
  table => [
    index()
      .on(table.gtin)
      .where(sql`${table.gtin} is not null`),
    index()
      .on(table.requiresCredential)
      .where(sql`${table.requiresCredential} is not null`),
    index('products_sku_key_index').on(sql`(${toSkuKey(table.sku)}) collate "C"`),
    index().on(table.basePriceCents, table.sku),
    index().on(table.ratingRank, table.sku),
    index().on(table.categoryId, table.basePriceCents, table.sku),
    index().on(table.categoryId, table.ratingRank, table.sku),
    index()
      .using('gin', table.imageIds)
      .where(sql`${table.imageIds} <> '{}'`),
    check('products_stock_check', sql`${table.stock} >= 0`),
  ],
);

export type Category = typeof categories.$inferSelect;
export type Product = typeof products.$inferSelect;
