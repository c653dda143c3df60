import { addMonths } from 'date-fns/addMonths';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { formatDate, parseDate, type Period } from '../spend/period.js';
import { parseQuantity } from './parseQuantity.js';

interface PeriodPhrase {
  period: Period;
  /** Completes "You spent $5.00 …". */
  label: string;
  /** The text without the words that named the period. */
  remainder: string;
}

interface DateRange {
  start: Date;
  end: Date;
  label: string;
}

interface PeriodRule {
  pattern: RegExp;
  resolveRange: (match: RegExpExecArray, today: Date) => DateRange;
}

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const MONTH = MONTH_NAMES.map(name => `${name}|${name.slice(0, 3)}`).join('|');

function getUnitStart(unit: string | undefined, date: Date): Date {
  if (unit === 'week') return startOfWeek(date, { weekStartsOn: 1 });
  if (unit === 'quarter') return startOfQuarter(date);
  return unit === 'year' ? startOfYear(date) : startOfMonth(date);
}

/** Without `year`, the range is the most recent one that has started. */
function createMonthRange(
  today: Date,
  monthIndex: number,
  monthCount: number,
  year?: string,
): Omit<DateRange, 'label'> {
  const startThisYear = addMonths(startOfYear(today), monthIndex);
  const yearOffset = year ? Number(year) - today.getFullYear() : -Number(startThisYear > today);
  const start = addMonths(startThisYear, 12 * yearOffset);
  return { start, end: subDays(addMonths(start, monthCount), 1) };
}

const PERIOD_RULES: PeriodRule[] = [
  {
    pattern: /\b(today|yesterday)\b/,
    resolveRange: ([label], today) => {
      const date = label === 'today' ? today : subDays(today, 1);
      return { start: date, end: date, label };
    },
  },
  {
    pattern: /\b(?:last|past|previous) (\d{1,3}|[a-z]+) (day|week|month|year)s\b/,
    resolveRange: ([, countText = '', unit], today) => {
      const count = Math.max(1, parseQuantity(countText).quantity ?? 3);
      const dayBeforeStart =
        unit === 'day' || unit === 'week'
          ? subDays(today, count * (unit === 'week' ? 7 : 1))
          : subMonths(today, count * (unit === 'year' ? 12 : 1));
      return { start: addDays(dayBeforeStart, 1), end: today, label: `in the last ${count} ${unit}s` };
    },
  },
  {
    pattern: new RegExp(`\\b(since )?(?:last )?(${MONTH})\\b(?: (?:of )?(20\\d\\d)| (last year))?`),
    resolveRange: ([, since, monthName = '', year, lastYear], today) => {
      const monthIndex = MONTH_NAMES.findIndex(name => name.startsWith(monthName));
      const { start, end } = createMonthRange(today, monthIndex, 1, lastYear ? String(today.getFullYear() - 1) : year);
      return { start, end: since ? today : end, label: `${since ?? 'in '}${format(start, 'MMMM yyyy')}` };
    },
  },
  {
    pattern: /\bq([1-4])\b(?: (?:of )?(20\d\d))?/,
    resolveRange: ([, quarter, year], today) => {
      const range = createMonthRange(today, 3 * (Number(quarter) - 1), 3, year);
      return { ...range, label: `in ${format(range.start, 'QQQ yyyy')}` };
    },
  },
  {
    pattern: /\b(?:last|past|previous|prior) (week|month|quarter|year)(?:'s)?\b/,
    resolveRange: ([, unit], today) => {
      const end = subDays(getUnitStart(unit, today), 1);
      return { start: getUnitStart(unit, end), end, label: `last ${unit}` };
    },
  },
  {
    pattern: /\b(?:(?:this|current|the) (week|month|quarter|year)(?:'s)?|(month|year)[ -]to[ -]date|(ytd))\b/,
    resolveRange: ([, namedUnit, toDateUnit], today) => {
      const unit = namedUnit ?? toDateUnit ?? 'year';
      return { start: getUnitStart(unit, today), end: today, label: `this ${unit}` };
    },
  },
  {
    pattern: /\b20\d\d\b/,
    resolveRange: ([year], today) => ({ ...createMonthRange(today, 0, 12, year), label: `in ${year}` }),
  },
];

/** Finds the period that lower-case `text` names, or defaults to this month. `today` is YYYY-MM-DD. */
export function parsePeriod(text: string, today: string): PeriodPhrase {
  const date = parseDate(today);
  const rule = PERIOD_RULES.find(({ pattern }) => pattern.test(text));
  const match = rule?.pattern.exec(text);
  const { start, end, label } =
    rule && match ? rule.resolveRange(match, date) : { start: startOfMonth(date), end: date, label: 'this month' };
  return {
    period: { from: formatDate(start), to: formatDate(end) },
    label,
    remainder: match ? text.replace(match[0], '') : text,
  };
}
