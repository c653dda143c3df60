import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { SEGMENTS } from './search.tables.js';

/** About 4,000 matches in all segments. */
const MIN_SAMPLE_MATCH_COUNT = 125;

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
