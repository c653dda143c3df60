import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery, type Executor } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { timeCursorSchema } from '../../http/timeCursor.js';
import { members } from '../accounts/accounts.tables.js';
import type { CartItem } from '../cart/changeCartLines.js';
import { products } from '../catalog/catalog.tables.js';
import { getImageUrl } from '../catalog/imageUrls.js';
import { listProductSummaries } from '../catalog/productSummaries.js';
import { canManageList, isCurated, isOwnOrShared, isVisibleList } from './listAccess.js';
import type { ItemList, ItemListSummary, ListQuery, MemberItemList } from './lists.schemas.js';
import { itemLists, listItems } from './lists.tables.js';

const PREVIEW_IMAGE_COUNT = 4;

const isItemOfList = eq(listItems.listId, itemLists.id);

const summaryColumns = {
  id: itemLists.id,
  kind: sql<ItemListSummary['kind']>`case
    when ${isCurated} then 'curated' when ${itemLists.shared} then 'shared' else 'personal' end`,
  name: itemLists.name,
  description: itemLists.description,
  ownerId: itemLists.ownerId,
  ownerName: members.displayName,
  itemCount: sql<number>`(select count(*)::int from ${listItems} where ${isItemOfList})`,
  imageUrls: sql`array(
    select ${products.imageIds}[1] from ${listItems} join ${products} on ${products.id} = ${listItems.productId}
    where ${isItemOfList} order by ${listItems.position} limit ${PREVIEW_IMAGE_COUNT})`.mapWith(
    (imageIds: (string | null)[]) => imageIds.map(imageId => imageId && getImageUrl(imageId, 'tile')),
  ),
  updatedAt: itemLists.updatedAt,
};

const isListOwner = eq(members.id, itemLists.ownerId);

const getCuratedQuery = definePreparedQuery(executor =>
  executor
    .select(summaryColumns)
    .from(itemLists)
    .leftJoin(members, isListOwner)
    .where(isCurated)
    .orderBy(itemLists.createdAt, itemLists.id)
    .prepare('list_curated_lists'),
);

export function listCuratedLists(executor: Executor): Promise<ItemListSummary[]> {
  return getCuratedQuery(executor).execute();
}

const selectProductQuantity = (productId: string | undefined): SQL<number | null> =>
  sql`(select ${listItems.quantity} from ${listItems} where ${isItemOfList} and ${listItems.productId} = ${productId ?? null})`;

export async function listMemberLists(
  { database, member }: MemberContext,
  { productId, limit, cursor }: ListQuery,
): Promise<Page<MemberItemList>> {
  const key = decodeCursor(cursor, timeCursorSchema);
  const rows = await database
    .select({ ...summaryColumns, createdAt: itemLists.createdAt, productQuantity: selectProductQuantity(productId) })
    .from(itemLists)
    .leftJoin(members, isListOwner)
    .where(and(isOwnOrShared(member), key && sql`(${itemLists.createdAt}, ${itemLists.id}) < (${key[0]}, ${key[1]})`))
    .orderBy(desc(itemLists.createdAt), desc(itemLists.id))
    .limit(limit + 1);
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

/** The list with its stored items, or 404 if the member cannot see it. */
export async function getVisibleList(
  { database, member }: MemberContext,
  listId: string,
): Promise<ItemListSummary & { items: CartItem[] }> {
  const items = sql<CartItem[]>`(
    select coalesce(json_agg(json_build_object('productId', ${listItems.productId}, 'quantity', ${listItems.quantity})
      order by ${listItems.position}), '[]')
    from ${listItems} where ${isItemOfList})`;
  const rows = await database
    .select({ ...summaryColumns, items })
    .from(itemLists)
    .leftJoin(members, isListOwner)
    .where(isVisibleList(member, listId));
  return getRowOrNotFound(rows, 'list');
}

export async function readList(context: MemberContext, listId: string): Promise<ItemList> {
  const list = await getVisibleList(context, listId);
  const productIds = list.items.map(item => item.productId);
  const summaries = await listProductSummaries(context.database, context, productIds);
  const productsById = new Map(summaries.map(product => [product.id, product]));
  const items = list.items.flatMap(({ productId, quantity }) => {
    const product = productsById.get(productId);
    return product ? [{ product, quantity }] : [];
  });
  return { ...list, items, canManage: canManageList(context.member, list) };
}
