import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { removeCartLine, setCartLineQuantity } from '../../services/api/cart.service';
import { getErrorMessage } from '../../services/core/apiError';
import {
  addPendingChange,
  isNewestChange,
  type QuantityChange,
  removePendingChange,
  usePendingQuantitiesStore,
} from '../../store/pendingQuantities.store';
import { showToast } from '../../store/toast.store';
import type { ProductSummary } from '../../types/catalog';
import { CART_MUTATION_OPTIONS, storeCart } from './useCartMutation';
import { CART_QUERY_KEY, useCartSelector } from './useCartQuery';

interface CartQuantity {
  quantity: number;
  /** Shows the quantity at once and saves it in the background. 0 removes the line. */
  setQuantity: (quantity: number) => void;
}

async function saveChange(queryClient: QueryClient, change: QuantityChange): Promise<void> {
  // Quantities are absolute, so a change that was replaced while it waited in the queue needs no request.
  if (!isNewestChange(change)) {
    return;
  }
  const { product, quantity } = change;
  await storeCart(
    queryClient,
    await (quantity === 0 ? removeCartLine(product.id) : setCartLineQuantity(product.id, quantity)),
  );
}

export function useCartQuantity(product: ProductSummary): CartQuantity {
  const queryClient = useQueryClient();
  const confirmedQuantity = useCartSelector(
    cart => cart.lines.find(line => line.productId === product.id)?.quantity ?? 0,
  );
  const pendingQuantity = usePendingQuantitiesStore(state => state.changes.get(product.id)?.quantity);
  const { mutate } = useMutation({
    ...CART_MUTATION_OPTIONS,
    mutationFn: (change: QuantityChange) => saveChange(queryClient, change),
    onError: (error, change) => {
      if (isNewestChange(change)) {
        showToast(getErrorMessage(error), { tone: 'error' });
        // After a timeout the write may have succeeded.
        void queryClient.invalidateQueries({ queryKey: CART_QUERY_KEY });
      }
    },
    onSettled: (_data, _error, change) => removePendingChange(change),
  });

  function setQuantity(quantity: number): void {
    const change = { product, quantity };
    addPendingChange(change);
    mutate(change);
  }

  return { quantity: pendingQuantity ?? confirmedQuantity ?? 0, setQuantity };
}
