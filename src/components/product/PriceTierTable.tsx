import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import type { PriceTier, ProductSummary } from '../../types/catalog';
import { formatMoney } from '../../utils/money';
import { getCurrentTier, getSavingPercent } from '../../utils/pricing';
import { formatNumber } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { ChoiceCard } from '../shared/ChoiceCard';
import { SectionTitle } from '../shared/SectionTitle';

interface PriceTierTableProps {
  product: ProductSummary;
  quantity: number;
  isDisabled: boolean;
  onChangeQuantity: (quantity: number) => void;
}

function formatQuantityRange(tier: PriceTier, nextTier: PriceTier | undefined): string {
  const minimum = formatNumber(tier.minQty);
  if (!nextTier) {
    return `${minimum}+`;
  }
  return nextTier.minQty - 1 === tier.minQty ? minimum : `${minimum}–${formatNumber(nextTier.minQty - 1)}`;
}

/** Tier cards that set the quantity, or the plain price of a product that has one tier. */
export function PriceTierTable({ product, quantity, isDisabled, onChangeQuantity }: PriceTierTableProps): ReactElement {
  const { priceTiers, basePriceCents } = product;
  const currentTier = getCurrentTier(priceTiers, quantity);
  if (priceTiers.length === 1) {
    return (
      <AppText color="textSecondary">
        <AppText variant="largeTitle" isTabular>
          {formatMoney(currentTier.unitPriceCents)}
        </AppText>{' '}
        each
        {currentTier.unitPriceCents < basePriceCents && `, usually ${formatMoney(basePriceCents)}`}
      </AppText>
    );
  }
  return (
    <View style={styles.table}>
      <SectionTitle isSmall title="Volume prices" />
      <View role="radiogroup" aria-label="Volume prices" style={styles.cards}>
        {priceTiers.map((tier, index) => {
          const range = formatQuantityRange(tier, priceTiers[index + 1]);
          const price = formatMoney(tier.unitPriceCents);
          const savingPercent = getSavingPercent(basePriceCents, tier.unitPriceCents);
          return (
            <ChoiceCard
              key={tier.minQty}
              accessibilityLabel={`${range} at ${price} each${savingPercent > 0 ? `, save ${savingPercent}%` : ''}`}
              isChecked={tier === currentTier && !isDisabled}
              isDisabled={isDisabled || tier.minQty > product.stock}
              onPress={() => onChangeQuantity(tier.minQty)}
              style={[styles.card, priceTiers.length % 2 === 0 && styles.halfWidthCard]}
            >
              {savingPercent > 0 && (
                <View style={styles.ribbon}>
                  <AppText variant="caption" weight="semiBold" color="textInverse" maxFontSizeMultiplier={1.2}>
                    Save {savingPercent}%
                  </AppText>
                </View>
              )}
              <AppText variant="footnote" color="textSecondary">
                {range}
              </AppText>
              <View style={styles.priceRow}>
                <AppText variant="subheading" isTabular>
                  {price}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  each
                </AppText>
              </View>
            </ChoiceCard>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 10 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flex: 0, flexGrow: 1, flexBasis: 'auto', minWidth: '30%', gap: 0, paddingTop: 26, paddingRight: spacing.xs },
  halfWidthCard: { minWidth: '48%' },
  ribbon: {
    position: 'absolute',
    top: -1.5,
    left: -1.5,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderTopLeftRadius: radii.button,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.success,
  },
  priceRow: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
