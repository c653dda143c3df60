import type { ColorName } from '../../theme/colors';
import type { ProductSummary } from '../../types/catalog';
import { formatMoney } from '../../utils/money';
import { getCurrentTier, getNextTier } from '../../utils/pricing';
import { formatNumber } from '../../utils/text';

/** The line below a tile's price: why it is blocked, the next volume price, or its pack size. */
export function getTileHint(product: ProductSummary, quantity: number): { text: string; color: ColorName } {
  if (product.policyStatus === 'blocked') {
    return { text: product.policyReason ?? 'Blocked by your business', color: 'error' };
  }
  const nextTier = getNextTier(product.priceTiers, quantity, product.stock);
  if (nextTier) {
    const price = formatMoney(nextTier.unitPriceCents);
    const text =
      quantity > 0
        ? `${formatNumber(nextTier.minQty - quantity)} more: ${price} each`
        : `${price} each at ${formatNumber(nextTier.minQty)}+`;
    return { text, color: 'success' };
  }
  const { minQty } = getCurrentTier(product.priceTiers, quantity);
  return minQty > 1
    ? { text: `${formatNumber(minQty)}+ price applied`, color: 'success' }
    : { text: product.unitLabel ?? '', color: 'textSecondary' };
}
