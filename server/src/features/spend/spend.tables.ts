import { date, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createCentsColumn } from '../../database/columns.js';
import { businesses } from '../accounts/accounts.tables.js';

const SPEND_DIMENSIONS = ['category', 'member', 'cost_centre'] as const;

/** The `keyId` of spend without a cost centre. A primary key column cannot be null. */
export const NO_COST_CENTRE_ID = '00000000-0000-0000-0000-000000000000';

/**
 * Order lines less credit notes, summed per day, so that reading a period does not read its orders.
 * Every amount is counted once in each dimension. `rebuildDailySpend` derives the rows anew.
 */
export const dailySpend = pgTable(
  'daily_spend',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    dimension: text({ enum: SPEND_DIMENSIONS }).notNull(),
    /** The date of the order's `placedAt` in the business's time zone, also for its credit notes. */
    date: date().notNull(),
    /** The id of the category, member or cost centre. */
    keyId: uuid().notNull(),
    totalCents: createCentsColumn().notNull(),
    savingsCents: createCentsColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.businessId, table.dimension, table.date, table.keyId] })],
);

export type SpendDimension = (typeof SPEND_DIMENSIONS)[number];
