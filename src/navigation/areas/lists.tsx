import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Stack } from '../navigators';

export type ListsParamList = {
  Lists: undefined;
  ListDetail: { listId: string };
  Reviews: { productId: string };
  ReviewEditor: { productId: string };
};

export const LISTS_LINK_PATHS: PathConfigMap<ListsParamList> = {
  Lists: 'lists',
};

export function renderListsScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
