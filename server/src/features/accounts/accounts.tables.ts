import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createCentsColumn, createIdColumn, createTimeColumn } from '../../database/columns.js';

export const ALL_ROLES = ['buyer', 'approver', 'admin'] as const;
export const BUSINESS_TYPES = ['solo', 'company', 'school', 'non_profit'] as const;
const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;

export const users = pgTable('users', {
  id: createIdColumn(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: createTimeColumn().notNull().defaultNow(),
});

export const businesses = pgTable('businesses', {
  id: createIdColumn(),
  name: text().notNull(),
  type: text({ enum: BUSINESS_TYPES }).notNull(),
  timeZone: text().notNull(),
  /** The plan is premium until this time; see `getPlan`. */
  premiumUntil: createTimeColumn(),
  createdAt: createTimeColumn().notNull().defaultNow(),
  closedAt: createTimeColumn(),
});

export const members = pgTable(
  'members',
  {
    id: createIdColumn(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    email: text().notNull(),
    displayName: text().notNull(),
    roles: text({ enum: ALL_ROLES }).array().notNull(),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
    /** The member's own limit per order. Null is no limit. */
    approvalLimitCents: createCentsColumn(),
    createdAt: createTimeColumn().notNull().defaultNow(),
  },
  table => [
    unique().on(table.businessId, table.id),
    unique().on(table.businessId, table.email),
    index().on(table.userId),
    uniqueIndex('members_active_user_id_index')
      .on(table.userId)
      .where(sql`${table.status} = 'active'`),
  ],
);

export type Role = (typeof ALL_ROLES)[number];
export type User = typeof users.$inferSelect;
export type Business = typeof businesses.$inferSelect;
export type Member = typeof members.$inferSelect;
