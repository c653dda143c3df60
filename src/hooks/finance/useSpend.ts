import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { downloadOrderLines, getDashboard } from '../../services/api/spend.service';
import { useDevice } from '../../services/device/DeviceProvider';
import type { Dashboard, Period } from '../../types/finance';
import { useMember } from '../core/useMember';

export function useDashboardQuery(period: Period): UseQueryResult<Dashboard> {
  return useQuery({
    queryKey: ['dashboard', period],
    queryFn: ({ signal }) => getDashboard(period, signal),
    enabled: useMember().business.plan === 'premium',
    // Any member's order changes the figures.
    staleTime: 0,
  });
}

export function useShareOrderLines(): UseMutationResult<void, Error, Period> {
  const { shareSheet } = useDevice();
  return useMutation({ mutationFn: async period => shareSheet.shareFile(await downloadOrderLines(period)) });
}
