import { sumBy } from '../../utils/money.js';
import type { QueryTerm } from './analyzeQuery.js';
import { matchAll, matchAny, matchAnywhere, matchInName } from './lexemes.js';

/** One step of retrieval, as the text of two tsqueries. */
export interface Stage {
  query: string;
  /** What the index is asked for. It matches every document that `query` does. */
  indexQuery: string;
}

/** The rarest terms leave few rows, and checking those costs less than reading a common term's entries in the index. */
const MAX_INDEX_TERM_COUNT = 3;
/** A relaxed tsquery repeats its terms, and the index reads a term's entries once for each occurrence. */
const MAX_RELAXED_TERM_COUNT = 4;
/** A lighter term is so common that it costs the index much and hardly changes which products a stage finds. */
const MIN_RELAXED_TERM_WEIGHT = 0.05;

/** Returns a tsquery for the names whose terms weigh more than `minimumWeight`, or null if there can be none. */
function matchWeightAbove(terms: QueryTerm[], minimumWeight: number): string | null {
  const [first, ...rest] = terms;
  if (!first || sumBy(terms, term => term.weight) <= minimumWeight) {
    return null;
  }
  const firstQuery = matchInName(first.alternatives);
  const remainderQuery = first.weight > minimumWeight ? null : matchWeightAbove(rest, minimumWeight - first.weight);
  const withFirst = remainderQuery === null ? firstQuery : matchAll([firstQuery, remainderQuery]);
  const withoutFirst = matchWeightAbove(rest, minimumWeight);
  return withoutFirst === null ? withFirst : matchAny([withFirst, withoutFirst]);
}

export function matchAllTerms(terms: QueryTerm[]): string {
  return matchAll(terms.map(term => matchAnywhere(term.alternatives)));
}

function sortHeaviestFirst(terms: QueryTerm[]): QueryTerm[] {
  return terms.toSorted((first, second) => second.weight - first.weight);
}

function requireEveryTerm(terms: QueryTerm[], matchTerm: (alternatives: string[]) => string): Stage {
  const termQueries = sortHeaviestFirst(terms).map(term => matchTerm(term.alternatives));
  return { query: matchAll(termQueries), indexQuery: matchAll(termQueries.slice(0, MAX_INDEX_TERM_COUNT)) };
}

/** Returns the stages for the products that have every term, the most promising first. */
export function listStrictStages(terms: QueryTerm[]): Stage[] {
  return [requireEveryTerm(terms, matchInName), requireEveryTerm(terms, matchAnywhere)];
}

/** Returns the full matches, then a stage for each of `weightShares`: the names with more than that share of the weight. */
export function listRelaxedStages(terms: QueryTerm[], weightShares: number[]): Stage[] {
  const keyTerms = sortHeaviestFirst(terms)
    .filter(term => term.weight >= MIN_RELAXED_TERM_WEIGHT)
    .slice(0, MAX_RELAXED_TERM_COUNT);
  const totalWeight = sumBy(keyTerms, term => term.weight);
  const queries = new Set(weightShares.flatMap(share => matchWeightAbove(keyTerms, share * totalWeight) ?? []));
  return [requireEveryTerm(terms, matchAnywhere), ...[...queries].map(query => ({ query, indexQuery: query }))];
}
