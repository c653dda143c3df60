import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { showErrorToast } from '../../store/toast.store';
import type { AddedItems } from '../../types/orders';
import { CART_MUTATION_OPTIONS, storeCart } from './useCartMutation';
import { CART_QUERY_KEY } from './useCartQuery';

export interface AddItemsToCart {
  addItems: () => void;
  isAdding: boolean;
  /** The props of `SkippedItemsSheet`. */
  skippedItemsSheet: { result: AddedItems | undefined; onClose: () => void };
}

/** Adds many products at once and opens the cart. If the server skips any, `SkippedItemsSheet` lists them first. */
export function useAddItemsToCart(request: () => Promise<AddedItems>): AddItemsToCart {
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const mutation = useMutation({
    ...CART_MUTATION_OPTIONS,
    mutationFn: request,
    onSuccess: ({ cart }) => storeCart(queryClient, cart),
    onError: error => {
      showErrorToast(error);
      // After a lost reply the items may be in the cart.
      void queryClient.invalidateQueries({ queryKey: CART_QUERY_KEY });
    },
  });

  function openCartIfComplete({ skippedItems }: AddedItems): void {
    if (skippedItems.length === 0) {
      navigation.navigate('Cart');
    }
  }

  return {
    addItems: () => mutation.mutate(undefined, { onSuccess: openCartIfComplete }),
    isAdding: mutation.isPending,
    skippedItemsSheet: {
      result: mutation.data?.skippedItems.length ? mutation.data : undefined,
      onClose: mutation.reset,
    },
  };
}
