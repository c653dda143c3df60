import { and, eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Transaction } from '../../database/database.js';
import { assertBelowLimit, createFieldError, getRowOrNotFound } from '../../http/apiError.js';
import { products } from '../catalog/catalog.tables.js';
import { isCurated } from './listAccess.js';
import { saveListItems } from './listItems.js';
import type { CuratedListInput, OperatorItemList } from './lists.schemas.js';
import { itemLists, listItems } from './lists.tables.js';

const MAX_CURATED_LIST_COUNT = 30;

async function replaceItems(transaction: Transaction, listId: string, items: CuratedListInput['items']): Promise<void> {
  const skus = items.map(item => item.sku);
  const rows = await transaction
    .select({ id: products.id, sku: products.sku })
    .from(products)
    .where(inArray(products.sku, skus));
  const productIdsBySku = new Map(rows.map(row => [row.sku, row.id]));
  const resolvedItems = items.map(({ sku, quantity }) => {
    const productId = productIdsBySku.get(sku);
    if (!productId) throw createFieldError('items', `No product has the SKU ${sku}.`);
    return { productId, quantity };
  });
  await transaction.delete(listItems).where(eq(listItems.listId, listId));
  await saveListItems(transaction, listId, resolvedItems);
}

export function listOperatorLists({ database }: ServerContext): Promise<OperatorItemList[]> {
  const items = sql<OperatorItemList['items']>`json_agg(
    json_build_object('sku', ${products.sku}, 'quantity', ${listItems.quantity}) order by ${listItems.position})`;
  return database
    .select({ id: itemLists.id, name: itemLists.name, description: itemLists.description, items })
    .from(itemLists)
    .innerJoin(listItems, eq(listItems.listId, itemLists.id))
    .innerJoin(products, eq(products.id, listItems.productId))
    .where(isCurated)
    .groupBy(itemLists.id)
    .orderBy(itemLists.createdAt, itemLists.id);
}

export function createCuratedList(
  { database, clock }: ServerContext,
  { items, ...values }: CuratedListInput,
): Promise<OperatorItemList> {
  const now = clock.now();
  return runTransaction(database, async transaction => {
    assertBelowLimit(await transaction.$count(itemLists, isCurated), MAX_CURATED_LIST_COUNT, 'curated lists');
    const list = getOnlyRow(
      await transaction
        .insert(itemLists)
        .values({ ...values, createdAt: now, updatedAt: now })
        .returning(),
    );
    await replaceItems(transaction, list.id, items);
    return { ...list, items };
  });
}

export function replaceCuratedList(
  { database, clock }: ServerContext,
  listId: string,
  { items, ...values }: CuratedListInput,
): Promise<OperatorItemList> {
  return runTransaction(database, async transaction => {
    const rows = await transaction
      .update(itemLists)
      .set({ ...values, updatedAt: clock.now() })
      .where(and(eq(itemLists.id, listId), isCurated))
      .returning();
    const list = getRowOrNotFound(rows, 'curated list');
    await replaceItems(transaction, list.id, items);
    return { ...list, items };
  });
}

export async function deleteCuratedList({ database }: ServerContext, listId: string): Promise<void> {
  const rows = await database
    .delete(itemLists)
    .where(and(eq(itemLists.id, listId), isCurated))
    .returning();
  getRowOrNotFound(rows, 'curated list');
}
