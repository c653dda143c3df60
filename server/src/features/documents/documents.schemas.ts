import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema } from '../../http/schemas.js';

export const submissionSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  contentType: z.string(),
  rejectionReason: z.string().nullable(),
  createdAt: z.date(),
  reviewedAt: z.date().nullable(),
});

export const reviewQueueQuerySchema = pageQuerySchema.extend({
  status: z.enum(['pending', 'approved', 'rejected']).default('pending'),
});

export const rejectionBodySchema = z.object({ reason: createTextSchema(1000) });

export type ReviewQueueQuery = z.output<typeof reviewQueueQuerySchema>;
