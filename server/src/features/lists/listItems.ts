import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { assertBelowLimit, createNotFoundError } from '../../http/apiError.js';
import type { AddedItems } from '../cart/cart.schemas.js';
import { addItemsToCart, type CartItem } from '../cart/changeCartLines.js';
import { products } from '../catalog/catalog.tables.js';
import { lockEditableList } from './listAccess.js';
import { MAX_LIST_ITEM_COUNT, type ItemList } from './lists.schemas.js';
import { itemLists, listItems } from './lists.tables.js';
import { getVisibleList, readList } from './readLists.js';

/** Appends `items`, whose products are distinct. A product that the list already has keeps its position. */
export async function saveListItems(transaction: Transaction, listId: string, items: CartItem[]): Promise<void> {
  if (items.length === 0) return;
  const productIds = items.map(item => item.productId);
  const productCount = await transaction.$count(products, inArray(products.id, productIds));
  if (productCount < items.length) throw createNotFoundError('product');
  await transaction
    .insert(listItems)
    .values(items.map(({ productId, quantity }) => ({ listId, productId, quantity })))
    .onConflictDoUpdate({ target: [listItems.listId, listItems.productId], set: { quantity: sql`excluded.quantity` } });
}

async function editListItems(
  context: MemberContext,
  listId: string,
  edit: (transaction: Transaction) => Promise<unknown>,
): Promise<ItemList> {
  await runTransaction(context.database, async transaction => {
    await lockEditableList(transaction, context.member, listId);
    await edit(transaction);
    await transaction.update(itemLists).set({ updatedAt: context.clock.now() }).where(eq(itemLists.id, listId));
  });
  return readList(context, listId);
}

export function setListItem(context: MemberContext, listId: string, item: CartItem): Promise<ItemList> {
  return editListItems(context, listId, async transaction => {
    const otherItemCount = await transaction.$count(
      listItems,
      and(eq(listItems.listId, listId), ne(listItems.productId, item.productId)),
    );
    assertBelowLimit(otherItemCount, MAX_LIST_ITEM_COUNT, 'products in a list');
    await saveListItems(transaction, listId, [item]);
  });
}

export function removeListItem(context: MemberContext, listId: string, productId: string): Promise<ItemList> {
  return editListItems(context, listId, transaction =>
    transaction.delete(listItems).where(and(eq(listItems.listId, listId), eq(listItems.productId, productId))),
  );
}

export async function addListToCart(
  context: MemberContext,
  listId: string,
  idempotencyKey?: string,
): Promise<AddedItems> {
  const { id, items } = await getVisibleList(context, listId);
  return addItemsToCart(context, items, { sourceId: id, idempotencyKey });
}
