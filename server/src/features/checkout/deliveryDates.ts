import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { getLocalDate } from '../../utils/dates.js';
import { WEEKDAYS, type Address } from '../addresses/addresses.tables.js';
import type { DeliveryPref } from '../orders/orders.tables.js';

const FASTEST_BUSINESS_DAYS = 2;
const STANDARD_BUSINESS_DAYS = 4;

const toIsoDate = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export function estimateStandardDate(now: Date, timeZone: string): string {
  return toIsoDate(addBusinessDays(parseISO(getLocalDate(now, timeZone)), STANDARD_BUSINESS_DAYS));
}

/** A consolidated delivery arrives on the address's weekday, no sooner than a standard one. */
export function estimateDeliveryDates(
  now: Date,
  timeZone: string,
  consolidatedWeekday: Address['consolidatedWeekday'],
): Record<DeliveryPref, string> {
  const today = parseISO(getLocalDate(now, timeZone));
  const standardDate = parseISO(estimateStandardDate(now, timeZone));
  const daysToWeekday = (WEEKDAYS.indexOf(consolidatedWeekday) + 1 - getISODay(standardDate) + 7) % 7;
  return {
    fastest: toIsoDate(addBusinessDays(today, FASTEST_BUSINESS_DAYS)),
    standard: toIsoDate(standardDate),
    consolidated_weekly: toIsoDate(addDays(standardDate, daysToWeekday)),
  };
}
