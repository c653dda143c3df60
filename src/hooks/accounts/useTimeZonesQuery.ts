import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listTimeZones } from '../../services/api/account.service';

export function useTimeZonesQuery(): UseQueryResult<string[]> {
  return useQuery({ queryKey: ['timeZones'], queryFn: ({ signal }) => listTimeZones(signal), staleTime: Infinity });
}
