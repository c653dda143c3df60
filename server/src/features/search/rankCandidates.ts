import type { QueryTerm } from './analyzeQuery.js';
import type { Preferences } from './searchFilters.js';

export interface Candidate {
  productId: string;
  categoryId: string;
  titleTermCount: number;
  /** In each mask, bit `i` is set when that field has query term `i`. */
  titleMask: number;
  categoryMask: number;
  documentMask: number;
}

export interface Rank {
  productId: string;
  score: number;
}

export interface RankedProduct extends Rank {
  categoryId: string;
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

function hasAllTerms(candidate: Candidate, terms: QueryTerm[]): boolean {
  return candidate.documentMask === 2 ** terms.length - 1;
}

function scoreText(candidate: Candidate, terms: QueryTerm[]): number {
  // As in BM25, a match counts for more in a short title. The factor is 1 at three terms.
  const lengthFactor = 1 - TITLE_LENGTH_WEIGHT + (TITLE_LENGTH_WEIGHT * 6) / (candidate.titleTermCount + 3);
  return (
    lengthFactor * sumWeights(terms, candidate.titleMask) +
    CATEGORY_WEIGHT * sumWeights(terms, candidate.categoryMask) +
    DOCUMENT_WEIGHT * sumWeights(terms, candidate.documentMask) +
    (hasAllTerms(candidate, terms) ? ALL_TERMS_BONUS : 0)
  );
}

/** Orders by descending score, then by id, so that the order is total. */
export function compareRanks(first: Rank, second: Rank): number {
  return (
    second.score - first.score ||
    Number(first.productId > second.productId) - Number(first.productId < second.productId)
  );
}

/** Pseudo-relevance feedback: the categories of the best text matches are probably what the query is about. */
function computeCategoryShares(ranking: RankedProduct[]): Map<string, number> {
  const votes = ranking
    .slice(0, FEEDBACK_PRODUCT_COUNT)
    .map(({ categoryId, score }, index) => ({ categoryId, weight: score / (index + 2) }));
  const totalWeight = votes.reduce((sum, vote) => sum + vote.weight, 0);
  const shares = new Map<string, number>();
  for (const { categoryId, weight } of votes) {
    shares.set(categoryId, (shares.get(categoryId) ?? 0) + weight / totalWeight);
  }
  return shares;
}

/** Returns the candidates best first. The weights of `terms` sum to 1. */
export function rankCandidates(candidates: Candidate[], terms: QueryTerm[], preferences: Preferences): RankedProduct[] {
  const textRanking = candidates
    .map(candidate => ({
      productId: candidate.productId,
      categoryId: candidate.categoryId,
      score: scoreText(candidate, terms),
    }))
    .sort(compareRanks);
  const categoryShares = computeCategoryShares(textRanking);
  return textRanking
    .map(({ productId, categoryId, score }) => {
      const relevance = score + FEEDBACK_WEIGHT * (categoryShares.get(categoryId) ?? 0);
      const isPreferred = preferences.categoryIds.has(categoryId) || preferences.productIds.has(productId);
      return { productId, categoryId, score: relevance * (isPreferred ? PREFERRED_FACTOR : 1) };
    })
    .sort(compareRanks);
}
