import { z } from 'zod';
import type { ProductSort } from '../../types/catalog';
import { optionalAmountSchema } from '../../utils/amountInput';

export const filterFormSchema = z
  .object({
    category: z.object({ id: z.string(), name: z.string() }).nullable(),
    minPriceCents: optionalAmountSchema,
    maxPriceCents: optionalAmountSchema,
    preferredOnly: z.boolean(),
  })
  .refine(({ minPriceCents, maxPriceCents }) => (minPriceCents ?? 0) <= (maxPriceCents ?? Infinity), {
    path: ['maxPriceCents'],
    message: 'Must be at least the minimum.',
  });

export type SearchFilters = z.output<typeof filterFormSchema>;

export const NO_FILTERS: SearchFilters = {
  category: null,
  minPriceCents: null,
  maxPriceCents: null,
  preferredOnly: false,
};

export const SORT_OPTIONS: readonly { value: ProductSort; label: string }[] = [
  { value: 'relevance', label: 'Best match' },
  { value: 'price_asc', label: 'Lowest price' },
  { value: 'price_desc', label: 'Highest price' },
  { value: 'rating', label: 'Top rated' },
];

export function countFilters({ category, minPriceCents, maxPriceCents, preferredOnly }: SearchFilters): number {
  return [category !== null, minPriceCents !== null || maxPriceCents !== null, preferredOnly].filter(Boolean).length;
}
