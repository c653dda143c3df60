import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { panelApi } from './panelApi';

const POLL_INTERVAL_MS = 2000;

export function usePolledResource<Resource>(path: string): UseQueryResult<Resource> {
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await panelApi.get<Resource>(path)).data,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });
}
