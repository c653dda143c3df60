import type { QueryTerm } from './analyzeQuery.js';
import type { Preferences } from './searchFilters.js';

/** Candidates whose text matches the query in the same way, and so has one score. */
export interface CandidateGroup {
  productIds: string[];
  categoryId: string;
  titleTermCount: number;
  /** In each mask, bit `i` is set when that field has query term `i`. */
  titleMask: number;
  categoryMask: number;
  documentMask: number;
}

export interface RankedProduct {
  productId: string;
  score: number;
  categoryId: string;
}

interface ScoredGroup {
  group: CandidateGroup;
  score: number;
}

// docs/catalog.md describes how these were chosen; `npm run evaluate:search` measures a change.
const CATEGORY_WEIGHT = 0.25;
const DOCUMENT_WEIGHT = 0.5;
const ALL_TERMS_BONUS = 0.3;
const TITLE_LENGTH_WEIGHT = 0.2;
const FEEDBACK_WEIGHT = 0.8;
const FEEDBACK_PRODUCT_COUNT = 40;
const PREFERRED_FACTOR = 1.2;

function sumWeights(terms: QueryTerm[], mask: number): number {
  return terms.reduce((sum, term, index) => sum + ((mask >> index) & 1) * term.weight, 0);
}

function hasAllTerms(group: CandidateGroup, terms: QueryTerm[]): boolean {
  return group.documentMask === 2 ** terms.length - 1;
}

function scoreText(group: CandidateGroup, terms: QueryTerm[]): number {
  // As in BM25, a match counts for more in a short title. The factor is 1 at three terms.
  const lengthFactor = 1 - TITLE_LENGTH_WEIGHT + (TITLE_LENGTH_WEIGHT * 6) / (group.titleTermCount + 3);
  return (
    lengthFactor * sumWeights(terms, group.titleMask) +
    CATEGORY_WEIGHT * sumWeights(terms, group.categoryMask) +
    DOCUMENT_WEIGHT * sumWeights(terms, group.documentMask) +
    (hasAllTerms(group, terms) ? ALL_TERMS_BONUS : 0)
  );
}

function compareScores(first: { score: number }, second: { score: number }): number {
  return second.score - first.score;
}

/** Pseudo-relevance feedback: the categories of the best text matches are probably what the query is about. */
function computeCategoryShares(textRanking: ScoredGroup[]): Map<string, number> {
  const votes: { categoryId: string; weight: number }[] = [];
  for (const { group, score } of textRanking) {
    const voteCount = Math.min(votes.length + group.productIds.length, FEEDBACK_PRODUCT_COUNT);
    while (votes.length < voteCount) {
      votes.push({ categoryId: group.categoryId, weight: score / (votes.length + 2) });
    }
  }
  const totalWeight = votes.reduce((sum, vote) => sum + vote.weight, 0);
  const shares = new Map<string, number>();
  for (const { categoryId, weight } of votes) {
    shares.set(categoryId, (shares.get(categoryId) ?? 0) + weight / totalWeight);
  }
  return shares;
}

/** Returns the candidates best first; equal scores keep the order of `groups`. The weights of `terms` sum to 1. */
export function rankCandidates(
  groups: CandidateGroup[],
  terms: QueryTerm[],
  preferences: Preferences,
): RankedProduct[] {
  const textRanking = groups.map(group => ({ group, score: scoreText(group, terms) })).sort(compareScores);
  const categoryShares = computeCategoryShares(textRanking);
  // A lookup hashes the id even in an empty set, which costs more than the rest of the loop.
  const hasListedProducts = preferences.productIds.size > 0;
  const ranking: RankedProduct[] = [];
  for (const { group, score } of textRanking) {
    const { categoryId } = group;
    const relevance = score + FEEDBACK_WEIGHT * (categoryShares.get(categoryId) ?? 0);
    const isCategoryPreferred = preferences.categoryIds.has(categoryId);
    for (const productId of group.productIds) {
      const isPreferred = isCategoryPreferred || (hasListedProducts && preferences.productIds.has(productId));
      ranking.push({ productId, categoryId, score: isPreferred ? relevance * PREFERRED_FACTOR : relevance });
    }
  }
  return ranking.sort(compareScores);
}
