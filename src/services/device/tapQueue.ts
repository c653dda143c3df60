import type { Unsubscribe } from './subscription';

export interface TapQueue {
  pushTap: (path: string) => void;
  subscribe: (listener: (path: string) => void) => Unsubscribe;
}

/** Holds the latest notification tap until a listener exists, so that it survives a cold start and sign-in. */
export function createTapQueue(): TapQueue {
  let activeListener: ((path: string) => void) | null = null;
  let pendingPath: string | null = null;

  function flushTap(): void {
    if (activeListener && pendingPath !== null) {
      const path = pendingPath;
      pendingPath = null;
      activeListener(path);
    }
  }

  return {
    pushTap: path => {
      pendingPath = path;
      flushTap();
    },
    subscribe: listener => {
      activeListener = listener;
      flushTap();
      return () => {
        if (activeListener === listener) {
          activeListener = null;
        }
      };
    },
  };
}
