import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListDetailScreen } from '../../screens/lists/ListDetailScreen';
import { ListsScreen } from '../../screens/lists/ListsScreen';
import { ReviewEditorScreen } from '../../screens/reviews/ReviewEditorScreen';
import { ReviewsScreen } from '../../screens/reviews/ReviewsScreen';
import { Stack } from '../navigators';
import type { ListsParamList } from '../routes';

export const LISTS_LINK_PATHS: PathConfigMap<ListsParamList> = {
  Lists: 'lists',
  ListDetail: 'lists/:listId',
};

export function renderListsScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Lists" component={ListsScreen} />
      <Stack.Screen name="ListDetail" component={ListDetailScreen} />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
    </Stack.Group>
  );
}
