import type { QueryKey } from '@tanstack/react-query';
import type { OrderFilters } from '../../types/orders';

/** Invalidate this key after any change to an order. */
export const ORDERS_QUERY_KEY = ['orders'] as const;

export function getOrderListKey(filters: OrderFilters): QueryKey {
  return [...ORDERS_QUERY_KEY, 'list', filters];
}

export function getOrderDetailKey(orderId: string): QueryKey {
  return [...ORDERS_QUERY_KEY, 'detail', orderId];
}
