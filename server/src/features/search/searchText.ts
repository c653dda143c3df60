import { z } from 'zod';
import type { Executor } from '../../database/database.js';
import { createPage, decodeCursor, encodeCursor, type Page } from '../../http/pagination.js';
import type { AnalyzedQuery, QueryTerm } from './analyzeQuery.js';
import { WINDOW_SIZE } from './fetchCandidates.js';
import { findMatches, MIN_FULL_MATCH_COUNT, type Matches } from './findMatches.js';
import { matchEveryResult } from './matchEveryResult.js';
import type { ProductPage, ProductQuery } from './search.schemas.js';
import type { SearchFilters } from './searchFilters.js';
import { matchProductIds, sortProducts } from './sortProducts.js';

export type ProductIdPage = Omit<ProductPage, 'items'> & { items: string[] };

type PageRequest = Pick<ProductQuery, 'sort' | 'limit' | 'cursor'>;

const MAX_WINDOW_INDEX = 99;

const rankCursorSchema = z.object({
  windowIndex: z.int().min(0).max(MAX_WINDOW_INDEX),
  offset: z.int().min(0).max(WINDOW_SIZE),
  lastProductId: z.string().optional(),
});

async function pageByRelevance(
  executor: Executor,
  terms: QueryTerm[],
  filters: SearchFilters,
  { limit, cursor }: PageRequest,
): Promise<{ page: Page<string>; matches: Matches; isCapped: boolean }> {
  const { windowIndex = 0, offset = 0, lastProductId } = decodeCursor(cursor, rankCursorSchema) ?? {};
  const matches = await findMatches(executor, terms, filters, { minFullMatchCount: MIN_FULL_MATCH_COUNT, windowIndex });
  const productIds = matches.ranking.map(rank => rank.productId);
  // A page resumes after the previous page's last product, or at its position if it has left the results.
  const startIndex = productIds.indexOf(lastProductId ?? '') + 1 || offset;
  const page = createPage(productIds.slice(startIndex), limit, productId => ({
    windowIndex,
    offset: startIndex + limit,
    lastProductId: productId,
  }));
  const hasNextWindow = matches.hasNextWindow && windowIndex < MAX_WINDOW_INDEX;
  const nextWindowCursor = hasNextWindow ? encodeCursor({ windowIndex: windowIndex + 1, offset: 0 }) : null;
  return {
    page: { items: page.items, nextCursor: page.nextCursor ?? nextWindowCursor },
    matches,
    isCapped: matches.hasNextWindow || windowIndex > 0,
  };
}

async function pageBySortOrder(
  executor: Executor,
  terms: QueryTerm[],
  filters: SearchFilters,
  request: PageRequest,
): Promise<{ page: Page<string>; matches: Matches; isCapped: boolean }> {
  // A cheap partial match would be listed above the full ones, so partial matches are only a last resort here.
  const [matches, isFullMatch] = await Promise.all([
    findMatches(executor, terms, filters, { minFullMatchCount: 1 }),
    matchEveryResult(executor, terms),
  ]);
  const isMatch = matches.hasNextWindow ? isFullMatch : matchProductIds(matches.ranking.map(rank => rank.productId));
  return { page: await sortProducts(executor, filters, request, isMatch), matches, isCapped: matches.hasNextWindow };
}

function getMatchType({ ranking, fullMatchCount }: Matches, ignoredWords: string[]): ProductPage['matchType'] {
  if (ranking.length > 0 && (fullMatchCount === 0 || ignoredWords.length > 0)) {
    return 'some_words';
  }
  return ranking.length > fullMatchCount ? 'extended' : 'all_words';
}

export async function searchText(
  executor: Executor,
  { terms, correctedQuery, ignoredWords }: AnalyzedQuery,
  filters: SearchFilters,
  request: PageRequest,
): Promise<ProductIdPage> {
  const getPage = request.sort === 'relevance' ? pageByRelevance : pageBySortOrder;
  const { page, matches, isCapped } = await getPage(executor, terms, filters, request);
  return {
    ...page,
    totalCount: isCapped ? WINDOW_SIZE : matches.ranking.length,
    isTotalCountCapped: isCapped,
    matchType: getMatchType(matches, ignoredWords),
    correctedQuery,
    ignoredWords,
  };
}
