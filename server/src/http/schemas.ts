import { z } from 'zod';

export const MAX_AMOUNT_CENTS = 100_000_000_000;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

/** A calendar date. The bounds exclude years that PostgreSQL cannot store. */
export const dateSchema = z.iso
  .date()
  .refine(date => date >= '2000-01-01' && date < '2200-01-01', 'Enter a date between 2000 and 2199.');

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('Enter a valid e-mail address.'));

export const regionCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}-[A-Z0-9]{1,3}$/, 'Enter an ISO 3166-2 region code, such as US-CA.');

export const idempotencyHeadersSchema = z.object({ 'idempotency-key': z.string().min(1).max(200) });

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Trimmed text. `maxLength` counts code points. */
export function createTextSchema(maxLength: number, minLength: 0 | 1 = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength, 'This is required.')
    .refine(text => [...text].length <= maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'This contains a character that cannot be stored.')
    .meta({ maxLength });
}

/** Optional text, in which absent, null and blank all become null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string | null | undefined> {
  return createTextSchema(maxLength, 0)
    .nullish()
    .transform(text => text || null);
}
