import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getList, listCuratedLists, listMemberLists } from '../../services/api/list.service';
import { KEYSET_PAGING } from '../../services/core/paging';
import type { Page } from '../../types/api';
import type { ItemList, ItemListSummary, MemberItemList } from '../../types/lists';
import { CATALOG_QUERY_KEY } from '../catalog/catalogKeys';
import { useOfflinePrefetch } from '../core/useOfflinePrefetch';

export const MEMBER_LISTS_QUERY_KEY = ['memberLists'] as const;

export const getListKey = (listId: string): string[] => [...CATALOG_QUERY_KEY, 'list', listId];

function getListOptions(listId: string): UseQueryOptions<ItemList> {
  return {
    queryKey: getListKey(listId),
    queryFn: ({ signal }) => getList(listId, signal),
    // Colleagues edit shared lists, and prices change.
    staleTime: 0,
    meta: { isPersisted: true },
  };
}

/** With `productId`, each list also reports its quantity of that product. */
export function useMemberListsQuery(productId?: string): UseInfiniteQueryResult<InfiniteData<Page<MemberItemList>>> {
  return useInfiniteQuery({
    ...KEYSET_PAGING,
    queryKey: [...MEMBER_LISTS_QUERY_KEY, { productId }],
    queryFn: ({ pageParam, signal }) => listMemberLists({ productId, cursor: pageParam }, signal),
    staleTime: 0,
    meta: { isPersisted: productId === undefined },
  });
}

export function useCuratedListsQuery(): UseQueryResult<ItemListSummary[]> {
  return useQuery({
    queryKey: ['curatedLists'],
    queryFn: ({ signal }) => listCuratedLists(signal),
    meta: { isPersisted: true },
  });
}

export function useListQuery(listId: string): UseQueryResult<ItemList> {
  return useQuery(getListOptions(listId));
}

async function prefetchChangedList(queryClient: QueryClient, { id, updatedAt }: ItemListSummary): Promise<void> {
  if (queryClient.getQueryData<ItemList>(getListKey(id))?.updatedAt !== updatedAt) {
    await queryClient.prefetchQuery(getListOptions(id));
  }
}

export function usePrefetchLists(lists: ItemListSummary[] | undefined): void {
  useOfflinePrefetch(lists, prefetchChangedList);
}
