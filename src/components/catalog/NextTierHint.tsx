import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import type { ProductSummary } from '../../types/catalog';
import { formatMoney } from '../../utils/money';
import { getNextTier, getUnitPriceCents } from '../../utils/pricing';
import { formatNumber } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { TextLink } from '../shared/TextLink';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';

interface NextTierHintProps {
  product: Pick<ProductSummary, 'priceTiers' | 'stock'>;
  quantity: number;
  onChangeQuantity: (quantity: number) => void;
}

export function NextTierHint({ product, quantity, onChangeQuantity }: NextTierHintProps): ReactElement | null {
  const isStacked = useIsStackedLayout();
  const nextTier = getNextTier(product.priceTiers, quantity, product.stock);
  if (!nextTier) {
    return null;
  }
  const totalSavingCents =
    quantity * getUnitPriceCents(product.priceTiers, quantity) - nextTier.minQty * nextTier.unitPriceCents;
  return (
    <View style={styles.hint}>
      <Icon name="trending-down" size={18} color="success" />
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={!isStacked && styles.message}>
          <AppText variant="footnote" color="success">
            Add {formatNumber(nextTier.minQty - quantity)} more to pay {formatMoney(nextTier.unitPriceCents)} each
          </AppText>
          {totalSavingCents > 0 && (
            <AppText variant="footnote" weight="bold" color="success">
              {formatMoney(totalSavingCents)} less in total
            </AppText>
          )}
        </View>
        <TextLink
          label={`Make it ${formatNumber(nextTier.minQty)}`}
          color="success"
          onPress={() => onChangeQuantity(nextTier.minQty)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.notice,
    backgroundColor: colors.successTint,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedBody: { flex: 1, gap: spacing.xs },
  message: { flex: 1 },
});
