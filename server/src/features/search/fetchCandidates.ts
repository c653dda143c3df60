import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { MAX_TERM_COUNT, type QueryTerm } from './analyzeQuery.js';
import { matchAll, matchAny, matchAnywhere, matchCategories, matchInCategoryName, matchInTitle } from './lexemes.js';
import type { CandidateGroup } from './rankCandidates.js';
import { searchDocuments, SEGMENTS } from './search.tables.js';
import type { SearchFilters } from './searchFilters.js';

/** Matches are ranked this many at a time, so the cost of a page does not grow with their number. */
export const WINDOW_SIZE = 1_000;

/** About 4,000 matches in all segments. */
const MIN_SAMPLE_MATCH_COUNT = 125;
const FIELD_MATCHERS = [matchInTitle, matchInCategoryName, matchAnywhere];
const TERM_MASK = (1 << MAX_TERM_COUNT) - 1;

/** Candidates that differ only in their ids come as one row, which the driver parses far faster than one row each. */
type GroupRow = Pick<CandidateGroup, 'categoryId' | 'titleTermCount'> & { matchBits: number; productIds: string };

function selectMatchBits(terms: QueryTerm[]): SQL {
  const bits = FIELD_MATCHERS.flatMap((matchInField, fieldIndex) =>
    terms.map((term, termIndex) => {
      const bit = sql.raw(String(1 << (fieldIndex * MAX_TERM_COUNT + termIndex)));
      return sql`(lexemes @@ ${matchInField(term.alternatives)}::tsquery)::integer * ${bit}`;
    }),
  );
  return sql.join(bits, sql` + `);
}

function toCandidateGroup({ productIds, categoryId, titleTermCount, matchBits }: GroupRow): CandidateGroup {
  return {
    productIds: productIds.split(','),
    categoryId,
    titleTermCount,
    titleMask: matchBits & TERM_MASK,
    categoryMask: (matchBits >> MAX_TERM_COUNT) & TERM_MASK,
    documentMask: matchBits >> (2 * MAX_TERM_COUNT),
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
 * Lists each match once: the products that a prefer policy lists, then each stage's new matches, by segment.
 * PostgreSQL stops as soon as the caller's LIMIT is met, so a later stage or segment is read only when it is needed.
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

  const segmentMatches = SEGMENTS.map(
    segment => sql`
      select * from search_documents
      where segment = ${sql.raw(String(segment))} and lexemes @@ stage.query
        and (lexemes @@ stage.earlier_query) is not true and ${isInPriceRange}`,
  );
  // `offset 0` keeps the lateral subquery from being flattened. Planned on its own, without the query's text or the
  // LIMIT, it uses the GIN indexes; otherwise a wrong estimate can choose a scan of the whole table.
  const stagedMatches = sql`
    select document.*
    from unnest(${sql.param(restrictedStages)}::tsquery[], ${sql.param(earlierStages.slice(0, restrictedStages.length))}::tsquery[])
      as stage(query, earlier_query)
    cross join lateral (${sql.join(segmentMatches, sql` union all `)} offset 0) as document`;
  if (preferences.productIds.size === 0) {
    return stagedMatches;
  }
  const isInCategory = categoryId === undefined ? undefined : eq(searchDocuments.categoryId, categoryId);
  return sql`
    select * from (select * from search_documents where ${and(isListed, isInPriceRange, isInCategory)} offset 0) as listed
    where lexemes @@ ${matchAny(stages)}::tsquery
    union all ${stagedMatches} where not ${isListed}`;
}

/** Returns one window of the products that match a tsquery of `stages`, the largest group first. */
export async function fetchCandidates(
  executor: Executor,
  terms: QueryTerm[],
  stages: string[],
  filters: SearchFilters,
  windowIndex = 0,
): Promise<CandidateGroup[]> {
  const { rows } = await executor.execute<GroupRow>(sql`
    select category_id as "categoryId", title_term_count as "titleTermCount", ${selectMatchBits(terms)} as "matchBits",
      string_agg(product_id::text, ',' order by product_id) as "productIds"
    from (
      select * from (${selectMatches(stages, filters)}) as match offset ${windowIndex * WINDOW_SIZE} limit ${WINDOW_SIZE}
    ) as candidate
    group by 1, 2, 3
    order by count(*) desc, 1, 2, 3`);
  return rows.map(toCandidateGroup);
}

/** Selects the id of every match, for a statement that orders them by another column. */
export function selectMatchIds(query: string): SQL {
  // The planner uses a partial index only if the condition names its predicate.
  const isInSegment = sql.raw(SEGMENTS.map(segment => `segment = ${segment}`).join(' or '));
  return sql`select product_id from search_documents where (${isInSegment}) and lexemes @@ ${query}::tsquery`;
}

/** Tells from the smallest segment, which holds 1/32 of the documents, whether `query` has thousands of matches. */
export async function hasManyMatches(executor: Executor, query: string): Promise<boolean> {
  const { rowCount } = await executor.execute(sql`
    select from (select from search_documents where segment = 0 and lexemes @@ ${query}::tsquery offset 0) as sample
    offset ${MIN_SAMPLE_MATCH_COUNT} limit 1`);
  return rowCount === 1;
}
