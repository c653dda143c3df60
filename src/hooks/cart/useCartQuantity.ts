import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { addCartLine, removeCartLine, setCartLineQuantity } from '../../services/api/cart.service';
import {
  addPendingChange,
  isNewestChange,
  type QuantityChange,
  removePendingChange,
  usePendingQuantitiesStore,
} from '../../store/pendingQuantities.store';
import { showErrorToast } from '../../store/toast.store';
import type { Cart } from '../../types/cart';
import type { ProductSummary } from '../../types/catalog';
import { CART_MUTATION_OPTIONS, storeCart } from './useCartMutation';
import { CART_QUERY_KEY, useCartSelector } from './useCartQuery';

interface CartQuantity {
  quantity: number;
  /** Shows the quantity at once and saves it in the background. 0 removes the line. */
  setQuantity: (quantity: number) => void;
}

function sendChange(queryClient: QueryClient, { product, quantity }: QuantityChange): Promise<Cart> {
  if (quantity === 0) {
    return removeCartLine(product.id);
  }
  // Until the cart has loaded, ADD shows for every product, and setting 1 could overwrite a saved line of 500.
  const isCartLoaded = queryClient.getQueryData(CART_QUERY_KEY) !== undefined;
  return isCartLoaded ? setCartLineQuantity(product.id, quantity) : addCartLine(product.id, quantity);
}

async function saveChange(queryClient: QueryClient, change: QuantityChange): Promise<void> {
  // A change that was replaced while it waited in the queue needs no request.
  if (isNewestChange(change)) {
    await storeCart(queryClient, await sendChange(queryClient, change));
  }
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
        showErrorToast(error);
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
