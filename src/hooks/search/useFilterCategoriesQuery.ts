import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listSearchCategories } from '../../services/api/catalog.service';
import type { Category } from '../../types/catalog';

/** The categories among the matches of `query`. */
export function useFilterCategoriesQuery(query: string): UseQueryResult<Category[]> {
  return useQuery({
    queryKey: ['categories', 'search', query],
    queryFn: async ({ signal }) => (await listSearchCategories(query, signal)).items,
  });
}
