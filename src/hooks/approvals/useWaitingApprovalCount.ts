import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { countWaitingApprovals } from '../../services/api/approval.service';
import { hasRole } from '../../utils/roles';
import { useMember } from '../core/useMember';
import { ORDERS_QUERY_KEY } from '../orders/orderKeys';

/** The count of orders that wait for this member's decision. It is refetched whenever the screen regains focus. */
export function useWaitingApprovalCount(): number {
  const canDecide = hasRole(useMember(), 'approver', 'admin');
  const { data: waitingCount = 0 } = useQuery({
    queryKey: [...ORDERS_QUERY_KEY, 'waitingApprovalCount'],
    queryFn: ({ signal }) => countWaitingApprovals(signal),
    enabled: canDecide,
    subscribed: useIsFocused(),
    staleTime: 0,
  });
  return canDecide ? waitingCount : 0;
}
