import type { Executor } from '../../database/database.js';
import { sumBy } from '../../utils/money.js';
import type { QueryTerm } from './analyzeQuery.js';
import { fetchCandidates, WINDOW_SIZE } from './fetchCandidates.js';
import { rankCandidates, type CandidateGroup, type RankedProduct } from './rankCandidates.js';
import { listRelaxedStages, listStrictStages } from './retrievalStages.js';
import type { SearchFilters } from './searchFilters.js';

export interface Matches {
  /** One window of matches, best first. */
  ranking: RankedProduct[];
  /** How many of them have every term. */
  fullMatchCount: number;
  hasNextWindow: boolean;
}

interface MatchOptions {
  /** With fewer full matches than this, products that lack some terms are added. */
  minFullMatchCount: number;
  windowIndex?: number;
}

export const MIN_FULL_MATCH_COUNT = 10;
const MIN_RELAXED_CANDIDATE_COUNT = 10;

/** The shares of the query's weight that partial matches must exceed, stage by stage. */
const RELAXED_WEIGHT_SHARES = [0.6, 0.35];

/** A partial match is shown only if it has this share of the best score. */
const MIN_RELAXED_SCORE_SHARE = 0.35;

function countCandidates(groups: CandidateGroup[]): number {
  return sumBy(groups, group => group.productIds.length);
}

export async function findMatches(
  executor: Executor,
  terms: QueryTerm[],
  filters: SearchFilters,
  { minFullMatchCount, windowIndex = 0 }: MatchOptions,
): Promise<Matches> {
  if (terms.length === 0) {
    return { ranking: [], fullMatchCount: 0, hasNextWindow: false };
  }
  const fullMatches = await fetchCandidates(executor, terms, listStrictStages(terms), filters, windowIndex);
  const fullMatchCount = countCandidates(fullMatches);
  if (fullMatchCount >= minFullMatchCount || terms.length === 1 || windowIndex > 0) {
    const ranking = rankCandidates(fullMatches, terms, filters.preferences);
    return { ranking, fullMatchCount, hasNextWindow: fullMatchCount === WINDOW_SIZE };
  }

  let candidates = await fetchCandidates(executor, terms, listRelaxedStages(terms, RELAXED_WEIGHT_SHARES), filters);
  // Matching a common term alone is the costliest stage, so it runs only when the others found too little.
  if (countCandidates(candidates) < MIN_RELAXED_CANDIDATE_COUNT) {
    candidates = await fetchCandidates(
      executor,
      terms,
      listRelaxedStages(terms, [...RELAXED_WEIGHT_SHARES, 0]),
      filters,
    );
  }
  const ranking = rankCandidates(candidates, terms, filters.preferences);
  const fullMatchIds = fullMatches.flatMap(group => group.productIds);
  const minScore = (ranking[0]?.score ?? 0) * MIN_RELAXED_SCORE_SHARE;
  return {
    ranking: ranking.filter(({ productId, score }) => score >= minScore || fullMatchIds.includes(productId)),
    fullMatchCount,
    hasNextWindow: false,
  };
}
