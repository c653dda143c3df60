import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getErrorMessage } from '../../services/core/apiError';
import { showToast } from '../../store/toast.store';
import type { AddedItems } from '../../types/orders';
import { CART_MUTATION_OPTIONS, storeCart } from './useCartMutation';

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
    onError: error => showToast(getErrorMessage(error), { tone: 'error' }),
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
