import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDebouncedValue } from '../../hooks/core/useDebouncedValue';
import { useProductSearchQuery } from '../../hooks/search/useProductSearchQuery';
import type { ProductSummary } from '../../types/catalog';
import { formatMoney } from '../../utils/money';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { ChoiceRow } from '../shared/ChoiceRow';
import type { SheetVisibility } from '../shared/FormSheet';
import { ListSkeleton } from '../shared/ListSkeleton';
import { ProductImage } from '../shared/ProductImage';
import { QueryView } from '../shared/QueryView';
import { Sheet } from '../shared/Sheet';
import { TextField } from '../shared/TextField';

export type PickedProduct = Pick<ProductSummary, 'id' | 'title' | 'imageUrl' | 'basePriceCents'>;

interface ProductChoicesProps {
  categoryId: string;
  selection: PickedProduct[];
  onToggle: (product: PickedProduct) => void;
}

export function ProductPickerSheet({
  isOpen,
  onClose,
  ...choices
}: SheetVisibility & ProductChoicesProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Preferred products"
      subtitle={`${choices.selection.length} selected`}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ProductChoices {...choices} />
    </Sheet>
  );
}

function ProductChoices({ categoryId, selection, onToggle }: ProductChoicesProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useProductSearchQuery({ categoryId, query: useDebouncedValue(searchText.trim()) || undefined });
  const products = query.data?.pages.flatMap(page => page.items) ?? [];

  return (
    <>
      <TextField
        label="Search this category"
        icon="magnify"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query} isCompact skeleton={<ListSkeleton rowCount={5} rowHeight={56} />}>
        {() => (
          <View>
            {products.map(product => (
              <ChoiceRow
                key={product.id}
                role="checkbox"
                leading={<ProductImage url={product.imageUrl} size={44} />}
                title={product.title}
                subtitle={formatMoney(product.basePriceCents)}
                isChecked={selection.some(({ id }) => id === product.id)}
                onPress={() => onToggle(product)}
              />
            ))}
            {products.length === 0 && <AppText color="textSecondary">Nothing in this category matches.</AppText>}
            {query.hasNextPage && (
              <Button
                label="Show more"
                variant="text"
                isLoading={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </View>
        )}
      </QueryView>
    </>
  );
}
