export function formatShare(cents: number, totalCents: number): string {
  const percent = Math.round((100 * cents) / totalCents);
  return percent === 0 ? '<1%' : `${percent}%`;
}

/** Null when there is no previous spend to compare with. */
export function getChangePercent(cents: number, previousCents: number): number | null {
  return previousCents === 0 ? null : Math.round((100 * (cents - previousCents)) / previousCents);
}
