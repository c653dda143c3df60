import type { ReactElement } from 'react';
import { useAddItemsToCart } from '../../hooks/cart/useAddItemsToCart';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { addListToCart } from '../../services/api/list.service';
import type { ItemList } from '../../types/lists';
import { findItemProblem, getItemTotalCents } from '../../utils/listItems';
import { sumBy } from '../../utils/sumBy';
import { formatCount } from '../../utils/text';
import { SkippedItemsSheet } from '../cart/SkippedItemsSheet';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { StickyFooter } from '../shared/StickyFooter';

export function AddAllFooter({ list }: { list: ItemList }): ReactElement {
  const isOffline = useIsOffline();
  const { addItems, isAdding, skippedItemsSheet } = useAddItemsToCart(() => addListToCart(list.id));
  const availableItems = list.items.filter(item => !findItemProblem(item));
  const skippedCount = list.items.length - availableItems.length;
  return (
    <StickyFooter>
      {skippedCount > 0 && (
        <AppText variant="footnote" color="textSecondary" align="center">
          {formatCount(skippedCount, 'product')} can't be ordered now and will be skipped.
        </AppText>
      )}
      <Button
        label="Add all to cart"
        amountCents={sumBy(availableItems, getItemTotalCents)}
        isLoading={isAdding}
        isDisabled={isOffline}
        onPress={addItems}
      />
      <SkippedItemsSheet {...skippedItemsSheet} />
    </StickyFooter>
  );
}
