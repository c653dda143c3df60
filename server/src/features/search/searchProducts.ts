import type { MemberContext } from '../../context.js';
import type { Executor } from '../../database/database.js';
import { findProductIdsByCode } from '../catalog/productCodes.js';
import { listProductSummaries, type BuyerContext } from '../catalog/productSummaries.js';
import { analyzeQuery, type AnalyzedQuery } from './analyzeQuery.js';
import { WINDOW_SIZE } from './fetchCandidates.js';
import type { ProductPage, ProductQuery } from './search.schemas.js';
import { getPreferences, type SearchFilters } from './searchFilters.js';
import { searchText, type ProductIdPage } from './searchText.js';
import { countProducts, matchProductIds, sortProducts } from './sortProducts.js';

export type SearchContext = BuyerContext & Pick<MemberContext, 'database'>;

async function browseProducts(
  executor: Executor,
  filters: SearchFilters,
  request: ProductQuery,
  codeMatchIds?: string[],
): Promise<ProductIdPage> {
  const condition = codeMatchIds && matchProductIds(codeMatchIds);
  const [page, count] = await Promise.all([
    sortProducts(executor, filters, request, condition),
    countProducts(executor, filters, WINDOW_SIZE + 1, condition),
  ]);
  return {
    ...page,
    totalCount: Math.min(count, WINDOW_SIZE),
    isTotalCountCapped: count > WINDOW_SIZE,
    matchType: codeMatchIds ? 'code' : 'all_words',
    correctedQuery: null,
    ignoredWords: [],
  };
}

/** A query of the catalog's own words is text, even where some product has "PEN" for its SKU. */
function mayBeCode(query: string, { terms, correctedQuery, ignoredWords }: AnalyzedQuery): boolean {
  return /[\d_-]/.test(query) || terms.length === 0 || correctedQuery !== null || ignoredWords.length > 0;
}

async function findProductIds({ database, business }: SearchContext, request: ProductQuery): Promise<ProductIdPage> {
  const { query } = request;
  const [preferences, analyzedQuery] = await Promise.all([
    getPreferences(database, business.id),
    query ? analyzeQuery(database, query) : null,
  ]);
  const filters = { ...request, preferences };
  if (!query || !analyzedQuery) {
    return browseProducts(database, filters, request);
  }
  const codeMatchIds = mayBeCode(query, analyzedQuery) ? await findProductIdsByCode(database, query) : [];
  return codeMatchIds.length > 0
    ? browseProducts(database, filters, request, codeMatchIds)
    : searchText(database, analyzedQuery, filters, request);
}

/** Searches the active products, or lists them when there is no query. */
export async function searchProducts(
  context: SearchContext,
  { sort = 'relevance', limit = 20, ...request }: Partial<ProductQuery>,
): Promise<ProductPage> {
  const page = await findProductIds(context, { ...request, sort, limit });
  return { ...page, items: await listProductSummaries(context.database, context, page.items) };
}
