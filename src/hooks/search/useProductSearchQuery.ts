import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listProducts } from '../../services/api/catalog.service';
import { KEYSET_PAGING } from '../../services/core/paging';
import type { ProductPage, ProductQuery } from '../../types/catalog';
import { CATALOG_QUERY_KEY } from '../catalog/catalogKeys';

const PAGE_SIZE = 24;
// Every query and filter is its own cache entry, so entries expire much sooner than the default.
const GARBAGE_COLLECTION_TIME_MS = 5 * 60 * 1000;

export function useProductSearchQuery(params: ProductQuery): UseInfiniteQueryResult<InfiniteData<ProductPage>> {
  return useInfiniteQuery({
    ...KEYSET_PAGING,
    queryKey: [...CATALOG_QUERY_KEY, 'search', params],
    queryFn: ({ pageParam, signal }) => listProducts({ ...params, limit: PAGE_SIZE, cursor: pageParam }, signal),
    gcTime: GARBAGE_COLLECTION_TIME_MS,
  });
}
