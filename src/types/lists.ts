import type { ApiBody, ApiSchema } from './api';

export type ItemList = ApiSchema<'ItemList'>;
export type ItemListSummary = ApiSchema<'ItemListSummary'>;
export type MemberItemList = ApiSchema<'MemberItemList'>;
export type ListItem = ItemList['items'][number];
export type NewList = ApiBody<'createList'>;
export type ListChanges = ApiBody<'updateList'>;
