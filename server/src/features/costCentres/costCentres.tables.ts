import { sql } from 'drizzle-orm';
import { pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createCentsColumn, createIdColumn, createTimeColumn } from '../../database/columns.js';
import { businesses } from '../accounts/accounts.tables.js';

export const costCentres = pgTable(
  'cost_centres',
  {
    id: createIdColumn(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    name: text().notNull(),
    monthlyBudgetCents: createCentsColumn(),
    archivedAt: createTimeColumn(),
  },
  table => [
    unique().on(table.businessId, table.id),
    uniqueIndex('cost_centres_name_index')
      .on(table.businessId, sql`lower(${table.name})`)
      .where(sql`${table.archivedAt} is null`),
  ],
);

export type CostCentre = typeof costCentres.$inferSelect;
