import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../../database/columns.js';
import { BUSINESS_TYPES, users } from './accounts.tables.js';

/** A sign-up whose address is not yet verified. The user and the business exist only once its link is used. */
export const signUps = pgTable(
  'sign_ups',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    displayName: text().notNull(),
    businessName: text().notNull(),
    businessType: text({ enum: BUSINESS_TYPES }).notNull(),
    timeZone: text().notNull(),
    expiresAt: createTimeColumn().notNull(),
  },
  table => [index().on(table.email), index().on(table.expiresAt)],
);

export const passwordResets = pgTable(
  'password_resets',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: createTimeColumn().notNull(),
  },
  table => [index().on(table.userId), index().on(table.expiresAt)],
);
