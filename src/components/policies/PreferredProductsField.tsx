import { type ReactElement, useState } from 'react';
import { formatMoney } from '../../utils/money';
import { FieldError } from '../shared/FieldError';
import { IconButton } from '../shared/IconButton';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';
import { ProductImage } from '../shared/ProductImage';
import { type PickedProduct, ProductPickerSheet } from './ProductPickerSheet';

interface PreferredProductsFieldProps {
  categoryId: string;
  value: PickedProduct[];
  error: string | undefined;
  onChange: (products: PickedProduct[]) => void;
}

export function PreferredProductsField({
  categoryId,
  value,
  error,
  onChange,
}: PreferredProductsFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleProduct(product: PickedProduct): void {
    const otherProducts = value.filter(({ id }) => id !== product.id);
    onChange(otherProducts.length < value.length ? otherProducts : [...value, product]);
  }

  return (
    <>
      <ListGroup
        title="Preferred products"
        footnote={
          value.length > 0
            ? 'Any other product in this category needs approval, and the cart offers a swap.'
            : 'With none chosen, the whole category is marked Preferred.'
        }
      >
        <ListRow icon="plus" iconTone="brand" title="Choose products" onPress={() => setIsPickerOpen(true)} />
        {value.map(product => (
          <ListRow
            key={product.id}
            leading={<ProductImage url={product.imageUrl} size={44} />}
            title={product.title}
            subtitle={formatMoney(product.basePriceCents)}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                label={`Remove ${product.title}`}
                onPress={() => toggleProduct(product)}
              />
            }
          />
        ))}
      </ListGroup>
      {error && <FieldError message={error} />}
      <ProductPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        categoryId={categoryId}
        selection={value}
        onToggle={toggleProduct}
      />
    </>
  );
}
