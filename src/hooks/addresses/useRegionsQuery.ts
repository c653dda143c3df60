import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listRegions } from '../../services/api/address.service';
import type { Region } from '../../types/checkout';

const REGIONS_QUERY_KEY = ['regions'] as const;

export function useRegionsQuery(): UseQueryResult<Region[]> {
  return useQuery({ queryKey: REGIONS_QUERY_KEY, queryFn: ({ signal }) => listRegions(signal) });
}
