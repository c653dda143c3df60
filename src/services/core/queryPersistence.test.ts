import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { buildMember } from '../../../test/factories/member';
import { startServices } from '../../../test/support/startServices';
import { createPersistOptions } from './queryPersistence';
import { signOut } from './session';

const member = buildMember();

function createCache(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

async function createCacheWithOrders(isPersisted = true): Promise<QueryClient> {
  const queryClient = createCache();
  await queryClient.fetchQuery({ queryKey: ['orders'], queryFn: () => ['TC-1001'], meta: { isPersisted } });
  return queryClient;
}

function saveCache(queryClient: QueryClient): Promise<void> {
  return persistQueryClientSave({ queryClient, ...createPersistOptions(member.id) });
}

async function restoreOrders(memberId: string) {
  const queryClient = createCache();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(memberId) });
  return queryClient.getQueryState(['orders']);
}

beforeEach(() => startServices({ member }));

test('a query that opts in survives a restart', async () => {
  await saveCache(await createCacheWithOrders());

  expect(await restoreOrders(member.id)).toMatchObject({ data: ['TC-1001'] });
});

test('a query that does not opt in is not stored', async () => {
  await saveCache(await createCacheWithOrders(false));

  expect(await restoreOrders(member.id)).toBeUndefined();
});

test('data whose refetch failed is restored as a success', async () => {
  const queryClient = await createCacheWithOrders();
  await queryClient.prefetchQuery({
    queryKey: ['orders'],
    queryFn: () => Promise.reject(new Error('offline')),
    meta: { isPersisted: true },
  });

  await saveCache(queryClient);

  expect(await restoreOrders(member.id)).toMatchObject({ status: 'success', data: ['TC-1001'] });
});

test("one member never restores another member's cache", async () => {
  await saveCache(await createCacheWithOrders());

  expect(await restoreOrders(buildMember().id)).toBeUndefined();
});

test('sign-out clears the stored cache', async () => {
  await saveCache(await createCacheWithOrders());

  await signOut();

  expect(await restoreOrders(member.id)).toBeUndefined();
});

test('a write that is due after sign-out stores nothing', async () => {
  const queryClient = await createCacheWithOrders();
  await signOut();

  await saveCache(queryClient);

  expect(await restoreOrders(member.id)).toBeUndefined();
});

test('a query too large to store is left out, and the others are kept', async () => {
  const queryClient = await createCacheWithOrders();
  await queryClient.fetchQuery({
    queryKey: ['large'],
    queryFn: () => 'x'.repeat(700_000),
    meta: { isPersisted: true },
  });
  await saveCache(queryClient);

  const restoredClient = createCache();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions(member.id) });

  expect(
    restoredClient
      .getQueryCache()
      .findAll()
      .map(query => query.queryKey),
  ).toEqual([['orders']]);
});
