import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { AddedItems } from '../../types/orders';
import { formatCount } from '../../utils/text';
import { Button } from '../shared/Button';
import { ListRow } from '../shared/ListRow';
import { Sheet } from '../shared/Sheet';

interface SkippedItemsSheetProps {
  /** The sheet is open while this is defined. */
  result: AddedItems | undefined;
  onClose: () => void;
}

export function SkippedItemsSheet({ result, onClose }: SkippedItemsSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const addedCount = result?.addedCount ?? 0;
  const skippedItems = result?.skippedItems ?? [];
  return (
    <Sheet
      isOpen={result !== undefined}
      onClose={onClose}
      title={addedCount > 0 ? `${formatCount(addedCount, 'product')} added` : 'Nothing was added'}
      subtitle={`${formatCount(skippedItems.length, 'product')} couldn't go in your cart.`}
      footer={
        addedCount > 0 ? (
          <Button label="Go to cart" trailingIcon="arrow-right" onPress={() => navigation.navigate('Cart')} />
        ) : (
          <Button label="OK" variant="secondary" onPress={onClose} />
        )
      }
    >
      <View>
        {skippedItems.map(item => (
          <ListRow key={item.productId} icon="cart-off" iconTone="warning" title={item.title} subtitle={item.reason} />
        ))}
      </View>
    </Sheet>
  );
}
