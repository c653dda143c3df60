import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. A connection does not imply a reachable server. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}
