import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { products } from '../catalog/catalog.tables.js';
import type { QueryTerm } from './analyzeQuery.js';
import { matchAllTerms } from './retrievalStages.js';
import { SEGMENTS } from './search.tables.js';

/** About 4,000 matches in all segments. */
const MIN_SAMPLE_MATCH_COUNT = 125;

function selectMatchIds(query: string): SQL {
  // The planner uses a partial index only if the condition names its predicate.
  const isInSegment = sql.raw(SEGMENTS.map(segment => `segment = ${segment}`).join(' or '));
  return sql`select product_id from search_documents where (${isInSegment}) and lexemes @@ ${query}::tsquery`;
}

/** Tells from the smallest segment, which holds 1/32 of the documents, whether `query` has thousands of matches. */
async function hasManyMatches(executor: Executor, query: string): Promise<boolean> {
  const { rowCount } = await executor.execute(sql`
    select from (select from search_documents where segment = 0 and lexemes @@ ${query}::tsquery offset 0) as sample
    offset ${MIN_SAMPLE_MATCH_COUNT} limit 1`);
  return rowCount === 1;
}

/**
 * Returns a condition on `products` for all full matches, for a statement that orders them by another column.
 * With a join, the planner reads products in sort order until a page matches, which is fast only for a common query.
 * An array makes it collect the matches first.
 */
export async function matchEveryResult(executor: Executor, terms: QueryTerm[]): Promise<SQL> {
  if (terms.length === 0) return sql`false`;
  const query = matchAllTerms(terms);
  return (await hasManyMatches(executor, query))
    ? sql`${products.id} in (${selectMatchIds(query)})`
    : sql`${products.id} = any(array(${selectMatchIds(query)}))`;
}
