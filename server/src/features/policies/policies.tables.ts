import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createCentsColumn, createIdColumn } from '../../database/columns.js';
import { businesses } from '../accounts/accounts.tables.js';
import { categories } from '../catalog/catalog.tables.js';

export const POLICY_KINDS = ['prefer', 'block'] as const;

export const policies = pgTable(
  'policies',
  {
    id: createIdColumn(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    kind: text({ enum: POLICY_KINDS }).notNull(),
    reason: text(),
    /** When empty, a prefer policy covers the whole category. */
    preferredProductIds: uuid().array().notNull().default([]),
  },
  table => [unique().on(table.businessId, table.categoryId)],
);

export const approvalRules = pgTable(
  'approval_rules',
  {
    id: createIdColumn(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    thresholdAmountCents: createCentsColumn().notNull(),
    approverIds: uuid().array().notNull(),
  },
  table => [unique().on(table.businessId, table.thresholdAmountCents)],
);

export type Policy = typeof policies.$inferSelect;
export type ApprovalRule = typeof approvalRules.$inferSelect;
