import type { MemberContext } from '../../context.js';
import { listProductSummaries } from '../catalog/productSummaries.js';
import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import { searchProducts } from '../search/searchProducts.js';
import { tokenizeText } from '../search/tokenize.js';
import { MAX_PRODUCT_COUNT, type Topic } from './assistant.schemas.js';
import { parseOrdinal } from './intents.js';
import { parseSearchTerms } from './parseSearchTerms.js';

export interface FoundProducts {
  products: ProductSummary[];
  /** False when the products only resemble the query. */
  isExact: boolean;
  /** True when they come from the previous reply instead of a search. */
  isFromTopic: boolean;
  correctedQuery: string | null;
}

function hasEveryTerm({ brand, title, category }: ProductSummary, query: string): boolean {
  const productTerms = new Set(tokenizeText(`${brand ?? ''} ${title} ${category}`).map(token => token.term));
  return tokenizeText(query).every(token => productTerms.has(token.term));
}

/** Resolves a product name, an ordinal, or an empty query that stands for the products of `topic`. */
export async function findProducts(context: MemberContext, query: string, topic: Topic): Promise<FoundProducts> {
  const ordinal = parseOrdinal(query);
  if (query === '' || ordinal !== null) {
    const productIds = (topic.productIds ?? []).filter((_, index) => ordinal === null || index === ordinal);
    const products = await listProductSummaries(context.database, context, productIds);
    return { products, isExact: true, isFromTopic: true, correctedQuery: null };
  }
  const terms = parseSearchTerms(query);
  const { items, matchType, correctedQuery } = await searchProducts(context, { ...terms, limit: MAX_PRODUCT_COUNT });
  const exactMatches = items.filter(item => matchType === 'code' || hasEveryTerm(item, correctedQuery ?? terms.query));
  const isExact = exactMatches.length > 0;
  return { products: isExact ? exactMatches : items, isExact, isFromTopic: false, correctedQuery };
}

export function createProductTopic(products: ProductSummary[]): Topic {
  return { productIds: products.map(product => product.id) };
}
