import { formatWholeMoney, getCurrencySymbol } from '../../utils/money';

const MAGNITUDES = [
  { cents: 100_000_000_000, suffix: 'B' },
  { cents: 100_000_000, suffix: 'M' },
  { cents: 100_000, suffix: 'K' },
];

/** 520000 → "$5.2K". Hermes on iOS lacks Intl's compact notation. */
export function formatCompactMoney(cents: number): string {
  const roundedCents = Number(cents.toPrecision(3));
  const magnitude = MAGNITUDES.find(candidate => roundedCents >= candidate.cents);
  if (!magnitude) {
    return formatWholeMoney(cents);
  }
  const value = roundedCents / magnitude.cents;
  return `${getCurrencySymbol()}${Number(value.toFixed(value < 10 ? 1 : 0))}${magnitude.suffix}`;
}

export function formatShare(cents: number, totalCents: number): string {
  const percent = Math.round((100 * cents) / totalCents);
  return percent === 0 ? '<1%' : `${percent}%`;
}

/** Null when there is no previous spend to compare with. */
export function getChangePercent(cents: number, previousCents: number): number | null {
  return previousCents === 0 ? null : Math.round((100 * (cents - previousCents)) / previousCents);
}
