import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import type { Product } from '../catalog/catalog.tables.js';
import { buildSearchDocument, listDocumentTerms, type DocumentTerm } from './lexemes.js';
import { getSegmentIndexName, searchDocuments, searchTerms, SEGMENTS } from './search.tables.js';
import { EVERY_DOCUMENT_TERM, type Vocabulary } from './vocabulary.js';

export type IndexableProduct = Pick<
  Product,
  'id' | 'isActive' | 'basePriceCents' | 'title' | 'brand' | 'description' | 'categoryId'
> & { categoryName: string };

const MAX_PENDING_TERM_COUNT = 50_000;
const EVERY_DOCUMENT: DocumentTerm = { term: EVERY_DOCUMENT_TERM, word: EVERY_DOCUMENT_TERM, isInCategory: false };

function countTerms(changes: Vocabulary, terms: DocumentTerm[], increment: 1 | -1): void {
  for (const { term, word, isInCategory } of [EVERY_DOCUMENT, ...terms]) {
    let change = changes.get(term);
    if (!change) {
      change = { term, word, productCount: 0, categoryProductCount: 0 };
      changes.set(term, change);
    }
    change.productCount += increment;
    change.categoryProductCount += isInCategory ? increment : 0;
  }
}

/** Adds the counts of `changes` to the stored vocabulary, and empties `changes`. */
async function applyVocabularyChanges(transaction: Transaction, changes: Vocabulary): Promise<void> {
  const entries = [...changes.values()].filter(entry => entry.productCount !== 0 || entry.categoryProductCount !== 0);
  changes.clear();
  await transaction.execute(sql`
    insert into ${searchTerms} as stored (term, word, product_count, category_product_count)
    select * from json_to_recordset(${JSON.stringify(entries)})
      as change(term text, word text, "productCount" integer, "categoryProductCount" integer)
    on conflict (term) do update set
      product_count = stored.product_count + excluded.product_count,
      category_product_count = stored.category_product_count + excluded.category_product_count`);
  const reducedTerms = entries.filter(entry => entry.productCount < 0).map(entry => entry.term);
  await transaction
    .delete(searchTerms)
    .where(sql`${searchTerms.term} = any(${sql.param(reducedTerms)}) and ${searchTerms.productCount} = 0`);
}

/**
 * Replaces the search documents of `products`; an inactive product leaves the index. Term counts accumulate in
 * `changes`, so that an import writes a common term once, and the caller ends with `finishIndexing`.
 * The caller holds `lockCatalog`, because concurrent vocabulary updates would deadlock.
 */
export async function indexProducts(
  transaction: Transaction,
  products: IndexableProduct[],
  changes: Vocabulary,
): Promise<void> {
  const documents = products
    .filter(product => product.isActive)
    .map(product => {
      const { lexemes, titleTermCount, terms } = buildSearchDocument(product);
      countTerms(changes, terms, 1);
      const { id, categoryId, basePriceCents } = product;
      return { id, categoryId, basePriceCents, titleTermCount, lexemes };
    });
  const previousDocuments = await transaction
    .delete(searchDocuments)
    .where(sql`${searchDocuments.productId} = any(${sql.param(products.map(product => product.id))})`)
    .returning({ lexemes: searchDocuments.lexemes });
  previousDocuments.forEach(document => countTerms(changes, listDocumentTerms(document.lexemes), -1));
  await transaction.execute(sql`
    insert into ${searchDocuments} (product_id, category_id, base_price_cents, title_term_count, lexemes)
    select * from json_to_recordset(${JSON.stringify(documents)}) as document(
      id uuid, "categoryId" uuid, "basePriceCents" integer, "titleTermCount" smallint, lexemes tsvector
    )`);
  if (changes.size > MAX_PENDING_TERM_COUNT) {
    await applyVocabularyChanges(transaction, changes);
  }
}

/** Ends a series of `indexProducts` calls. */
export async function finishIndexing(transaction: Transaction, changes: Vocabulary): Promise<void> {
  await applyVocabularyChanges(transaction, changes);
  // Every search reads a GIN index's list of pending entries in full.
  const indexNames = [...SEGMENTS.map(getSegmentIndexName), 'search_terms_term_index'];
  await transaction.execute(sql`select gin_clean_pending_list(unnest(${sql.param(indexNames)}::regclass[]))`);
}
