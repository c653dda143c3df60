import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getSearchSuggestions } from '../../services/api/catalog.service';
import type { ApiResponse } from '../../types/api';
import { CATALOG_QUERY_KEY } from '../catalog/catalogKeys';
import { useDebouncedValue } from '../core/useDebouncedValue';

export function useSuggestionsQuery(text: string): UseQueryResult<ApiResponse<'getSearchSuggestions'>> {
  const debouncedText = useDebouncedValue(text);
  return useQuery({
    queryKey: [...CATALOG_QUERY_KEY, 'suggestions', debouncedText],
    queryFn: ({ signal }) => getSearchSuggestions(debouncedText, signal),
    placeholderData: keepPreviousData,
    // Every typed prefix is its own cache entry.
    gcTime: 0,
  });
}
