import { sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow, type Executor } from '../../database/database.js';
import { MAX_PRICE_CENTS } from '../catalog/catalogLimits.js';
import { MAX_TERM_COUNT, type QueryTerm } from './analyzeQuery.js';
import {
  matchAll,
  matchAny,
  matchAnywhere,
  matchCategories,
  matchInCategoryName,
  matchInTitle,
  negateQuery,
} from './lexemes.js';
import type { CandidateGroup } from './rankCandidates.js';
import type { Stage } from './retrievalStages.js';
import { SEGMENTS, toPriceBand } from './search.tables.js';
import type { SearchFilters } from './searchFilters.js';

/** Matches are ranked this many at a time, so the cost of a page does not grow with their number. */
export const WINDOW_SIZE = 1_000;

const FIELD_MATCHERS = [matchInTitle, matchInCategoryName, matchAnywhere];
const TERM_MASK = (1 << MAX_TERM_COUNT) - 1;

/** Everything that decides the SQL of the candidate query. */
interface QueryShape {
  termCount: number;
  hasPriceRange: boolean;
  hasListedProducts: boolean;
}

/** Candidates that differ only in their ids come as one group. */
type GroupRow = Pick<CandidateGroup, 'categoryId' | 'titleTermCount' | 'productIds'> & { matchBits: number };

/** Takes one placeholder for each field and term, field by field. */
function selectMatchBits(termCount: number): SQL {
  const bits = Array.from({ length: FIELD_MATCHERS.length * termCount }, (_, index) => {
    const bit = 1 << (Math.floor(index / termCount) * MAX_TERM_COUNT + (index % termCount));
    return sql`(lexemes @@ ${sql.placeholder(`fieldQuery${index}`)}::tsquery)::integer * ${sql.raw(String(bit))}`;
  });
  return sql.join(bits, sql` + `);
}

function toCandidateGroup({ productIds, categoryId, titleTermCount, matchBits }: GroupRow): CandidateGroup {
  return {
    productIds,
    categoryId,
    titleTermCount,
    titleMask: matchBits & TERM_MASK,
    categoryMask: (matchBits >> MAX_TERM_COUNT) & TERM_MASK,
    documentMask: matchBits >> (2 * MAX_TERM_COUNT),
  };
}

function restrictToCategories(queries: string[], { categoryId, preferredOnly, preferences }: SearchFilters): string[] {
  const requestedIds = categoryId === undefined ? null : [categoryId];
  const allowedIds = preferredOnly
    ? (requestedIds ?? [...preferences.categoryIds]).filter(id => preferences.categoryIds.has(id))
    : requestedIds;
  if (allowedIds === null) {
    return queries;
  }
  return allowedIds.length === 0 ? [] : queries.map(query => matchAll([query, matchCategories(allowedIds)]));
}

function matchPriceRange(): SQL {
  const minPriceCents = sql`${sql.placeholder('minPriceCents')}::integer`;
  const maxPriceCents = sql`${sql.placeholder('maxPriceCents')}::integer`;
  const bands = sql`array(select generate_series(${toPriceBand(minPriceCents)}, ${toPriceBand(maxPriceCents)}))`;
  return sql`array[${toPriceBand(sql`base_price_cents`)}] && ${bands}
    and base_price_cents between ${minPriceCents} and ${maxPriceCents}`;
}

/**
 * Lists each match once: the products that a prefer policy lists, then each stage's new matches, by segment.
 * PostgreSQL stops as soon as the caller's LIMIT is met, so a later stage or segment is read only when it is needed.
 */
function selectMatches({ hasPriceRange, hasListedProducts }: QueryShape): SQL {
  const isInPriceRange = hasPriceRange ? matchPriceRange() : sql`true`;
  // `is true` keeps the second tsquery out of the index scan.
  const segmentMatches = SEGMENTS.map(
    segment => sql`
      select * from search_documents
      where segment = ${sql.raw(String(segment))} and lexemes @@ stage.index_query
        and (lexemes @@ stage.row_query) is true and ${isInPriceRange}`,
  );
  // `offset 0` keeps the lateral subquery from being flattened. Planned on its own, without the query's text or the
  // LIMIT, it uses the GIN indexes; otherwise a wrong estimate can choose a scan of the whole table.
  // The subqueries hide the arrays' lengths, so that PostgreSQL keeps its generic plan.
  const stagedMatches = sql`
    select document.*
    from unnest(
      (select ${sql.placeholder('indexQueries')}::tsquery[]), (select ${sql.placeholder('rowQueries')}::tsquery[])
    ) as stage(index_query, row_query)
    cross join lateral (${sql.join(segmentMatches, sql` union all `)} offset 0) as document`;
  if (!hasListedProducts) {
    return stagedMatches;
  }
  const isListed = sql`product_id = any(${sql.placeholder('listedProductIds')}::uuid[])`;
  return sql`
    select * from (select * from search_documents where ${isListed} and ${isInPriceRange} offset 0) as listed
    where lexemes @@ ${sql.placeholder('anyStage')}::tsquery
      and category_id = coalesce(${sql.placeholder('categoryId')}, category_id)
    union all ${stagedMatches} where not ${isListed}`;
}

const getCandidateQuery = definePreparedQuery((executor, shape: QueryShape) =>
  executor
    .select({
      groups: sql<
        GroupRow[] | null
      >`json_agg(groups order by "size" desc, "categoryId", "titleTermCount", "matchBits")`,
    })
    .from(
      sql`(
        select category_id as "categoryId", title_term_count as "titleTermCount",
          ${selectMatchBits(shape.termCount)} as "matchBits",
          count(*) as "size", array_agg(product_id order by product_id) as "productIds"
        from (
          select * from (${selectMatches(shape)}) as match
          offset (select ${sql.placeholder('offset')}::integer) limit ${sql.raw(String(WINDOW_SIZE))}
        ) as candidate
        group by 1, 2, 3) as groups`,
    )
    .prepare(`fetch_candidates_${Object.values(shape).join('_')}`),
);

/** Returns one window of the products that match one of `stages`, the largest group first. */
export async function fetchCandidates(
  executor: Executor,
  terms: QueryTerm[],
  stages: Stage[],
  filters: SearchFilters,
  windowIndex = 0,
): Promise<CandidateGroup[]> {
  const { categoryId, minPriceCents, maxPriceCents, preferences } = filters;
  const fieldQueries = FIELD_MATCHERS.flatMap(matchInField => terms.map(term => matchInField(term.alternatives)));
  const queries = stages.map(stage => stage.query);
  const indexQueries = restrictToCategories(
    stages.map(stage => stage.indexQuery),
    filters,
  );
  const rows = await getCandidateQuery(executor, {
    termCount: terms.length,
    hasPriceRange: minPriceCents !== undefined || maxPriceCents !== undefined,
    hasListedProducts: preferences.productIds.size > 0,
  }).execute({
    ...Object.fromEntries(fieldQueries.map((query, index) => [`fieldQuery${index}`, query])),
    indexQueries,
    rowQueries: queries.map((query, index) => matchAll([query, ...queries.slice(0, index).map(negateQuery)])),
    anyStage: matchAny(queries),
    listedProductIds: [...preferences.productIds],
    categoryId: categoryId ?? null,
    minPriceCents: minPriceCents ?? 0,
    maxPriceCents: maxPriceCents ?? MAX_PRICE_CENTS,
    offset: windowIndex * WINDOW_SIZE,
  });
  return (getOnlyRow(rows).groups ?? []).map(toCandidateGroup);
}
