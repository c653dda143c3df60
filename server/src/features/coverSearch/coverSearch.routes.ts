import pLimit from 'p-limit';
import { z } from 'zod';
import { ApiError } from '../../http/apiError.js';
import { defineMemberRoute, type Route } from '../../http/defineRoute.js';
import { getOnlyRow } from '../../database/database.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { productSummarySchema } from '../catalog/productSummary.schemas.js';
import { THREAD_COUNT } from './runVisionTask.js';
import { searchByCover } from './searchByCover.js';

const MAX_PHOTO_BYTES = 10_000_000;
export const MAX_QUEUE_LENGTH = 8 * THREAD_COUNT;

const limitConcurrency = pLimit(THREAD_COUNT);

const coverSearchResultSchema = z
  .object({
    matchType: z.enum(['barcode', 'cover', 'none']).describe('`barcode` is an exact code; `cover` is a likeness'),
    items: z.array(productSummarySchema).describe('Best first'),
    nextCursor: z.null(),
  })
  .meta({ id: 'CoverSearchResult' });

export const coverSearchRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'searchByCover',
    method: 'post',
    path: '/products/cover-search',
    summary: 'Find products by a photo of their cover or barcode',
    roles: ALL_ROLES,
    upload: { field: 'photo', maxBytes: MAX_PHOTO_BYTES, minCount: 1, maxCount: 1 },
    response: coverSearchResultSchema,
    async handle(context, { files }) {
      if (limitConcurrency.pendingCount >= MAX_QUEUE_LENGTH) {
        throw new ApiError(429, 'cover_search_busy', 'Photo search is busy right now. Try again in a moment.');
      }
      const result = await limitConcurrency(searchByCover, context, getOnlyRow(files).content);
      return { ...result, nextCursor: null };
    },
  }),
];
