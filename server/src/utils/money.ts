const formattersByCurrency = new Map<string, Intl.NumberFormat>();

export function formatMoney(cents: number, currency: string): string {
  const formatter =
    formattersByCurrency.get(currency) ?? new Intl.NumberFormat('en-US', { style: 'currency', currency });
  formattersByCurrency.set(currency, formatter);
  return formatter.format(cents / 100);
}

/** Returns `cents × numerator ÷ denominator`, rounded half up. BigInt keeps the product exact. */
export function scaleCents(cents: number, numerator: number, denominator: number): number {
  return Number((2n * BigInt(cents) * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator)));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
