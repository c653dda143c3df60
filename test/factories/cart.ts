import type { Cart, CartLine } from '../../src/types/cart';
import type { ProductSummary } from '../../src/types/catalog';
import { getUnitPriceCents } from '../../src/utils/pricing';

export function buildCartLine(product: ProductSummary, quantity = 1, overrides: Partial<CartLine> = {}): CartLine {
  const unitPriceCents = getUnitPriceCents(product.priceTiers, quantity);
  return {
    productId: product.id,
    product,
    quantity,
    unitPriceCents,
    previousUnitPriceCents: null,
    totalCents: quantity * unitPriceCents,
    savingsCents: quantity * (product.basePriceCents - unitPriceCents),
    problem: null,
    preferredAlternative: null,
    ...overrides,
  };
}

export function buildCart(lines: CartLine[] = [], overrides: Partial<Cart> = {}): Cart {
  return {
    lines,
    subtotalCents: lines.reduce((sum, line) => sum + line.totalCents, 0),
    savingsCents: lines.reduce((sum, line) => sum + line.savingsCents, 0),
    address: null,
    notices: [],
    approvalReasons: [],
    ...overrides,
  };
}
