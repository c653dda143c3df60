import { QueryClient } from '@tanstack/react-query';
import { DEVICE_QUERY_KEY, invalidateServerQueries } from './queryClient';

test('refreshing all server data leaves device queries valid', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(['dashboard'], {});
  queryClient.setQueryData([...DEVICE_QUERY_KEY, 'coordinates'], {});

  await invalidateServerQueries(queryClient);

  const invalidatedQueries = queryClient.getQueryCache().findAll({ predicate: query => query.state.isInvalidated });
  expect(invalidatedQueries.map(query => query.queryKey)).toEqual([['dashboard']]);
});
