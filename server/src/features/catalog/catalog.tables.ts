import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createCentsColumn, createIdColumn } from '../../database/columns.js';

export interface PriceTier {
  minQty: number;
  unitPriceCents: number;
}

export const categories = pgTable('categories', {
  id: createIdColumn(),
  name: text().notNull().unique(),
});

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
  },
  table => [index().on(table.gtin), check('products_stock_check', sql`${table.stock} >= 0`)],
);

export type Category = typeof categories.$inferSelect;
export type Product = typeof products.$inferSelect;
