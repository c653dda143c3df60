import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { useSessionStore } from '../../store/session.store';
import { deviceStorage } from './deviceStorage';

const STORAGE_KEY = 'queryCache';
/** Increment when a persisted response changes shape incompatibly. */
const CACHE_VERSION = 2;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_QUERY_COUNT = 150;
/** Android reads no stored value over 2 MB, and a character takes up to 3 bytes. */
const MAX_CACHE_LENGTH = 650_000;

/** Keeps the newest queries that fit. Each is stored as a stale success, because a failed refetch leaves its data readable. */
function serializeCache(cache: PersistedClient): string {
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    .map(query => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
    }));
  let remainingLength = MAX_CACHE_LENGTH;
  const fittingQueries = queries.filter(query => {
    const { length } = JSON.stringify(query);
    const isFitting = length <= remainingLength;
    remainingLength -= isFitting ? length : 0;
    return isFitting;
  });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries: fittingQueries } });
}

export function createPersistOptions(memberId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  // Writes are throttled, so one can be due after sign-out has cleared the cache.
  async function writeWhileSignedIn(key: string, value: string): Promise<void> {
    if (useSessionStore.getState().session?.member.id === memberId) {
      await deviceStorage.setItem(key, value);
    }
  }

  return {
    persister: createAsyncStoragePersister({
      storage: { ...deviceStorage, setItem: writeWhileSignedIn },
      key: STORAGE_KEY,
      serialize: serializeCache,
      retry: removeOldestQuery,
    }),
    // A cache with a different buster is discarded, so one member never restores another's.
    buster: `${CACHE_VERSION}:${memberId}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}

export function clearPersistedQueries(): Promise<void> {
  return deviceStorage.removeItem(STORAGE_KEY);
}
