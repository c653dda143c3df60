import { CellError } from './importErrors.js';

const GROUPING_SPACE_PATTERN = /(?<=\d)[\s'’](?=\d{3}(?!\d))/g;
const AMOUNT_PATTERN = /^(?<prefix>[^\d.,]*)(?<number>[\d.,]+)(?<suffix>[^\d.,]*)$/;
const AMBIGUOUS_AMOUNT_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_PATTERNS = [
  /^(?<whole>\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(?<fraction>\d+))?$/,
  /^(?<whole>\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(?<fraction>\d+))?$/,
];
const WHOLE_NUMBER_PATTERNS = [
  /^(?<whole>\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.00?)?$/,
  /^(?<whole>\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,00?)?$/,
];

function matchNumber(patterns: RegExp[], text: string): { whole: number; fraction: string } | null {
  for (const pattern of patterns) {
    const { whole, fraction = '' } = pattern.exec(text)?.groups ?? {};
    if (whole !== undefined) {
      return { whole: Number(whole.replace(/[.,]/g, '')), fraction };
    }
  }
  return null;
}

function isCurrencySign(sign: string, currency: string): boolean {
  const symbol = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .formatToParts(0)
    .find(part => part.type === 'currency')?.value;
  return [currency, symbol, `${currency.slice(0, 2)}${symbol}`].some(
    form => form?.toUpperCase() === sign.toUpperCase(),
  );
}

/** Reads `1,234.50`, `1.234,50`, `4,20` and `$4.20`. `currency` is an ISO 4217 code. */
export function parseAmountCents(text: string, currency: string): number {
  const {
    prefix = '',
    number,
    suffix = '',
  } = AMOUNT_PATTERN.exec(text.replace(GROUPING_SPACE_PATTERN, ''))?.groups ?? {};
  const decimal = number === undefined ? null : matchNumber(DECIMAL_PATTERNS, number);
  const sign = (prefix + suffix).trim();
  if (number === undefined || decimal === null || /[-−(]/.test(sign)) {
    throw new CellError(`"${text}" is not a positive amount. Write it like 1234.50.`);
  }
  if (sign !== '' && !isCurrencySign(sign, currency)) {
    throw new CellError(`"${text}" is not an amount in ${currency}, the store's currency.`);
  }
  if (AMBIGUOUS_AMOUNT_PATTERN.test(number)) {
    throw new CellError(`"${text}" is ambiguous: the separator may mark thousands or decimals. Write two decimals.`);
  }
  if (/[1-9]/.test(decimal.fraction.slice(2))) {
    throw new CellError(`"${text}" has more than two decimals.`);
  }
  return decimal.whole * 100 + Number(decimal.fraction.padEnd(2, '0').slice(0, 2));
}

/** Reads `1200`, `1,200`, `1.200`, `1 200` and `1200.0`. */
export function parseWholeNumber(text: string): number {
  if (/^\d{1,3}\.000$/.test(text)) {
    throw new CellError(`"${text}" is ambiguous: the point may mark thousands or decimals. Write digits only.`);
  }
  const number = matchNumber(WHOLE_NUMBER_PATTERNS, text.replace(GROUPING_SPACE_PATTERN, ''));
  if (number === null) {
    throw new CellError(`"${text}" is not a whole number of 0 or more.`);
  }
  return number.whole;
}
