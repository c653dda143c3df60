import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './apiError';

const STALE_TIME_MS = 30_000;
// Garbage collection also drops a query from the persisted cache, so it must outlast a typical offline period.
const GARBAGE_COLLECTION_TIME_MS = 7 * 24 * 60 * 60 * 1000;

/** The prefix of every query that reads the device instead of the server. */
export const DEVICE_QUERY_KEY = ['device'] as const;

/** Only a server error is retried, once. A refusal would repeat, and a timeout has already kept the user waiting. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && (error.status ?? 0) >= 500;
}

/** Requests fail while offline instead of pausing, so no screen waits without end and no mutation is sent later unasked. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        retry: shouldRetryQuery,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches all server data. Device queries are left out, because a position fix can take 15 seconds. */
export function invalidateServerQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== DEVICE_QUERY_KEY[0] });
}
