import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../../database/columns.js';
import { members } from '../accounts/accounts.tables.js';

/** The current link of a member whose status is `invited`. An expired row stays, so that Team can offer a resend. */
export const invites = pgTable('invites', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique(),
  inviterId: uuid()
    .notNull()
    .references(() => members.id),
  expiresAt: createTimeColumn().notNull(),
});
