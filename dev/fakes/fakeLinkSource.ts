import type { LinkSource } from '../../src/services/device/linkSource';
import { createEmitter } from '../../src/services/device/subscription';

export interface FakeLinkSource extends LinkSource {
  openUrl: (url: string) => void;
}

export function createFakeLinkSource(initialUrl: string | null): FakeLinkSource {
  const urls = createEmitter<string>();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: urls.subscribe,
    openUrl: urls.emit,
  };
}
