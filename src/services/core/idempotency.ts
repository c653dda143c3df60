import { useSessionStore } from '../../store/session.store';
import { isRefusal } from './apiError';
import { deviceStorage } from './deviceStorage';

const RANDOM_SEGMENT_COUNT = 4;
// These refusals precede the server's lookup of the key, so they say nothing about an earlier attempt.
const UNPROCESSED_STATUSES = [401, 408, 429];

/** The server scopes a key to its sender, so it must be unique but need not be unguessable. */
function createIdempotencyKey(): string {
  const segments = Array.from({ length: RANDOM_SEGMENT_COUNT }, () => Math.random().toString(36).slice(2, 10));
  return [Date.now().toString(36), ...segments].join('-');
}

function getStorageKey(scope: string): string {
  return `idempotencyKey:${useSessionStore.getState().session?.member.id}:${scope}`;
}

/**
 * Calls `submit` with the member's idempotency key for `scope`. The key is stored before the request and kept until
 * the server accepts or refuses it, so a retry after a lost reply or a restart carries the same key.
 */
export async function submitIdempotently<Result>(
  scope: string,
  submit: (idempotencyKey: string, isRetry: boolean) => Promise<Result>,
): Promise<Result> {
  const storageKey = getStorageKey(scope);
  const storedKey = await deviceStorage.getItem(storageKey);
  const idempotencyKey = storedKey ?? createIdempotencyKey();
  await deviceStorage.setItem(storageKey, idempotencyKey);
  try {
    const result = await submit(idempotencyKey, storedKey !== null);
    await deviceStorage.removeItem(storageKey);
    return result;
  } catch (error) {
    if (isRefusal(error) && !UNPROCESSED_STATUSES.includes(error.status)) {
      await deviceStorage.removeItem(storageKey);
    }
    throw error;
  }
}
