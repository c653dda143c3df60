import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { ProductSummary } from '../../types/catalog';
import { formatMoney } from '../../utils/money';
import { getUnitPriceCents } from '../../utils/pricing';
import { AppPressable, type AppPressableProps } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { ProductImage } from '../shared/ProductImage';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';
import { PolicyBadge } from './PolicyBadge';

interface ProductSummaryRowProps extends Pick<AppPressableProps, 'role' | 'aria-checked' | 'onPress'> {
  product: ProductSummary;
  /** Selects the price tier. */
  quantity?: number;
  trailing: ReactElement;
}

export function ProductSummaryRow({
  product,
  quantity = 1,
  trailing,
  ...pressProps
}: ProductSummaryRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <AppPressable feedback="dim" {...pressProps} style={styles.row}>
      <ProductImage url={product.imageUrl} size={isStacked ? 44 : 60} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={isStacked ? 3 : 2}>
          {product.title}
        </AppText>
        <View style={styles.priceRow}>
          <AppText variant="footnote" color="textSecondary">
            <AppText variant="label" weight="bold" isTabular>
              {formatMoney(getUnitPriceCents(product.priceTiers, quantity))}
            </AppText>
            {!!product.unitLabel && ` · ${product.unitLabel}`}
          </AppText>
          <PolicyBadge status={product.policyStatus} />
        </View>
      </View>
      {trailing}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1, gap: 2 },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
