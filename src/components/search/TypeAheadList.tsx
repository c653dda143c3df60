import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useOpenProduct } from '../../hooks/catalog/useOpenProduct';
import { useSuggestionsQuery } from '../../hooks/search/useSuggestionsQuery';
import type { Category } from '../../types/catalog';
import { formatMoney } from '../../utils/money';
import { getUnitPriceCents } from '../../utils/pricing';
import { PolicyBadge } from '../catalog/PolicyBadge';
import { Icon } from '../shared/Icon';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';
import { ProductImage } from '../shared/ProductImage';

interface TypeAheadListProps {
  prefix: string;
  onSelectQuery: (query: string) => void;
  onSelectCategory: (category: Category) => void;
}

/** The first row searches for the typed text, so the list is usable while suggestions load or fail. */
export function TypeAheadList({ prefix, onSelectQuery, onSelectCategory }: TypeAheadListProps): ReactElement {
  const openProduct = useOpenProduct();
  const { queries = [], categories = [], products = [] } = useSuggestionsQuery(prefix).data ?? {};
  return (
    <>
      <ListGroup>
        <ListRow icon="magnify" title={`Search for “${prefix}”`} onPress={() => onSelectQuery(prefix)} />
        {queries
          .filter(query => query !== prefix.toLowerCase())
          .map(query => (
            <ListRow
              key={query}
              leading={<Icon name="magnify" color="outline" />}
              title={query}
              hasChevron={false}
              onPress={() => onSelectQuery(query)}
            />
          ))}
        {categories.map(category => (
          <ListRow
            key={category.id}
            leading={<Icon name="view-grid-outline" color="outline" />}
            title={category.name}
            value="Category"
            onPress={() => onSelectCategory(category)}
          />
        ))}
      </ListGroup>
      {products.length > 0 && (
        <ListGroup title="Products">
          {products.map(product => (
            <ListRow
              key={product.id}
              leading={<ProductImage url={product.imageUrl} size={46} />}
              title={product.title}
              subtitle={`${formatMoney(getUnitPriceCents(product.priceTiers, 1))} · ${product.brand ?? product.category}`}
              trailing={product.policyStatus === 'blocked' && <PolicyBadge status="blocked" />}
              onPress={() => {
                Keyboard.dismiss();
                openProduct(product);
              }}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
