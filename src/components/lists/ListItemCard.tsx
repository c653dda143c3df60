import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenProduct } from '../../hooks/catalog/useOpenProduct';
import { spacing } from '../../theme/spacing';
import type { ListItem } from '../../types/lists';
import { findItemProblem, getItemTotalCents } from '../../utils/listItems';
import { formatMoney } from '../../utils/money';
import { getUnitPriceCents } from '../../utils/pricing';
import { formatNumber } from '../../utils/text';
import { NextTierHint } from '../catalog/NextTierHint';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';
import { IconButton } from '../shared/IconButton';
import { ProductImage } from '../shared/ProductImage';
import { QuantityStepper } from '../shared/QuantityStepper';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';

interface ListItemCardProps {
  item: ListItem;
  /** Without it the card is read-only. A quantity of 0 removes the item. */
  onChangeQuantity?: (quantity: number) => void;
}

export function ListItemCard({ item, onChangeQuantity }: ListItemCardProps): ReactElement {
  const { product, quantity } = item;
  const openProduct = useOpenProduct();
  const isStacked = useIsStackedLayout();
  const problem = findItemProblem(item);
  const unitPrice = formatMoney(getUnitPriceCents(product.priceTiers, quantity));
  const total = (
    <AppText variant="subheading" color={problem ? 'textSecondary' : 'text'} isTabular>
      {formatMoney(getItemTotalCents(item))}
    </AppText>
  );

  return (
    <Card style={styles.item}>
      <View style={styles.summary}>
        <AppPressable feedback="dim" role="link" onPress={() => openProduct(product)} style={styles.product}>
          <ProductImage url={product.imageUrl} size={60} />
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={isStacked ? 3 : 2}>
              {product.title}
            </AppText>
            <View style={styles.amounts}>
              <AppText variant="footnote" color="textSecondary">
                {onChangeQuantity ? `${unitPrice} each` : `${formatNumber(quantity)} × ${unitPrice}`}
              </AppText>
              {!onChangeQuantity && total}
            </View>
            {problem && <Badge label={problem} tone="warning" icon="alert-circle-outline" />}
          </View>
        </AppPressable>
        {onChangeQuantity && (
          <View style={styles.corner}>
            <IconButton
              variant="plain"
              icon="close"
              color="textSecondary"
              label={`Remove ${product.title} from the list`}
              onPress={() => onChangeQuantity(0)}
            />
          </View>
        )}
      </View>
      {onChangeQuantity && (
        <View style={[styles.amounts, !isStacked && styles.controls]}>
          {/* The key discards a typed draft when the list recycles this card. */}
          <QuantityStepper key={product.id} value={quantity} onChange={onChangeQuantity} label={product.title} />
          {total}
        </View>
      )}
      {onChangeQuantity && !problem && (
        <NextTierHint product={product} quantity={quantity} onChangeQuantity={onChangeQuantity} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, marginBottom: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row' },
  product: { flex: 1, flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  corner: { marginTop: -spacing.md, marginRight: -spacing.md },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  controls: { marginLeft: 60 + spacing.md },
});
