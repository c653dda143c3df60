import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../database/columns.js';
import { products } from '../catalog/catalog.tables.js';

export const offers = pgTable(
  'offers',
  {
    id: createIdColumn(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    discountPct: integer().notNull(),
    regionCode: text().notNull(),
    endsAt: createTimeColumn().notNull(),
  },
  table => [
    index().on(table.productId),
    index().on(table.regionCode, table.endsAt, table.id),
    index().on(table.endsAt, table.id),
  ],
);
