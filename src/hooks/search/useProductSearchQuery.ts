import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listProducts } from '../../services/api/catalog.service';
import { KEYSET_PAGING } from '../../services/core/paging';
import type { ProductPage, ProductQuery } from '../../types/catalog';
import { CATALOG_QUERY_KEY } from '../catalog/catalogKeys';

const PAGE_SIZE = 24;

export function useProductSearchQuery(params: ProductQuery): UseInfiniteQueryResult<InfiniteData<ProductPage>> {
  return useInfiniteQuery({
    ...KEYSET_PAGING,
    queryKey: [...CATALOG_QUERY_KEY, 'search', params],
    queryFn: ({ pageParam, signal }) => listProducts({ ...params, limit: PAGE_SIZE, cursor: pageParam }, signal),
    // Every query and filter is its own cache entry, and an old one would show outdated prices.
    gcTime: 0,
  });
}
