import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCanBuy } from '../../hooks/cart/useCanBuy';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useListItemChanges } from '../../hooks/lists/useListMutations';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { showToast } from '../../store/toast.store';
import { spacing } from '../../theme/spacing';
import type { ItemList, ListItem } from '../../types/lists';
import { applyItemChanges } from '../../utils/listItems';
import { EmptyState } from '../shared/EmptyState';
import { ListScrollView } from '../shared/ListScrollView';
import { ScrollContent } from '../shared/ScrollContent';
import { useContentBottomPadding } from '../shared/useContentBottomPadding';
import { useRefreshControl } from '../shared/useRefreshControl';
import { AddAllFooter } from './AddAllFooter';
import { ListHeading } from './ListHeading';
import { ListItemCard } from './ListItemCard';

interface ListContentProps {
  storedList: ItemList;
  onRefresh: () => Promise<unknown>;
}

export function ListContent({ storedList, onRefresh }: ListContentProps): ReactElement {
  const navigation = useAppNavigation();
  const canBuy = useCanBuy();
  const isEditable = !useIsOffline() && storedList.kind !== 'curated';
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding();
  const { pendingChanges, changeItem } = useListItemChanges(storedList.id);
  const list = { ...storedList, items: applyItemChanges(storedList.items, pendingChanges) };

  function changeQuantity(item: ListItem, quantity: number): void {
    changeItem({ ...item, quantity });
    if (quantity === 0) {
      showToast('Removed from the list', {
        tone: 'neutral',
        action: { label: 'Undo', onPress: () => changeItem(item) },
      });
    }
  }

  if (list.items.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <ListHeading list={list} />
        <EmptyState
          illustration="lists"
          title="Nothing here yet"
          message="Open a product and tap the list button at the top to add it."
          action={{ label: 'Find products', icon: 'magnify', onPress: () => navigation.navigate('Search') }}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <FlashList
        data={list.items}
        keyExtractor={item => item.product.id}
        renderItem={({ item }) => (
          <ListItemCard
            item={item}
            onChangeQuantity={isEditable ? quantity => changeQuantity(item, quantity) : undefined}
          />
        )}
        ListHeaderComponent={<ListHeading list={list} />}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderScrollComponent={ListScrollView}
        contentContainerStyle={StyleSheet.flatten([styles.content, !canBuy && { paddingBottom }])}
      />
      {canBuy && <AddAllFooter list={list} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
