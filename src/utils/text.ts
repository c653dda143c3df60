const numberFormatter = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** (1, "product") → "1 product"; (1200, "product") → "1,200 products". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Demo Buyer" → "DB" */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}
