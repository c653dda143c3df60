import { useFocusEffect } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches the queries under `queryKey` whenever the screen regains focus. Pass a stable key. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      // Without `cancelRefetch: false` the first focus would repeat the request that mounting started.
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
