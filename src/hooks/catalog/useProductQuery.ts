import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getProduct, listRelatedProducts } from '../../services/api/catalog.service';
import type { Product, ProductSummary } from '../../types/catalog';
import { useRefetchOnFocus } from '../core/useRefetchOnFocus';
import { CATALOG_QUERY_KEY, getProductSummaryKey } from './catalogKeys';

export function useProductQuery(productId: string): UseQueryResult<Product> {
  const queryKey = useMemo(() => [...CATALOG_QUERY_KEY, 'product', productId], [productId]);
  useRefetchOnFocus(queryKey);
  return useQuery({ queryKey, queryFn: ({ signal }) => getProduct(productId, signal), staleTime: 0 });
}

/** The summary that `useOpenProduct` stored. A link opens the screen without one. */
export function useCachedProductSummary(productId: string): ProductSummary | undefined {
  return useQueryClient().getQueryData<ProductSummary>(getProductSummaryKey(productId));
}

export function useRelatedProductsQuery(productId: string): UseQueryResult<ProductSummary[]> {
  return useQuery({
    queryKey: [...CATALOG_QUERY_KEY, 'related', productId],
    queryFn: ({ signal }) => listRelatedProducts(productId, signal),
  });
}
