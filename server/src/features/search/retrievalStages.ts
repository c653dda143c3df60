import type { QueryTerm } from './analyzeQuery.js';
import { matchAll, matchAny, matchAnywhere, matchInName } from './lexemes.js';

const RELAXED_WEIGHT_SHARES = [0.7, 0.5, 0.3, 0];

/** Returns a tsquery for the names whose terms weigh more than `minimumWeight`, or null if there can be none. */
function matchWeightAbove(terms: QueryTerm[], minimumWeight: number): string | null {
  const [first, ...rest] = terms;
  if (!first || terms.reduce((sum, term) => sum + term.weight, 0) <= minimumWeight) {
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

/** Returns tsqueries for the products that have every term, the most promising first. */
export function listStrictStages(terms: QueryTerm[]): string[] {
  return [matchAll(terms.map(term => matchInName(term.alternatives))), matchAllTerms(terms)];
}

/** Returns tsqueries that require less and less of the query, the most promising first. */
export function listRelaxedStages(terms: QueryTerm[]): string[] {
  const heaviestFirst = [...terms].sort((first, second) => second.weight - first.weight);
  const queries = RELAXED_WEIGHT_SHARES.flatMap(share => matchWeightAbove(heaviestFirst, share) ?? []);
  return [...new Set([matchAllTerms(terms), ...queries])];
}
