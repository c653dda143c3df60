/** Rounds to one decimal, as `products.ratingRank` does. Returns null without a review. */
export function getRatingAverage(starSum: number, reviewCount: number): number | null {
  return reviewCount > 0 ? Math.round((10 * starSum) / reviewCount) / 10 : null;
}
