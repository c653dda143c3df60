import { addOrderToCart } from '../../services/api/order.service';
import { usePreferencesStore } from '../../store/preferences.store';
import type { Order } from '../../types/orders';
import { useAddItemsToCart, type AddItemsToCart } from '../cart/useAddItemsToCart';

/** Adds the order's lines to the cart, and preselects its cost centre for checkout. */
export function useReorder({ id, costCentreId }: Order): AddItemsToCart {
  return useAddItemsToCart(async () => {
    const addedItems = await addOrderToCart(id);
    if (costCentreId) {
      usePreferencesStore.getState().setLastCostCentreId(costCentreId);
    }
    return addedItems;
  });
}
