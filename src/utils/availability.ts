import type { ProductSummary } from '../types/catalog';

export const LOW_STOCK_THRESHOLD = 10;

export type Availability = 'available' | 'blocked' | 'discontinued' | 'needsCredential' | 'outOfStock';

/** Which control to show. The server makes the decision again on every cart change. */
export function getAvailability(product: ProductSummary): Availability {
  if (product.policyStatus === 'blocked') {
    return 'blocked';
  }
  if (!product.isActive) {
    return 'discontinued';
  }
  if (product.isCredentialMissing) {
    return 'needsCredential';
  }
  return product.stock > 0 ? 'available' : 'outOfStock';
}
