import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../../database/columns.js';
import { businesses } from '../accounts/accounts.tables.js';
import { createSubmissionColumns } from '../documents/documents.tables.js';

export const EXEMPTION_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;

export const taxExemptions = pgTable(
  'tax_exemptions',
  {
    id: createIdColumn(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    regionCode: text().notNull(),
    status: text({ enum: EXEMPTION_STATUSES }).notNull(),
    /** The last valid date, in the business's time zone. */
    expiresAt: date().notNull(),
    ...createSubmissionColumns(),
  },
  table => [
    unique().on(table.businessId, table.id),
    uniqueIndex()
      .on(table.businessId, table.regionCode)
      .where(sql`${table.status} = 'pending'`),
    index().on(table.status, table.sequenceNumber),
  ],
);

export type TaxExemption = typeof taxExemptions.$inferSelect;
