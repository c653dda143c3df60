import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../database/columns.js';
import { members } from '../accounts/accounts.tables.js';

/** One sign-in on one device: a token family. Deleting the row revokes all of its tokens. */
export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    expiresAt: createTimeColumn().notNull(),
  },
  table => [index().on(table.memberId), index().on(table.expiresAt)],
);

export const sessionTokens = pgTable(
  'session_tokens',
  {
    id: createIdColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    predecessorId: uuid(),
    accessTokenHash: text().notNull().unique(),
    accessExpiresAt: createTimeColumn().notNull(),
    refreshTokenHash: text().notNull().unique(),
    isSuperseded: boolean().notNull().default(false),
  },
  table => [index().on(table.sessionId), index().on(table.accessExpiresAt)],
);
