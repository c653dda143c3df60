import type { KeyValueStorage } from '../../src/services/device/keyValueStorage';
import { sessionTokensSchema, type TokenStorage } from '../../src/services/device/tokenStorage';

const TOKENS_KEY = 'fake-keychain';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
}

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getTokens: async () => {
      const json = await storage.getItem(TOKENS_KEY);
      return json === null ? null : sessionTokensSchema.parse(JSON.parse(json));
    },
    saveTokens: tokens => storage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: () => storage.removeItem(TOKENS_KEY),
  };
}
