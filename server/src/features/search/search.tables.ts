import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

/**
 * A GIN scan reads every match before it returns the first. Documents are therefore spread at random over three
 * indexes, which hold 1/32, 7/32 and 24/32 of them, and a common term fills a page from the smallest.
 */
export const SEGMENTS = [0, 1, 2];

export function getSegmentIndexName(segment: number): string {
  return `search_documents_segment_${segment}_index`;
}

/** Numbers the prices in bands that are each 28% wide, so that a GIN index can narrow a price range by equality. */
export function toPriceBand(priceCents: SQLWrapper): SQL {
  return sql`floor(4 * ln(${priceCents} + 1.0::float8))::integer`;
}

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/**
 * One row per active product. It is apart from `products` so that a stock change writes no GIN entry, and has no
 * foreign key so that an import can fill it before it touches any product.
 */
export const searchDocuments = pgTable(
  'search_documents',
  {
    productId: uuid().primaryKey(),
    categoryId: uuid().notNull(),
    basePriceCents: integer().notNull(),
    titleTermCount: smallint().notNull(),
    lexemes: tsvector().notNull(),
    segment: integer()
      .notNull()
      .generatedAlwaysAs(sql`width_bucket(get_byte(uuid_send(product_id), 0), array[8, 64])`),
  },
  table =>
    SEGMENTS.map(segment =>
      index(getSegmentIndexName(segment))
        .using('gin', table.lexemes, sql`(array[${toPriceBand(table.basePriceCents)}])`)
        .where(sql.raw(`segment = ${segment}`)),
    ),
);

/** The vocabulary of `search_documents`, for term weights, spelling correction and type-ahead. */
export const searchTerms = pgTable(
  'search_terms',
  {
    term: text().primaryKey(),
    /** A spelling of the term from the catalog, for display. */
    word: text().notNull(),
    productCount: integer().notNull(),
    /** The number of those products that have the term in the name of their category. */
    categoryProductCount: integer().notNull(),
  },
  table => [
    index('search_terms_term_index').using('gin', table.term.op('gin_trgm_ops')),
    index('search_terms_word_index').on(table.word.op('text_pattern_ops')),
  ],
);
