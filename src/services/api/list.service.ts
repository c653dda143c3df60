import type { ApiQuery, Page } from '../../types/api';
import type { ItemList, ItemListSummary, ListChanges, ListItem, MemberItemList, NewList } from '../../types/lists';
import type { AddedItems } from '../../types/orders';
import { apiClient } from '../core/apiClient';
import { submitIdempotently } from '../core/idempotency';

export async function listMemberLists(
  params: ApiQuery<'listMemberLists'>,
  signal?: AbortSignal,
): Promise<Page<MemberItemList>> {
  const { data } = await apiClient.get<Page<MemberItemList>>('/lists', { params, signal });
  return data;
}

export async function listCuratedLists(signal?: AbortSignal): Promise<ItemListSummary[]> {
  const { data } = await apiClient.get<Page<ItemListSummary>>('/curated-lists', { signal });
  return data.items;
}

export async function getList(listId: string, signal?: AbortSignal): Promise<ItemList> {
  const { data } = await apiClient.get<ItemList>(`/lists/${listId}`, { signal });
  return data;
}

export async function createList(list: NewList): Promise<ItemList> {
  const { data } = await apiClient.post<ItemList>('/lists', list);
  return data;
}

export async function updateList(listId: string, changes: ListChanges): Promise<ItemList> {
  const { data } = await apiClient.patch<ItemList>(`/lists/${listId}`, changes);
  return data;
}

export async function deleteList(listId: string): Promise<void> {
  await apiClient.delete(`/lists/${listId}`);
}

/** A quantity of 0 removes the product. */
export async function setListItem(listId: string, { product, quantity }: ListItem): Promise<ItemList> {
  const path = `/lists/${listId}/items/${product.id}`;
  const { data } = await (quantity > 0
    ? apiClient.put<ItemList>(path, { quantity })
    : apiClient.delete<ItemList>(path));
  return data;
}

export async function addListToCart(listId: string): Promise<AddedItems> {
  const { data } = await submitIdempotently(`addList:${listId}`, key =>
    apiClient.post<AddedItems>(`/lists/${listId}/add-to-cart`, undefined, { headers: { 'Idempotency-Key': key } }),
  );
  return data;
}
