import type { QuantityChange } from '../../store/pendingQuantities.store';
import type { Cart, CartLine } from '../../types/cart';
import { getUnitPriceCents } from '../../utils/pricing';
import { sumBy } from '../../utils/sumBy';

function buildLine(change: QuantityChange, confirmedLine: CartLine | undefined): CartLine {
  const { quantity } = change;
  const product = confirmedLine?.product ?? change.product;
  const unitPriceCents = getUnitPriceCents(product.priceTiers, quantity);
  return {
    productId: product.id,
    product,
    quantity,
    unitPriceCents,
    previousUnitPriceCents: null,
    totalCents: quantity * unitPriceCents,
    savingsCents: quantity * Math.max(0, product.basePriceCents - unitPriceCents),
    problem: confirmedLine?.problem ?? null,
    preferredAlternative: confirmedLine?.preferredAlternative ?? null,
  };
}

/** Predicts the cart that the server returns once it has accepted `changes`. */
export function applyQuantityChanges(cart: Cart, changes: ReadonlyMap<string, QuantityChange>): Cart {
  if (changes.size === 0) {
    return cart;
  }
  const linesByProductId = new Map(cart.lines.map(line => [line.productId, line]));
  changes.forEach((change, productId) =>
    linesByProductId.set(productId, buildLine(change, linesByProductId.get(productId))),
  );
  const lines = [...linesByProductId.values()].filter(line => line.quantity > 0);
  return {
    ...cart,
    lines,
    subtotalCents: sumBy(lines, line => line.totalCents),
    savingsCents: sumBy(lines, line => line.savingsCents),
  };
}
