import { bigserial, foreignKey, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createCentsColumn } from '../../database/columns.js';
import { createTenantForeignKey } from '../../database/createTenantForeignKey.js';
import { members } from '../accounts/accounts.tables.js';
import { addresses } from '../addresses/addresses.tables.js';
import { products } from '../catalog/catalog.tables.js';

export const carts = pgTable(
  'carts',
  {
    memberId: uuid().primaryKey(),
    businessId: uuid().notNull(),
    addressId: uuid(),
    /** Messages about removed lines, kept until the buyer dismisses them. */
    notices: text().array().notNull().default([]),
  },
  table => [
    createTenantForeignKey(table.businessId, table.memberId, members),
    createTenantForeignKey(table.businessId, table.addressId, addresses),
  ],
);

export const cartLines = pgTable(
  'cart_lines',
  {
    memberId: uuid()
      .notNull()
      .references(() => carts.memberId, { onDelete: 'cascade' }),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    quantity: integer().notNull(),
    /** The price that the buyer last saw and accepted. */
    unitPriceCents: createCentsColumn().notNull(),
    position: bigserial({ mode: 'number' }),
  },
  table => [primaryKey({ columns: [table.memberId, table.productId] })],
);

/**
 * The idempotency keys of the requests that added to a cart line. A row is deleted with its line, so a key that a
 * device still holds after a checkout does not suppress a later reorder.
 */
export const cartAdditions = pgTable(
  'cart_additions',
  {
    memberId: uuid().notNull(),
    productId: uuid().notNull(),
    idempotencyKey: text().notNull(),
    /** The id of the order or list. */
    sourceId: uuid().notNull(),
  },
  table => [
    primaryKey({ columns: [table.memberId, table.productId, table.idempotencyKey] }),
    foreignKey({
      name: 'cart_additions_cart_line_fk',
      columns: [table.memberId, table.productId],
      foreignColumns: [cartLines.memberId, cartLines.productId],
    }).onDelete('cascade'),
  ],
);
