import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getHome } from '../../services/api/home.service';
import type { Home } from '../../types/home';
import { CATALOG_QUERY_KEY } from '../catalog/catalogKeys';
import { useRefetchOnFocus } from '../core/useRefetchOnFocus';

export const HOME_QUERY_KEY = [...CATALOG_QUERY_KEY, 'home'] as const;

/** Home summarizes most other screens, so it refetches whenever it regains focus. */
export function useHomeQuery(): UseQueryResult<Home> {
  useRefetchOnFocus(HOME_QUERY_KEY);
  return useQuery({ queryKey: HOME_QUERY_KEY, queryFn: ({ signal }) => getHome(signal), meta: { isPersisted: true } });
}
