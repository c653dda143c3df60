import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createBinaryColumn, createIdColumn, createTimeColumn } from '../../database/columns.js';
import { members } from '../accounts/accounts.tables.js';
import { products } from '../catalog/catalog.tables.js';

export const REPORT_REASONS = ['spam', 'offensive', 'off_topic', 'other'] as const;

export const reviews = pgTable(
  'reviews',
  {
    id: createIdColumn(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    stars: integer().notNull(),
    text: text().notNull(),
    createdAt: createTimeColumn().notNull(),
    editedAt: createTimeColumn(),
    /** The time of the first report that the operator has not yet decided. */
    reportedAt: createTimeColumn(),
    hiddenAt: createTimeColumn(),
  },
  table => [
    unique().on(table.memberId, table.productId),
    index().on(table.productId, table.createdAt, table.id),
    index()
      .on(table.reportedAt, table.id)
      .where(sql`${table.reportedAt} is not null`),
    check('reviews_stars_check', sql`${table.stars} between 1 and 5`),
  ],
);

export const reviewPhotos = pgTable(
  'review_photos',
  {
    id: createIdColumn(),
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    tile: createBinaryColumn().notNull(),
    detail: createBinaryColumn().notNull(),
  },
  table => [unique().on(table.reviewId, table.position)],
);

export const reviewReports = pgTable(
  'review_reports',
  {
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    reason: text({ enum: REPORT_REASONS }).notNull(),
  },
  table => [primaryKey({ columns: [table.reviewId, table.memberId] }), index().on(table.memberId)],
);

/** The operator's decision on a hidden review that its author deleted. Their next review of the product inherits it. */
export const deletedHiddenReviews = pgTable(
  'deleted_hidden_reviews',
  {
    id: uuid().primaryKey(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    hiddenAt: createTimeColumn().notNull(),
  },
  table => [unique().on(table.memberId, table.productId)],
);
