import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function formatShare(cents: number, totalCents: number): string {
  const percent = Math.round((100 * cents) / totalCents);
  return percent === 0 ? '<1%' : `${percent}%`;
}

/** Null when there is no previous spend to compare with. */
export function getChangePercent(cents: number, previousCents: number): number | null {
  return previousCents === 0 ? null : Math.round((100 * (cents - previousCents)) / previousCents);
}

/** "January 2027" for "2027-01". */
export function formatMonthTitle(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}
