import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createList, deleteList, setListItem, updateList } from '../../services/api/list.service';
import { showErrorToast } from '../../store/toast.store';
import type { ItemList, ListChanges, ListItem, NewList } from '../../types/lists';
import { CART_MUTATION_OPTIONS } from '../cart/useCartMutation';
import { getListKey, MEMBER_LISTS_QUERY_KEY } from './useListQueries';

async function storeList(queryClient: QueryClient, list: ItemList): Promise<void> {
  const queryKey = getListKey(list.id);
  // A read that started before the write could arrive after it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, list);
  await queryClient.invalidateQueries({ queryKey: MEMBER_LISTS_QUERY_KEY });
}

export function useCreateList(): UseMutationResult<ItemList, Error, NewList> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: createList, onSuccess: list => storeList(queryClient, list) });
}

export function useUpdateList(listId: string): UseMutationResult<ItemList, Error, ListChanges> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: ListChanges) => updateList(listId, changes),
    onSuccess: list => storeList(queryClient, list),
  });
}

export function useDeleteList(listId: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteList(listId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMBER_LISTS_QUERY_KEY }),
  });
}

interface ListItemChanges {
  /** The changes that the server has not answered yet, oldest first. A refused change drops out, which undoes it. */
  pendingChanges: ListItem[];
  changeItem: (item: ListItem) => void;
}

export function useListItemChanges(listId: string): ListItemChanges {
  const queryClient = useQueryClient();
  const [pendingChanges, setPendingChanges] = useState<ListItem[]>([]);
  const { mutate } = useMutation({
    // In the cart's scope, "Add all" waits for these writes.
    scope: CART_MUTATION_OPTIONS.scope,
    mutationFn: (item: ListItem) => setListItem(listId, item),
    onSuccess: list => storeList(queryClient, list),
    onError: showErrorToast,
    onSettled: (_list, _error, item) => setPendingChanges(changes => changes.filter(change => change !== item)),
  });

  function changeItem(item: ListItem): void {
    setPendingChanges(changes => [...changes, item]);
    mutate(item);
  }

  return { pendingChanges, changeItem };
}
