import { and, eq, not } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Transaction } from '../../database/database.js';
import { ApiError, assertBelowLimit } from '../../http/apiError.js';
import { lockBusiness } from '../accounts/businesses.js';
import { lockManagedList } from './listAccess.js';
import { saveListItems } from './listItems.js';
import type { ItemList, ListChanges, NewList } from './lists.schemas.js';
import { itemLists } from './lists.tables.js';
import { readList } from './readLists.js';

const MAX_LISTS_PER_MEMBER = 100;

export async function createList(context: MemberContext, { items, ...values }: NewList): Promise<ItemList> {
  const { member } = context;
  const now = context.clock.now();
  const listId = await runTransaction(context.database, async transaction => {
    await lockBusiness(transaction, member.businessId);
    const listCount = await transaction.$count(itemLists, eq(itemLists.ownerId, member.id));
    assertBelowLimit(listCount, MAX_LISTS_PER_MEMBER, 'lists');
    const list = getOnlyRow(
      await transaction
        .insert(itemLists)
        .values({ ...values, businessId: member.businessId, ownerId: member.id, createdAt: now, updatedAt: now })
        .returning(),
    );
    await saveListItems(transaction, list.id, items);
    return list.id;
  });
  return readList(context, listId);
}

export async function updateList(context: MemberContext, listId: string, changes: ListChanges): Promise<ItemList> {
  await runTransaction(context.database, async transaction => {
    const list = await lockManagedList(transaction, context.member, listId);
    if (changes.shared === false && list.ownerId !== context.member.id) {
      throw new ApiError(403, 'list_owner_required', "Only the list's owner can stop sharing it.");
    }
    await transaction
      .update(itemLists)
      .set({ ...changes, updatedAt: context.clock.now() })
      .where(eq(itemLists.id, listId));
  });
  return readList(context, listId);
}

export async function deleteList(context: MemberContext, listId: string): Promise<void> {
  await runTransaction(context.database, async transaction => {
    await lockManagedList(transaction, context.member, listId);
    await transaction.delete(itemLists).where(eq(itemLists.id, listId));
  });
}

export async function transferSharedLists(
  transaction: Transaction,
  ownerId: string,
  successorId: string,
): Promise<void> {
  await transaction
    .update(itemLists)
    .set({ ownerId: successorId })
    .where(and(eq(itemLists.ownerId, ownerId), itemLists.shared));
}

export async function deletePersonalLists(transaction: Transaction, ownerId: string): Promise<void> {
  await transaction.delete(itemLists).where(and(eq(itemLists.ownerId, ownerId), not(itemLists.shared)));
}
