import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { Cart } from '../../types/cart';
import { ListScrollView } from '../shared/ListScrollView';
import { useRefreshControl } from '../shared/useRefreshControl';
import { ApprovalNotice } from './ApprovalNotice';
import { CartLineCard } from './CartLineCard';
import { ClearCartButton } from './ClearCartButton';
import { RemovedLinesNotice } from './RemovedLinesNotice';

interface CartLineListProps {
  cart: Cart;
  onRefresh: () => Promise<unknown>;
}

export function CartLineList({ cart, onRefresh }: CartLineListProps): ReactElement {
  const hasNotices = cart.notices.length > 0 || cart.approvalReasons.length > 0;
  return (
    <FlashList
      data={cart.lines}
      keyExtractor={line => line.productId}
      renderItem={({ item }) => <CartLineCard line={item} />}
      ListHeaderComponent={
        <View style={hasNotices && styles.notices}>
          <RemovedLinesNotice notices={cart.notices} />
          <ApprovalNotice reasons={cart.approvalReasons} />
        </View>
      }
      ListFooterComponent={cart.lines.length > 1 ? <ClearCartButton lineCount={cart.lines.length} /> : null}
      refreshControl={useRefreshControl(onRefresh)}
      // A notice that appears must come into view, not stay above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderScrollComponent={ListScrollView}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  notices: { gap: spacing.md, marginBottom: spacing.md },
});
