import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { listOrders } from '../../services/api/order.service';
import { KEYSET_PAGING } from '../../services/core/paging';
import type { Page } from '../../types/api';
import type { OrderFilters, OrderSummary } from '../../types/orders';
import { useIsOffline } from '../core/useIsOffline';
import { getOrderListKey } from './orderKeys';

type OrderPages = InfiniteData<Page<OrderSummary>, string | undefined>;

export type OrderListQuery = UseInfiniteQueryResult<InfiniteData<Page<OrderSummary>>>;

function selectStatuses(allOrders: OrderPages, statuses: string[]): OrderPages {
  const items = allOrders.pages.flatMap(page => page.items).filter(order => statuses.includes(order.status));
  return { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
}

/** Offline, a status filter that was never loaded is answered from the cached unfiltered list. */
export function useOrderListQuery(filters: OrderFilters): OrderListQuery {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { status, ...otherFilters } = filters;
  return useInfiniteQuery({
    ...KEYSET_PAGING,
    queryKey: getOrderListKey(filters),
    queryFn: ({ pageParam, signal }) => listOrders({ ...filters, cursor: pageParam }, signal),
    initialData: () => {
      const allOrders = queryClient.getQueryData<OrderPages>(getOrderListKey(otherFilters));
      return isOffline && status && allOrders ? selectStatuses(allOrders, status.split(',')) : undefined;
    },
    initialDataUpdatedAt: 0,
    meta: { isPersisted: true },
  });
}
