import {
  type QueryClient,
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import type { Cart } from '../../types/cart';
import { CART_QUERY_KEY } from './useCartQuery';

/** Mutations that share a scope run one at a time, in order, so an older cart never replaces a newer one. */
export const CART_MUTATION_OPTIONS = { mutationKey: ['cart'], scope: { id: 'cart' } };

export async function storeCart(queryClient: QueryClient, cart: Cart): Promise<void> {
  // A read that started before the write could arrive after it.
  await queryClient.cancelQueries({ queryKey: CART_QUERY_KEY });
  queryClient.setQueryData(CART_QUERY_KEY, cart);
}

/** Runs a cart write after all earlier ones, and stores the cart that it returns. */
export function useCartMutation<Variables = void>(
  writeCart: (variables: Variables) => Promise<Cart>,
): UseMutationResult<Cart, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...CART_MUTATION_OPTIONS,
    mutationFn: (variables: Variables) => writeCart(variables),
    onSuccess: cart => storeCart(queryClient, cart),
  });
}

export function useIsCartSaving(): boolean {
  return useIsMutating({ mutationKey: CART_MUTATION_OPTIONS.mutationKey }) > 0;
}
