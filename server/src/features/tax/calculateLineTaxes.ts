import { scaleCents, sumBy } from '../../utils/money.js';

const PPM = 1_000_000;

/** Rounds the tax half up once for the order, then allocates it to the lines by largest remainder. */
export function calculateLineTaxes(taxableAmountsCents: number[], ratePpm: number): number[] {
  const shares = taxableAmountsCents.map(amountCents => {
    const product = BigInt(amountCents) * BigInt(ratePpm);
    return { cents: Number(product / BigInt(PPM)), remainder: Number(product % BigInt(PPM)) };
  });
  const taxableCents = sumBy(taxableAmountsCents, amountCents => amountCents);
  const unallocatedCents = scaleCents(taxableCents, ratePpm, PPM) - sumBy(shares, share => share.cents);
  for (const share of shares.toSorted((left, right) => right.remainder - left.remainder).slice(0, unallocatedCents)) {
    share.cents += 1;
  }
  return shares.map(share => share.cents);
}
