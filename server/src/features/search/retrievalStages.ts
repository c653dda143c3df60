import type { QueryTerm } from './analyzeQuery.js';
import { matchAll, matchAny, matchAnywhere, matchInName } from './lexemes.js';

const RELAXED_WEIGHT_SHARES = [0.7, 0.5, 0.35];
/** A lighter term is so common that it costs the index much and hardly changes which products a stage finds. */
const MIN_RELAXED_TERM_WEIGHT = 0.05;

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

/** Returns tsqueries that require less and less of the query. The most promising comes first. */
export function listRelaxedStages(terms: QueryTerm[], isOneTermEnough: boolean): string[] {
  const heaviestFirst = terms
    .filter(term => term.weight >= MIN_RELAXED_TERM_WEIGHT)
    .sort((first, second) => second.weight - first.weight);
  const shares = isOneTermEnough ? [...RELAXED_WEIGHT_SHARES, 0] : RELAXED_WEIGHT_SHARES;
  const queries = shares.flatMap(share => matchWeightAbove(heaviestFirst, share) ?? []);
  return [...new Set([matchAllTerms(terms), ...queries])];
}
