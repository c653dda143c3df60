import { doublePrecision, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../../database/columns.js';
import { businesses } from '../accounts/accounts.tables.js';

export const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'] as const;

export const addresses = pgTable(
  'addresses',
  {
    id: createIdColumn(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    label: text().notNull(),
    lines: text().notNull(),
    city: text().notNull(),
    postalCode: text().notNull(),
    regionCode: text().notNull(),
    contactName: text(),
    contactPhone: text(),
    deliveryInstructions: text(),
    consolidatedWeekday: text({ enum: WEEKDAYS }).notNull().default('monday'),
    lat: doublePrecision(),
    lng: doublePrecision(),
    createdAt: createTimeColumn().notNull().defaultNow(),
    archivedAt: createTimeColumn(),
  },
  table => [unique().on(table.businessId, table.id)],
);

export type Address = typeof addresses.$inferSelect;
