import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { STORES, SUBSCRIPTION_STATES } from '../../adapters/purchases/purchaseVerifier.js';
import { createIdColumn, createTimeColumn } from '../../database/columns.js';
import { businesses } from '../accounts/accounts.tables.js';

/** The stores' latest answers. `businesses.premiumUntil` is the greatest `entitledUntil` of a business. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: createIdColumn(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    store: text({ enum: STORES }).notNull(),
    subscriptionId: text().notNull(),
    isTest: boolean().notNull(),
    state: text({ enum: SUBSCRIPTION_STATES }).notNull(),
    isAutoRenewing: boolean().notNull(),
    expiresAt: createTimeColumn().notNull(),
    /** Null while the subscription gives no access. */
    entitledUntil: createTimeColumn(),
    /** Null once the store can no longer revive the subscription. */
    nextCheckAt: createTimeColumn(),
  },
  table => [
    unique().on(table.store, table.subscriptionId),
    index().on(table.businessId),
    index().on(table.nextCheckAt),
  ],
);

export type Subscription = typeof subscriptions.$inferSelect;
