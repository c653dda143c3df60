import type { ItemList, ListItem, MemberItemList } from '../../src/types/lists';

export function buildListSummary(overrides: Partial<MemberItemList> = {}): MemberItemList {
  return {
    id: 'list-1',
    kind: 'personal',
    name: 'Print room',
    description: null,
    ownerId: 'list-owner',
    ownerName: 'Demo Buyer',
    itemCount: 0,
    imageUrls: [],
    updatedAt: '2027-01-05T10:00:00.000Z',
    productQuantity: null,
    ...overrides,
  };
}

export function buildList(items: ListItem[] = [], overrides: Partial<ItemList> = {}): ItemList {
  return { ...buildListSummary({ itemCount: items.length }), items, canManage: true, ...overrides };
}
