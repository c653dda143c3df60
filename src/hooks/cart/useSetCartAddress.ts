import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { setCartAddress } from '../../services/api/cart.service';
import type { Cart } from '../../types/cart';
import { CATALOG_QUERY_KEY } from '../catalog/catalogKeys';
import { useCartMutation } from './useCartMutation';

/** Takes an address id. The address's region prices every screen, so all product data is refetched. */
export function useSetCartAddress(): UseMutationResult<Cart, Error, string> {
  const queryClient = useQueryClient();
  return useCartMutation(async (addressId: string) => {
    const cart = await setCartAddress(addressId);
    void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY });
    return cart;
  });
}
