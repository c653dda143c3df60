import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { OrderDetail, OrderSummary } from '../../types/orders';
import { useIsOffline } from '../core/useIsOffline';
import { getOrderDetailKey } from './orderKeys';
import { getOrderDetailOptions } from './useOrderDetailQuery';

/** Caches, one at a time, the detail of each listed order that is new or changed, so that it also opens offline. */
export function usePrefetchOrderDetails(orders: OrderSummary[] | undefined): void {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  useEffect(() => {
    let isActive = !isOffline;
    async function prefetchDetails(): Promise<void> {
      for (const { id, status } of orders ?? []) {
        if (isActive && queryClient.getQueryData<OrderDetail>(getOrderDetailKey(id))?.order.status !== status) {
          await queryClient.prefetchQuery({ ...getOrderDetailOptions(id), staleTime: 0 });
        }
      }
    }
    void prefetchDetails();
    return () => {
      isActive = false;
    };
  }, [orders, isOffline, queryClient]);
}
