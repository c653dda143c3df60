import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToConnectivity(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

/** True while the device has no network or the server is unreachable. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => !onlineManager.isOnline());
}
