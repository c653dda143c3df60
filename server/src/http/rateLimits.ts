import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context.js';
import { hashSecretToken } from '../utils/secretTokens.js';
import { ApiError } from './apiError.js';
import { rateLimits } from './rateLimits.tables.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

function createLimiter(context: ServerContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Counts one attempt by `key`, and refuses with 429 past the limit. Call it outside a transaction. */
export async function consumeRateLimit(context: ServerContext, limit: RateLimit, key: string): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashSecretToken(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const minuteCount = Math.max(1, Math.ceil(rejection.msBeforeNext / 60_000));
    throw new ApiError(
      429,
      'rate_limited',
      `Too many attempts. Try again in ${minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`}.`,
      { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
    );
  }
}

/** Takes back one attempt, for limits that count failures only. */
export async function refundRateLimit(context: ServerContext, limit: RateLimit, key: string): Promise<void> {
  await createLimiter(context, limit).reward(hashSecretToken(key));
}
