import { getRuntime } from './runtime';

/** The device's key-value storage, resolved per call so that a store can refer to it before the app starts. */
export const deviceStorage = {
  getItem: (key: string): Promise<string | null> => getRuntime().device.storage.getItem(key),
  setItem: (key: string, value: string): Promise<void> => getRuntime().device.storage.setItem(key, value),
  removeItem: (key: string): Promise<void> => getRuntime().device.storage.removeItem(key),
};
