import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createBinaryColumn } from '../../database/columns.js';
import { images } from '../catalog/catalog.tables.js';

/** One row per indexed product image. */
export const covers = pgTable('covers', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  imageId: text()
    .notNull()
    .unique()
    .references(() => images.id, { onDelete: 'cascade' }),
  features: createBinaryColumn().notNull(),
});

/** The inverted index, with one row per feature of a cover. A row whose cover is gone matches no product. */
export const coverWords = pgTable(
  'cover_words',
  {
    signature: bigint({ mode: 'bigint' }).notNull(),
    word: integer().notNull(),
    coverId: integer().notNull(),
    packedKeypoint: integer().notNull(),
  },
  // It holds every column, so that a lookup is an index-only scan.
  table => [index('cover_words_index').on(table.word, table.coverId, table.signature, table.packedKeypoint)],
);
