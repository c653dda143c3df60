import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { getOrder } from '../../services/api/order.service';
import type { Order } from '../../types/orders';

export function getSubmittedOrderKey(orderId: string): QueryKey {
  return ['submittedOrder', orderId];
}

/** The order as it was submitted. `useSubmitOrder` stores it, so normally no request is needed. */
export function useSubmittedOrderQuery(orderId: string): UseQueryResult<Order> {
  return useQuery({
    queryKey: getSubmittedOrderKey(orderId),
    queryFn: ({ signal }) => getOrder(orderId, signal),
    staleTime: 'static',
  });
}
