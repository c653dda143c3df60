import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { decideOrder, getApproval, listApprovals } from '../../services/api/approval.service';
import { hasErrorCode } from '../../services/core/apiError';
import { KEYSET_PAGING } from '../../services/core/paging';
import { invalidateServerQueries } from '../../services/core/queryClient';
import { showErrorToast, showToast } from '../../store/toast.store';
import type { Page } from '../../types/api';
import type { Approval, ApprovalDetail, ApprovalState } from '../../types/governance';
import type { Order } from '../../types/orders';
import { ORDERS_QUERY_KEY } from '../orders/orderKeys';

/** After these refusals the order leaves the queue, together with the controls that would show the message. */
const NO_LONGER_WAITING_CODES = ['invalid_order_status', 'order_expired', 'not_approver'];

export function useApprovalListQuery(state: ApprovalState): UseInfiniteQueryResult<InfiniteData<Page<Approval>>> {
  return useInfiniteQuery({
    ...KEYSET_PAGING,
    queryKey: [...ORDERS_QUERY_KEY, 'approvals', state],
    queryFn: ({ pageParam, signal }) => listApprovals({ state, cursor: pageParam }, signal),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function useApprovalQuery(orderId: string): UseQueryResult<ApprovalDetail> {
  return useQuery({
    queryKey: [...ORDERS_QUERY_KEY, 'approval', orderId],
    queryFn: ({ signal }) => getApproval(orderId, signal),
    staleTime: 0,
  });
}

export function useOrderDecision(
  orderId: string,
  decision: 'approve' | 'reject',
): UseMutationResult<Order, Error, string | undefined> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: note => decideOrder(orderId, decision, note),
    onSuccess: order => {
      showToast(`Order ${order.number} ${decision === 'approve' ? 'approved' : 'rejected'}`, { tone: 'success' });
    },
    onError: error => {
      if (NO_LONGER_WAITING_CODES.some(code => hasErrorCode(error, code))) {
        showErrorToast(error);
      }
    },
    // A decision changes stock, credit, budgets and spend, and a refusal means that the order changed.
    onSettled: () => invalidateServerQueries(queryClient),
  });
}
