import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getHome } from '../../services/api/home.service';
import type { Home } from '../../types/home';
import { CATALOG_QUERY_KEY } from '../catalog/catalogKeys';

export const HOME_QUERY_KEY = [...CATALOG_QUERY_KEY, 'home'] as const;

/** Home summarizes most other screens, so it refetches whenever it regains focus. */
export function useHomeQuery(): UseQueryResult<Home> {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      // Without `cancelRefetch: false` the first focus would repeat the request that mounting started.
      void queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY }, { cancelRefetch: false });
    }, [queryClient]),
  );
  return useQuery({ queryKey: HOME_QUERY_KEY, queryFn: ({ signal }) => getHome(signal), meta: { isPersisted: true } });
}
