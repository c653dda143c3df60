import { scaleCents } from '../../utils/money.js';
import type { PriceTier, Product } from './catalog.tables.js';

/**
 * Returns the unit prices that a buyer pays, by ascending `minQty` from 1. An offer discounts the base price and
 * does not stack with a tier: the lower price applies.
 */
export function getEffectiveTiers(
  product: Pick<Product, 'basePriceCents' | 'priceTiers'>,
  discountPct = 0,
): PriceTier[] {
  const offerPriceCents = discountPct > 0 ? scaleCents(product.basePriceCents, 100 - discountPct, 100) : Infinity;
  const listedTiers = product.priceTiers.toSorted((left, right) => left.minQty - right.minQty);
  if (listedTiers[0]?.minQty !== 1) listedTiers.unshift({ minQty: 1, unitPriceCents: product.basePriceCents });
  return listedTiers
    .map(tier => ({ minQty: tier.minQty, unitPriceCents: Math.min(tier.unitPriceCents, offerPriceCents) }))
    .filter((tier, index, tiers) => tier.unitPriceCents !== tiers[index - 1]?.unitPriceCents);
}

export function getUnitPriceCents(effectiveTiers: PriceTier[], quantity: number): number {
  const tier = effectiveTiers.findLast(({ minQty }) => minQty <= quantity);
  if (!tier) throw new Error(`No price tier applies: quantity=${quantity}`);
  return tier.unitPriceCents;
}
