import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import type { Product } from '../catalog/catalog.tables.js';
import { buildSearchDocument, listDocumentTerms } from './lexemes.js';
import { searchDocuments, searchTerms } from './search.tables.js';
import { EVERY_DOCUMENT_TERM, type Vocabulary } from './vocabulary.js';

export type IndexableProduct = Pick<
  Product,
  'id' | 'isActive' | 'basePriceCents' | 'title' | 'brand' | 'description' | 'categoryId'
> & { categoryName: string };

function countTerms(changes: Vocabulary, lexemes: string, increment: 1 | -1): void {
  for (const { term, isInCategory } of [
    { term: EVERY_DOCUMENT_TERM, isInCategory: false },
    ...listDocumentTerms(lexemes),
  ]) {
    const change = changes.get(term) ?? { term, word: term, productCount: 0, categoryProductCount: 0 };
    change.productCount += increment;
    change.categoryProductCount += isInCategory ? increment : 0;
    changes.set(term, change);
  }
}

async function updateVocabulary(transaction: Transaction, changes: Vocabulary): Promise<void> {
  const entries = [...changes.values()].filter(entry => entry.productCount !== 0 || entry.categoryProductCount !== 0);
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
 * Replaces the search documents of `products`; an inactive product leaves the index.
 * The caller holds `lockCatalog`, because concurrent vocabulary updates would deadlock.
 */
export async function indexProducts(transaction: Transaction, products: IndexableProduct[]): Promise<void> {
  if (products.length === 0) {
    return;
  }
  const changes: Vocabulary = new Map();
  const documents = products
    .filter(product => product.isActive)
    .map(product => {
      const { lexemes, titleTermCount, tokens } = buildSearchDocument(product);
      for (const { term, word } of tokens) {
        if (!changes.has(term)) {
          changes.set(term, { term, word, productCount: 0, categoryProductCount: 0 });
        }
      }
      countTerms(changes, lexemes, 1);
      const { id, categoryId, basePriceCents } = product;
      return { id, categoryId, basePriceCents, titleTermCount, lexemes };
    });

  const previousDocuments = await transaction
    .delete(searchDocuments)
    .where(sql`${searchDocuments.productId} = any(${sql.param(products.map(product => product.id))})`)
    .returning({ lexemes: searchDocuments.lexemes });
  previousDocuments.forEach(document => countTerms(changes, document.lexemes, -1));
  await transaction.execute(sql`
    insert into ${searchDocuments} (product_id, category_id, base_price_cents, title_term_count, lexemes)
    select * from json_to_recordset(${JSON.stringify(documents)}) as document(
      id uuid, "categoryId" uuid, "basePriceCents" integer, "titleTermCount" smallint, lexemes tsvector
    )`);
  await updateVocabulary(transaction, changes);
}

/** Call after a bulk change: every search reads a GIN index's list of pending entries in full. */
export async function flushSearchIndex(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`
    select gin_clean_pending_list('search_documents_lexemes_index'), gin_clean_pending_list('search_terms_term_index')`);
  await transaction.execute(sql`analyze ${searchDocuments}, ${searchTerms}`);
}
