import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { ApiError, getRowOrNotFound } from '../../http/apiError.js';
import type { Member } from '../accounts/accounts.tables.js';
import { itemLists, type ItemListRow } from './lists.tables.js';

export const isCurated = isNull(itemLists.businessId);

export const isOwnOrShared = (member: Member): SQL | undefined =>
  and(eq(itemLists.businessId, member.businessId), or(eq(itemLists.ownerId, member.id), itemLists.shared));

export const isVisibleList = (member: Member, listId: string): SQL | undefined =>
  and(eq(itemLists.id, listId), or(isCurated, isOwnOrShared(member)));

/** `list` must be visible to `member`, which excludes other members' personal lists. */
export function canManageList(member: Member, list: Pick<ItemListRow, 'ownerId'>): boolean {
  return list.ownerId !== null && (list.ownerId === member.id || member.roles.includes('admin'));
}

/** Locks a list whose items `member` may change: their own, or a shared one. */
export async function lockEditableList(transaction: Transaction, member: Member, listId: string): Promise<ItemListRow> {
  const rows = await transaction.select().from(itemLists).where(isVisibleList(member, listId)).for('update');
  const list = getRowOrNotFound(rows, 'list');
  if (list.ownerId === null) {
    throw new ApiError(403, 'curated_list', "A curated list can't be changed. Save a copy to make it yours.");
  }
  return list;
}

export async function lockManagedList(transaction: Transaction, member: Member, listId: string): Promise<ItemListRow> {
  const list = await lockEditableList(transaction, member, listId);
  if (!canManageList(member, list)) {
    throw new ApiError(403, 'list_owner_required', "Only the list's owner or an admin can do this.");
  }
  return list;
}
