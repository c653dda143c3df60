export const MAX_PRICE_CENTS = 100_000_000;
export const MAX_STOCK = 100_000_000;
export const MAX_PRICE_TIER_COUNT = 10;
export const MAX_TIER_QUANTITY = 9_999;
