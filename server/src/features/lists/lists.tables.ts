import { sql } from 'drizzle-orm';
import { bigserial, boolean, check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../database/columns.js';
import { createTenantForeignKey } from '../../database/createTenantForeignKey.js';
import { members } from '../accounts/accounts.tables.js';
import { products } from '../catalog/catalog.tables.js';

/** A curated list belongs to the operator, so it has neither a business nor an owner. */
export const itemLists = pgTable(
  'item_lists',
  {
    id: createIdColumn(),
    businessId: uuid(),
    ownerId: uuid(),
    name: text().notNull(),
    description: text(),
    shared: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
    updatedAt: createTimeColumn().notNull(),
  },
  table => [
    createTenantForeignKey(table.businessId, table.ownerId, members),
    check('item_lists_owner_check', sql`(${table.businessId} is null) = (${table.ownerId} is null)`),
    index().on(table.businessId, table.createdAt, table.id),
    index().on(table.ownerId),
  ],
);

export const listItems = pgTable(
  'list_items',
  {
    listId: uuid()
      .notNull()
      .references(() => itemLists.id, { onDelete: 'cascade' }),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    quantity: integer().notNull(),
    position: bigserial({ mode: 'number' }),
  },
  table => [primaryKey({ columns: [table.listId, table.productId] }), index().on(table.listId, table.position)],
);

export type ItemListRow = typeof itemLists.$inferSelect;
