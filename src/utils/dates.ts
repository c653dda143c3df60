import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import { formatCount } from './text';

/** A Date, an ISO timestamp, or a calendar date ("2027-01-14"), which is read in the device's time zone. */
type DateInput = Date | string;

function convertToDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** "Jan 6" in the current year, otherwise "Dec 18, 2026". */
export function formatDate(value: DateInput): string {
  const date = convertToDate(value);
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** "Jan 6, 2027" */
export function formatFullDate(value: DateInput): string {
  return format(convertToDate(value), 'MMM d, yyyy');
}

/** "Thu, Jan 14" */
export function formatWeekdayDate(value: DateInput): string {
  return format(convertToDate(value), 'EEE, MMM d');
}

/** "Jan 6, 9:12 AM" */
export function formatDateTime(value: DateInput): string {
  return `${formatDate(value)}, ${format(convertToDate(value), 'h:mm a')}`;
}

/** "Today", "Yesterday", "Tomorrow", or the date. */
export function formatRelativeDay(value: DateInput): string {
  const date = convertToDate(value);
  if (isToday(date)) {
    return 'Today';
  }
  if (isYesterday(date)) {
    return 'Yesterday';
  }
  return isTomorrow(date) ? 'Tomorrow' : formatDate(date);
}

/** "Just now", "5 minutes ago", "2 hours ago", then the day. */
export function formatTimeAgo(value: DateInput): string {
  const date = convertToDate(value);
  const minuteCount = differenceInMinutes(new Date(), date);
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${formatCount(minuteCount, 'minute')} ago`;
  }
  const hourCount = differenceInHours(new Date(), date);
  return hourCount < 24 ? `${formatCount(hourCount, 'hour')} ago` : formatRelativeDay(date);
}

/** "2027-01-14", the API's form of a calendar date. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
