import type { KeyValueStorage } from '../../../src/services/device/keyValueStorage';
import type { BlobStore } from '../fakeFileStore';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const browserBlobStore: BlobStore = {
  getBlob: async (directory, name) => {
    const cache = await caches.open(directory);
    const response = await cache.match(`/${encodeURIComponent(name)}`);
    return response?.blob();
  },
  putBlob: async (directory, name, blob) => {
    const cache = await caches.open(directory);
    await cache.put(`/${encodeURIComponent(name)}`, new Response(blob));
  },
  deleteDirectory: async directory => {
    await caches.delete(directory);
  },
};
