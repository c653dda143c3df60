import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { MAX_TERM_COUNT, type QueryTerm } from './analyzeQuery.js';
import { matchAll, matchAny, matchAnywhere, matchCategories, matchInCategoryName, matchInTitle } from './lexemes.js';
import type { Candidate } from './rankCandidates.js';
import { searchDocuments } from './search.tables.js';
import type { SearchFilters } from './searchFilters.js';

/** Matches are ranked this many at a time, so the cost of a page does not grow with their number. */
export const WINDOW_SIZE = 1_000;

const FIELD_MATCHERS = [matchInTitle, matchInCategoryName, matchAnywhere];

type CandidateRow = Pick<Candidate, 'productId' | 'categoryId' | 'titleTermCount'> & { matchBits: number };

function selectMatchBits(terms: QueryTerm[]): SQL {
  const bits = FIELD_MATCHERS.flatMap((matchInField, fieldIndex) =>
    terms.map((term, termIndex) => {
      const bit = sql.raw(String(1 << (fieldIndex * MAX_TERM_COUNT + termIndex)));
      return sql`(lexemes @@ ${matchInField(term.alternatives)}::tsquery)::integer * ${bit}`;
    }),
  );
  return sql.join(bits, sql` + `);
}

function toCandidate({ productId, categoryId, titleTermCount, matchBits }: CandidateRow): Candidate {
  const getMask = (fieldIndex: number): number => (matchBits >> (fieldIndex * MAX_TERM_COUNT)) % 2 ** MAX_TERM_COUNT;
  return {
    productId,
    categoryId,
    titleTermCount,
    titleMask: getMask(0),
    categoryMask: getMask(1),
    documentMask: getMask(2),
  };
}

function restrictToCategories(stages: string[], { categoryId, preferredOnly, preferences }: SearchFilters): string[] {
  const requestedIds = categoryId === undefined ? null : [categoryId];
  const allowedIds = preferredOnly
    ? (requestedIds ?? [...preferences.categoryIds]).filter(id => preferences.categoryIds.has(id))
    : requestedIds;
  if (allowedIds === null) {
    return stages;
  }
  return allowedIds.length === 0 ? [] : stages.map(stage => matchAll([stage, matchCategories(allowedIds)]));
}

/**
 * Lists each match once: the products that a prefer policy lists, then each stage's new matches in table order.
 * PostgreSQL stops as soon as the caller's LIMIT is met, so a later stage runs only when it is needed.
 */
function selectMatches(stages: string[], filters: SearchFilters): SQL {
  const { categoryId, minPriceCents, maxPriceCents, preferences } = filters;
  const isInPriceRange = and(
    sql`true`,
    minPriceCents === undefined ? undefined : gte(searchDocuments.basePriceCents, minPriceCents),
    maxPriceCents === undefined ? undefined : lte(searchDocuments.basePriceCents, maxPriceCents),
  );
  const isListed = sql`product_id = any(${sql.param([...preferences.productIds])}::uuid[])`;
  const earlierStages = stages.map((_, index) => (index === 0 ? null : matchAny(stages.slice(0, index))));
  const restrictedStages = restrictToCategories(stages, filters);

  // `offset 0` keeps the lateral subquery from being flattened. Planned on its own, without the query's text or the
  // LIMIT, it always uses the GIN index; otherwise a wrong estimate can choose a scan of the whole table.
  const stagedMatches = sql`
    select document.*
    from unnest(${sql.param(restrictedStages)}::tsquery[], ${sql.param(earlierStages.slice(0, restrictedStages.length))}::tsquery[])
      as stage(query, earlier_query)
    cross join lateral (
      select * from search_documents
      where lexemes @@ stage.query and (lexemes @@ stage.earlier_query) is not true and ${isInPriceRange}
      offset 0
    ) as document`;
  if (preferences.productIds.size === 0) {
    return stagedMatches;
  }
  const isInCategory = categoryId === undefined ? undefined : eq(searchDocuments.categoryId, categoryId);
  return sql`
    select * from (select * from search_documents where ${and(isListed, isInPriceRange, isInCategory)} offset 0) as listed
    where lexemes @@ ${matchAny(stages)}::tsquery
    union all ${stagedMatches} where not ${isListed}`;
}

/** Returns one window of the products that match a tsquery of `stages`, with the fields that hold each term. */
export async function fetchCandidates(
  executor: Executor,
  terms: QueryTerm[],
  stages: string[],
  filters: SearchFilters,
  windowIndex = 0,
): Promise<Candidate[]> {
  const { rows } = await executor.execute<CandidateRow>(sql`
    select product_id as "productId", category_id as "categoryId", title_term_count as "titleTermCount",
      ${selectMatchBits(terms)} as "matchBits"
    from (
      select * from (${selectMatches(stages, filters)}) as match offset ${windowIndex * WINDOW_SIZE} limit ${WINDOW_SIZE}
    ) as candidate`);
  return rows.map(toCandidate);
}
