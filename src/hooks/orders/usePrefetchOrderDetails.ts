import type { QueryClient } from '@tanstack/react-query';
import type { OrderDetail, OrderSummary } from '../../types/orders';
import { useOfflinePrefetch } from '../core/useOfflinePrefetch';
import { getOrderDetailKey } from './orderKeys';
import { getOrderDetailOptions } from './useOrderDetailQuery';

async function prefetchChangedOrder(queryClient: QueryClient, { id, status }: OrderSummary): Promise<void> {
  if (queryClient.getQueryData<OrderDetail>(getOrderDetailKey(id))?.order.status !== status) {
    await queryClient.prefetchQuery({ ...getOrderDetailOptions(id), staleTime: 0 });
  }
}

export function usePrefetchOrderDetails(orders: OrderSummary[] | undefined): void {
  useOfflinePrefetch(orders, prefetchChangedOrder);
}
