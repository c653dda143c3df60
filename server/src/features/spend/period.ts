import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { createFieldError } from '../../http/apiError.js';

/** Calendar dates as YYYY-MM-DD, both inclusive. */
export interface Period {
  from: string;
  to: string;
}

const DEFAULT_MONTH_COUNT = 6;

export const parseDate = (date: string): Date => parseISO(date, { in: tz('UTC') });
export const formatDate = (date: Date): string => format(date, 'yyyy-MM-dd');

/** `to` defaults to `today`, and `from` to the start of the six calendar months that end with `to`. */
export function resolvePeriod(dates: Partial<Period>, today: string): Period {
  const to = dates.to ?? today;
  const from = dates.from ?? formatDate(startOfMonth(subMonths(parseDate(to), DEFAULT_MONTH_COUNT - 1)));
  if (from > to) throw createFieldError('from', 'Choose a start date on or before the end date.');
  return { from, to };
}

/** A period that starts on the 1st moves back by whole months, so that Mar 1–10 is compared with Feb 1–10. */
export function getPreviousPeriod(period: Period): Period {
  const start = parseDate(period.from);
  const lastDay = parseDate(period.to);
  const moveBack = (date: Date): Date =>
    isFirstDayOfMonth(start)
      ? subMonths(date, differenceInCalendarMonths(lastDay, start) + 1)
      : subDays(date, differenceInCalendarDays(lastDay, start) + 1);
  return { from: formatDate(moveBack(start)), to: formatDate(subDays(moveBack(addDays(lastDay, 1)), 1)) };
}

/** Returns each month as YYYY-MM. */
export function listMonths(period: Period): string[] {
  const interval = { start: parseDate(period.from), end: parseDate(period.to) };
  return eachMonthOfInterval(interval).map(month => format(month, 'yyyy-MM'));
}

/** Returns the first instant of `date` in `timeZone`. */
export function getDayStart(date: string, timeZone: string): Date {
  return new Date(parseISO(date, { in: tz(timeZone) }));
}

/** Returns the first instant after `date` in `timeZone`. */
export function getDayEnd(date: string, timeZone: string): Date {
  return getDayStart(formatDate(addDays(parseDate(date), 1)), timeZone);
}
