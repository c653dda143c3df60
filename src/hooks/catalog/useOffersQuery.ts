import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listOffers } from '../../services/api/catalog.service';
import { KEYSET_PAGING } from '../../services/core/paging';
import type { Page } from '../../types/api';
import type { ProductSummary } from '../../types/catalog';
import { CATALOG_QUERY_KEY } from './catalogKeys';

/** The products on offer in a region, at that region's prices. */
export function useOffersQuery(regionCode: string): UseInfiniteQueryResult<InfiniteData<Page<ProductSummary>>> {
  return useInfiniteQuery({
    ...KEYSET_PAGING,
    queryKey: [...CATALOG_QUERY_KEY, 'offers', regionCode],
    queryFn: async ({ pageParam, signal }) => {
      const { items, nextCursor } = await listOffers({ region: regionCode, cursor: pageParam }, signal);
      return { items: items.map(offer => offer.product), nextCursor };
    },
  });
}
