import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listCategories } from '../../services/api/catalog.service';
import { KEYSET_PAGING } from '../../services/core/paging';
import type { Page } from '../../types/api';
import type { Category } from '../../types/catalog';

const MAX_PICKER_CATEGORY_COUNT = 1000;
const STALE_TIME_MS = 10 * 60 * 1000;

/** The options of a category picker, by name. */
export function useCategoriesQuery(): UseQueryResult<Category[]> {
  return useQuery({
    queryKey: ['categories', 'picker'],
    queryFn: async ({ signal }) =>
      (await listCategories({ sort: 'name', limit: MAX_PICKER_CATEGORY_COUNT }, signal)).items,
    staleTime: STALE_TIME_MS,
  });
}

/** The categories whose name contains `nameFilter`, largest first. */
export function useCategoryPagesQuery(nameFilter = ''): UseInfiniteQueryResult<InfiniteData<Page<Category>>> {
  return useInfiniteQuery({
    ...KEYSET_PAGING,
    queryKey: ['categories', 'pages', nameFilter],
    queryFn: ({ pageParam, signal }) =>
      listCategories({ query: nameFilter || undefined, sort: 'size', cursor: pageParam }, signal),
    staleTime: STALE_TIME_MS,
    placeholderData: keepPreviousData,
    meta: { isPersisted: nameFilter === '' },
  });
}
