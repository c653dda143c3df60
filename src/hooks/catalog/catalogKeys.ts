/** The prefix of every query that holds prices, stock or policy status. */
export const CATALOG_QUERY_KEY = ['catalog'] as const;

export function getProductSummaryKey(productId: string): readonly string[] {
  return [...CATALOG_QUERY_KEY, 'summary', productId];
}
