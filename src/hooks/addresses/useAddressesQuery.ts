import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listAddresses } from '../../services/api/address.service';
import type { Address } from '../../types/checkout';

export const ADDRESSES_QUERY_KEY = ['addresses'] as const;

export function useAddressesQuery(): UseQueryResult<Address[]> {
  return useQuery({
    queryKey: ADDRESSES_QUERY_KEY,
    queryFn: ({ signal }) => listAddresses(signal),
    meta: { isPersisted: true },
  });
}
