import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, idSchema, MAX_AMOUNT_CENTS } from '../../http/schemas.js';
import { categorySchema } from '../catalog/catalog.schemas.js';
import { MAX_PRICE_CENTS } from '../catalog/catalogLimits.js';
import { productSummarySchema } from '../catalog/productSummary.schemas.js';

export const searchTextSchema = createTextSchema(500, 0);

// A bound above every possible price is clamped to a value that fits the index's integer column.
const priceBoundSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(MAX_AMOUNT_CENTS)
  .transform(cents => Math.min(cents, MAX_PRICE_CENTS + 1));

export const productQuerySchema = pageQuerySchema.extend({
  query: searchTextSchema.optional(),
  categoryId: idSchema.optional(),
  minPriceCents: priceBoundSchema.optional().describe('Compared with the base price'),
  maxPriceCents: priceBoundSchema.optional().describe('Compared with the base price'),
  preferredOnly: z.stringbool().optional(),
  sort: z.enum(['relevance', 'price_asc', 'price_desc', 'rating']).default('relevance'),
});

export const productPageSchema = createPageSchema(productSummarySchema)
  .extend({
    totalCount: z.int(),
    isTotalCountCapped: z.boolean().describe('Counting stopped at totalCount; paging goes further'),
    matchType: z
      .enum(['all_words', 'extended', 'some_words', 'code'])
      .describe(
        'extended: few products have every word, so close matches were added. ' +
          'some_words: none has every word. code: the query is a SKU or a GTIN.',
      ),
    correctedQuery: z.string().nullable().describe('What was searched instead, when a word was corrected'),
    ignoredWords: z.array(z.string()).describe('Words that no product has'),
  })
  .meta({ id: 'ProductPage' });

export const suggestionsSchema = z
  .object({
    queries: z.array(z.string()),
    categories: z.array(categorySchema),
    products: z.array(productSummarySchema),
  })
  .meta({ id: 'SearchSuggestions' });

export type ProductQuery = z.output<typeof productQuerySchema>;
export type ProductSort = ProductQuery['sort'];
export type ProductPage = z.input<typeof productPageSchema>;
export type Suggestions = z.input<typeof suggestionsSchema>;
