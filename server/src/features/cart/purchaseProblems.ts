import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import { formatCredentialType } from '../credentials/credentialTypes.js';
import { MAX_QUANTITY, type PurchaseProblem } from './cart.schemas.js';

/** Returns the policy or credential that keeps the buyer from a product, if any. */
export function findRestriction(product: ProductSummary): PurchaseProblem | null {
  if (product.policyStatus === 'blocked') {
    return { code: 'product_blocked', message: `Your business blocks ${product.category}: ${product.policyReason}` };
  }
  if (product.requiresCredential && product.isCredentialMissing) {
    const credential = formatCredentialType(product.requiresCredential);
    return { code: 'credential_required', message: `This product needs an approved credential: ${credential}.` };
  }
  return null;
}

export function findPurchaseProblem(product: ProductSummary, quantity: number): PurchaseProblem | null {
  const restriction = findRestriction(product);
  if (restriction) return restriction;
  if (!product.isActive) return { code: 'product_unavailable', message: 'This product is no longer sold.' };
  if (product.stock === 0) return { code: 'insufficient_stock', message: 'This product is out of stock.' };
  if (quantity > product.stock) {
    return { code: 'insufficient_stock', message: `Only ${product.stock.toLocaleString('en-US')} left in stock.` };
  }
  if (quantity > MAX_QUANTITY) {
    return {
      code: 'quantity_too_large',
      message: `You can order at most ${MAX_QUANTITY.toLocaleString('en-US')} at a time.`,
    };
  }
  return null;
}
