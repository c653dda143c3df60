import { getOnlyRow, type Database } from '../../src/database/database.js';
import type { Member } from '../../src/features/accounts/accounts.tables.js';
import type { CartItem } from '../../src/features/cart/changeCartLines.js';
import { itemLists, listItems, type ItemListRow } from '../../src/features/lists/lists.tables.js';

/** A personal list of `owner`, or a curated list if `owner` is null. */
export async function createItemList(
  database: Database,
  owner: Member | null,
  { items = [], ...values }: Partial<ItemListRow> & { items?: CartItem[] } = {},
) {
  const defaults = { name: 'Monthly restock', createdAt: new Date(), updatedAt: new Date() };
  const list = getOnlyRow(
    await database
      .insert(itemLists)
      .values({ ...defaults, businessId: owner?.businessId, ownerId: owner?.id, ...values })
      .returning(),
  );
  if (items.length > 0) await database.insert(listItems).values(items.map(item => ({ ...item, listId: list.id })));
  return list;
}
