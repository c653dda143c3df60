import { desc, like, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database/database.js';
import { searchTerms } from './search.tables.js';

export type VocabularyEntry = typeof searchTerms.$inferSelect;
export type Vocabulary = Map<string, VocabularyEntry>;

/** The pseudo-term that every document has. Its `productCount` is the size of the index. */
export const EVERY_DOCUMENT_TERM = '';

const getTermsQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(searchTerms)
    .where(sql`${searchTerms.term} = any(${sql.placeholder('terms')})`)
    .prepare('look_up_search_terms'),
);

export async function lookUpTerms(executor: Executor, terms: string[]): Promise<Vocabulary> {
  const entries = await getTermsQuery(executor).execute({ terms });
  return new Map(entries.map(entry => [entry.term, entry]));
}

/** Lists the commonest words that start with `prefix`, a token and therefore free of LIKE wildcards. */
export function listCompletions(executor: Executor, prefix: string, limit: number): Promise<VocabularyEntry[]> {
  return executor
    .select()
    .from(searchTerms)
    .where(like(searchTerms.word, `${prefix}%`))
    .orderBy(desc(searchTerms.productCount), searchTerms.term)
    .limit(limit);
}

/** Finds the commonest of the nearest terms within two edits. The trigram index supplies the candidates. */
export async function findSimilarTerm(executor: Executor, term: string): Promise<VocabularyEntry | undefined> {
  const distance = sql`levenshtein_less_equal(${searchTerms.term}, ${term}, 2)`;
  const [entry] = await executor
    .select()
    .from(searchTerms)
    .where(sql`${searchTerms.term} % ${term} and ${distance} <= 2`)
    .orderBy(distance, desc(searchTerms.productCount), searchTerms.term)
    .limit(1);
  return entry;
}
