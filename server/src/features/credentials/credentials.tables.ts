import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../../database/columns.js';
import { createTenantForeignKey } from '../../database/createTenantForeignKey.js';
import { members } from '../accounts/accounts.tables.js';
import { createSubmissionColumns } from '../documents/documents.tables.js';

export const CREDENTIAL_STATUSES = ['pending', 'approved', 'rejected', 'revoked'] as const;

export const credentials = pgTable(
  'credentials',
  {
    id: createIdColumn(),
    businessId: uuid().notNull(),
    memberId: uuid().notNull(),
    /** A value of `products.requiresCredential`. */
    type: text().notNull(),
    status: text({ enum: CREDENTIAL_STATUSES }).notNull(),
    /** The last valid date, in the business's time zone. */
    expiresAt: date(),
    ...createSubmissionColumns(),
  },
  table => [
    createTenantForeignKey(table.businessId, table.memberId, members),
    uniqueIndex()
      .on(table.memberId, table.type)
      .where(sql`${table.status} = 'pending'`),
    index().on(table.memberId),
    index().on(table.businessId, table.sequenceNumber),
    index().on(table.status, table.sequenceNumber),
  ],
);

export type Credential = typeof credentials.$inferSelect;
