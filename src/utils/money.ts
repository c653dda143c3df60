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

export function getCurrencySymbol(): string {
  return formatWholeMoney(0).replace(/[\d\s]/g, '');
}
