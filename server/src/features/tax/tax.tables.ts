import { integer, pgTable, text } from 'drizzle-orm/pg-core';

/** The regions that the store delivers to. */
export const taxRates = pgTable('tax_rates', {
  regionCode: text().primaryKey(),
  regionName: text().notNull(),
  ratePpm: integer().notNull(),
});

export type TaxRate = typeof taxRates.$inferSelect;
