import { date, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../../database/columns.js';
import { businesses } from '../accounts/accounts.tables.js';

export const taxExemptions = pgTable(
  'tax_exemptions',
  {
    id: createIdColumn(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    regionCode: text().notNull(),
    status: text({ enum: ['pending', 'approved', 'rejected', 'withdrawn'] }).notNull(),
    /** The last valid date, in the business's time zone. */
    expiresAt: date().notNull(),
  },
  table => [unique().on(table.businessId, table.id)],
);

export type TaxExemption = typeof taxExemptions.$inferSelect;
