import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';
import type { Period } from '../types/finance';
import { formatFullDate, formatIsoDate } from './dates';

export interface NamedPeriod extends Period {
  label: string;
}

function createPeriod(label: string, start: Date, end: Date): NamedPeriod {
  return { label, from: formatIsoDate(start), to: formatIsoDate(end) };
}

/** The calendar months that end with today's, which counts as one of them. */
export function getRecentMonths(monthCount: number, today: string): NamedPeriod {
  const end = parseISO(today);
  const label = monthCount === 1 ? 'This month' : `Last ${monthCount} months`;
  return createPeriod(label, startOfMonth(subMonths(end, monthCount - 1)), end);
}

export function getLastMonth(today: string): NamedPeriod {
  const day = subMonths(parseISO(today), 1);
  return createPeriod('Last month', startOfMonth(day), endOfMonth(day));
}

export function listPresetPeriods(today: string): NamedPeriod[] {
  const day = parseISO(today);
  const yearAgo = subYears(day, 1);
  return [
    getRecentMonths(1, today),
    getLastMonth(today),
    ...[3, 6, 12].map(monthCount => getRecentMonths(monthCount, today)),
    createPeriod('This year', startOfYear(day), day),
    createPeriod('Last year', startOfYear(yearAgo), endOfYear(yearAgo)),
  ];
}

/** The days of `month` ("2027-01") that lie within `period`. */
export function getMonthWithin(month: string, period: Period): Period {
  const from = `${month}-01`;
  const to = formatIsoDate(endOfMonth(parseISO(from)));
  return { from: from > period.from ? from : period.from, to: to < period.to ? to : period.to };
}

export function formatPeriod({ from, to }: Period): string {
  return `${formatFullDate(from)} – ${formatFullDate(to)}`;
}
