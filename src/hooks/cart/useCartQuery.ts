import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getCart } from '../../services/api/cart.service';
import { usePendingQuantitiesStore } from '../../store/pendingQuantities.store';
import type { Cart } from '../../types/cart';
import { applyQuantityChanges } from './applyQuantityChanges';
import { useCanBuy } from './useCanBuy';

export const CART_QUERY_KEY = ['cart'] as const;

const cartQueryOptions = queryOptions({
  queryKey: CART_QUERY_KEY,
  queryFn: ({ signal }) => getCart(signal),
  meta: { isPersisted: true },
});

/** The cart with unconfirmed quantity changes applied. The caller re-renders on every change. */
export function useCartQuery(): UseQueryResult<Cart> {
  const changes = usePendingQuantitiesStore(state => state.changes);
  const select = useCallback((cart: Cart) => applyQuantityChanges(cart, changes), [changes]);
  return useQuery({ ...cartQueryOptions, enabled: useCanBuy(), select });
}

/** One part of the confirmed cart. The caller re-renders only when that part changes. */
export function useCartSelector<Selected>(select: (cart: Cart) => Selected): Selected | undefined {
  // Tiles mount during scrolling, which must not refetch the cart.
  return useQuery({ ...cartQueryOptions, enabled: useCanBuy(), refetchOnMount: false, select }).data;
}
