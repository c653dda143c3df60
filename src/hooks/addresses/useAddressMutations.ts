import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { archiveAddress, createAddress, updateAddress } from '../../services/api/address.service';
import type { Address, AddressInput } from '../../types/checkout';
import { CART_QUERY_KEY } from '../cart/useCartQuery';
import { CATALOG_QUERY_KEY } from '../catalog/catalogKeys';
import { ADDRESSES_QUERY_KEY } from './useAddressesQuery';

/** The changed address may be the cart's, whose region sets every price. */
async function invalidateAddressData(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: CART_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY });
}

/** Creates an address when `addressId` is undefined. */
export function useSaveAddress(addressId: string | undefined): UseMutationResult<Address, Error, AddressInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => (addressId ? updateAddress(addressId, input) : createAddress(input)),
    onSuccess: () => invalidateAddressData(queryClient),
  });
}

export function useArchiveAddress(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: archiveAddress, onSuccess: () => invalidateAddressData(queryClient) });
}
