import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOffline } from './useIsOffline';

/** Calls `prefetchItem` for one item at a time while online, so that each also opens offline. Pass stable arguments. */
export function useOfflinePrefetch<Item>(
  items: Item[] | undefined,
  prefetchItem: (queryClient: QueryClient, item: Item) => Promise<void>,
): void {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  useEffect(() => {
    let isActive = !isOffline;

    async function prefetchItems(): Promise<void> {
      for (const item of items ?? []) {
        if (isActive) {
          await prefetchItem(queryClient, item);
        }
      }
    }

    void prefetchItems();
    return () => {
      isActive = false;
    };
  }, [items, prefetchItem, isOffline, queryClient]);
}
