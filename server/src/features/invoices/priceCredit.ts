import { scaleCents } from '../../utils/money.js';
import type { OrderLine } from '../orders/orders.tables.js';

/**
 * Prices `quantity` further units of `line`. The tax is the difference of two cumulative shares, so that any series
 * of credits never exceeds the line's tax and equals it once every unit is credited.
 */
export function priceCredit(
  line: Pick<OrderLine, 'quantity' | 'creditedQty' | 'unitPriceCents' | 'taxCents'>,
  quantity: number,
): { subtotalCents: number; taxCents: number } {
  const previousTaxCents = scaleCents(line.taxCents, line.creditedQty, line.quantity);
  const cumulativeTaxCents = scaleCents(line.taxCents, line.creditedQty + quantity, line.quantity);
  return { subtotalCents: line.unitPriceCents * quantity, taxCents: cumulativeTaxCents - previousTaxCents };
}
