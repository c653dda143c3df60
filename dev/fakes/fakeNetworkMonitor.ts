import type { NetworkMonitor } from '../../src/services/device/networkMonitor';
import { createEmitter } from '../../src/services/device/subscription';

export interface FakeNetworkMonitor extends NetworkMonitor {
  isConnected: () => boolean;
  setConnected: (isConnected: boolean) => void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  let isCurrentlyConnected = true;
  return {
    subscribe: listener => {
      listener(isCurrentlyConnected);
      return changes.subscribe(listener);
    },
    isConnected: () => isCurrentlyConnected,
    setConnected: isConnected => {
      isCurrentlyConnected = isConnected;
      changes.emit(isConnected);
    },
  };
}
