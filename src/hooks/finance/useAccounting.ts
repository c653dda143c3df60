import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import * as accountingService from '../../services/api/accounting.service';
import { showErrorToast } from '../../store/toast.store';
import type { ApiBody } from '../../types/api';
import type { AccountingStatus } from '../../types/finance';
import { hasRole } from '../../utils/roles';
import { MEMBER_QUERY_KEY, useMember } from '../core/useMember';

const ACCOUNTING_QUERY_KEY = ['accounting'] as const;
const POLL_INTERVAL_MS = 3000;

/** With `isLive`, the status is polled while events wait to be sent. */
export function useAccountingQuery({ isLive = false } = {}): UseQueryResult<AccountingStatus> {
  return useQuery({
    queryKey: ACCOUNTING_QUERY_KEY,
    queryFn: ({ signal }) => accountingService.getAccountingStatus(signal),
    enabled: hasRole(useMember(), 'admin'),
    refetchOnMount: isLive ? 'always' : true,
    refetchInterval: query => (isLive && query.state.data?.pendingCount ? POLL_INTERVAL_MS : false),
  });
}

export function useHasSyncFailed(): boolean {
  return (useAccountingQuery().data?.failedCount ?? 0) > 0;
}

export function useConnectAccounting(): UseMutationResult<AccountingStatus, Error, ApiBody<'connectAccounting'>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: accountingService.connectAccounting,
    onSuccess: status => {
      queryClient.setQueryData(ACCOUNTING_QUERY_KEY, status);
      void queryClient.invalidateQueries({ queryKey: MEMBER_QUERY_KEY });
    },
  });
}

export function useRetrySyncs(): UseMutationResult<AccountingStatus, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: accountingService.retryAccountingSyncs,
    onSuccess: status => queryClient.setQueryData(ACCOUNTING_QUERY_KEY, status),
    onError: showErrorToast,
  });
}

export function useDisconnectAccounting(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: accountingService.disconnectAccounting,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: MEMBER_QUERY_KEY });
      return queryClient.invalidateQueries({ queryKey: ACCOUNTING_QUERY_KEY });
    },
  });
}

export function useConnectionTest(): UseMutationResult<accountingService.ConnectionTest, Error, void> {
  return useMutation({ mutationFn: accountingService.testAccountingConnection });
}
