import type { PriceTier } from '../types/catalog';

// The server sends a product's tiers by ascending minQty from 1, with any offer already applied.

export function getCurrentTier(tiers: PriceTier[], quantity: number): PriceTier {
  const tier = tiers.filter(({ minQty }) => minQty <= Math.max(quantity, 1)).pop();
  if (!tier) {
    throw new Error(`No price tier applies: quantity=${quantity}`);
  }
  return tier;
}

export function getUnitPriceCents(tiers: PriceTier[], quantity: number): number {
  return getCurrentTier(tiers, quantity).unitPriceCents;
}

/** The nearest cheaper tier that `stock` can reach. */
export function getNextTier(tiers: PriceTier[], quantity: number, stock: number): PriceTier | undefined {
  const unitPriceCents = getUnitPriceCents(tiers, quantity);
  return tiers.find(tier => tier.minQty > quantity && tier.minQty <= stock && tier.unitPriceCents < unitPriceCents);
}

export function getSavingPercent(basePriceCents: number, unitPriceCents: number): number {
  return basePriceCents > 0 ? Math.round((100 * (basePriceCents - unitPriceCents)) / basePriceCents) : 0;
}
