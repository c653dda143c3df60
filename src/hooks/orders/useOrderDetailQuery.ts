import { useIsFocused } from '@react-navigation/native';
import { type FetchQueryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getOrder, getOrderFulfilment } from '../../services/api/order.service';
import type { OrderDetail } from '../../types/orders';
import { getOrderDetailKey } from './orderKeys';

/** One query holds both replies, so that an order is never cached without its shipments and invoice. */
export function getOrderDetailOptions(orderId: string): FetchQueryOptions<OrderDetail> {
  return {
    queryKey: getOrderDetailKey(orderId),
    queryFn: async ({ signal }) => {
      const [order, fulfilment] = await Promise.all([getOrder(orderId, signal), getOrderFulfilment(orderId, signal)]);
      return { order, fulfilment };
    },
    meta: { isPersisted: true },
  };
}

export function useOrderDetailQuery(orderId: string): UseQueryResult<OrderDetail> {
  // The screen is often opened by a notification about a change, and the order can change while another screen covers it.
  return useQuery({ ...getOrderDetailOptions(orderId), staleTime: 0, subscribed: useIsFocused() });
}
