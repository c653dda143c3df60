import { customType, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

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
  },
  table => [index('search_documents_lexemes_index').using('gin', table.lexemes)],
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
