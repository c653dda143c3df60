import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../../database/columns.js';
import { createTenantForeignKey } from '../../database/createTenantForeignKey.js';
import { members } from '../accounts/accounts.tables.js';

export const credentials = pgTable(
  'credentials',
  {
    id: createIdColumn(),
    businessId: uuid().notNull(),
    memberId: uuid().notNull(),
    type: text().notNull(),
    status: text({ enum: ['pending', 'approved', 'rejected', 'revoked'] }).notNull(),
    /** The last valid date, in the business's time zone. */
    expiresAt: date(),
  },
  table => [createTenantForeignKey(table.businessId, table.memberId, members), index().on(table.memberId)],
);

export type Credential = typeof credentials.$inferSelect;
