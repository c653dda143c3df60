import { z } from 'zod';

const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
// A grouped amount is unambiguous only with its decimal part: "1,500" could be 1500 or 1.5.
const GROUPED_AMOUNTS = [/^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/, /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/];
const MAX_AMOUNT_CENTS = 999_999_999;

/** Accepts a point or a comma as the decimal separator. Returns null for invalid or ambiguous text. */
export function parseAmountCents(text: string): number | null {
  const trimmedText = text.trim();
  const match = [PLAIN_AMOUNT, ...GROUPED_AMOUNTS].map(pattern => pattern.exec(trimmedText)).find(Boolean);
  if (!match || !/\d/.test(trimmedText)) {
    return null;
  }
  const [, wholePart = '', fractionPart = ''] = match;
  return Number(wholePart.replace(/\D/g, '')) * 100 + Number(fractionPart.padEnd(2, '0'));
}

/** The initial text of an amount field: 50050 → "500.50"; null → "". */
export function formatAmountInput(cents: number | null | undefined): string {
  return cents === null || cents === undefined ? '' : (cents / 100).toFixed(2);
}

function convertToCents(text: string, context: z.RefinementCtx): number {
  const cents = parseAmountCents(text);
  if (cents === null) {
    context.addIssue('Use digits with at most two decimals and no thousands separator, like 1500.50.');
    return z.NEVER;
  }
  if (cents > MAX_AMOUNT_CENTS) {
    context.addIssue('Enter an amount below 10,000,000.');
    return z.NEVER;
  }
  return cents;
}

/** Field text → cents. */
export const amountSchema = z.string().trim().min(1, 'Enter an amount.').transform(convertToCents);

/** Field text → cents, or null for an empty field. */
export const optionalAmountSchema = z
  .string()
  .trim()
  .transform((text, context) => (text === '' ? null : convertToCents(text, context)));
