import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../http/apiError.js';
import { definePublicRoute } from '../../http/defineRoute.js';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Answers 200 when the database answers, and 503 otherwise',
    response: z.object({ status: z.literal('ok') }),
    async handle({ database, logger }) {
      try {
        await database.execute(sql`select 1`);
      } catch (error) {
        logger.error({ err: error }, 'Health check failed');
        throw new ApiError(503, 'database_unavailable', 'The database is not answering.');
      }
      return { status: 'ok' as const };
    },
  }),
];
