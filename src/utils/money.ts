const formatters = new Map<string, Intl.NumberFormat>();
let deploymentCurrency = 'USD';

/** A deployment has one currency, which the server reports with the session. */
export function setDeploymentCurrency(currency: string): void {
  deploymentCurrency = currency;
}

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format many amounts.
function getFormatter(currency: string, fractionDigits: number): Intl.NumberFormat {
  const key = `${currency}:${fractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(key, formatter);
  return formatter;
}

/** 123456 → "$1,234.56"; -500 → "−$5.00". */
export function formatMoney(cents: number, currency: string = deploymentCurrency): string {
  return `${cents < 0 ? '−' : ''}${getFormatter(currency, 2).format(Math.abs(cents) / 100)}`;
}

/** 123456 → "$1,235", for chart labels and chips. */
export function formatWholeMoney(cents: number): string {
  return `${cents < 0 ? '−' : ''}${getFormatter(deploymentCurrency, 0).format(Math.abs(cents) / 100)}`;
}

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

export function getCurrencySymbol(): string {
  return formatWholeMoney(0).replace(/[\d\s]/g, '');
}
