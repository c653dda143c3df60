import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCartMutation } from '../../hooks/cart/useCartMutation';
import { swapCartLine } from '../../services/api/cart.service';
import { getErrorMessage } from '../../services/core/apiError';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import type { CartLine } from '../../types/cart';
import type { ProductSummary } from '../../types/catalog';
import { formatMoney } from '../../utils/money';
import { getUnitPriceCents } from '../../utils/pricing';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { FieldError } from '../shared/FieldError';
import { ProductImage } from '../shared/ProductImage';

interface SwapSuggestionProps {
  line: CartLine;
  alternative: ProductSummary;
}

export function SwapSuggestion({ line, alternative }: SwapSuggestionProps): ReactElement {
  const swapLine = useCartMutation(() => swapCartLine(line.productId, alternative.id));
  return (
    <>
      <View style={styles.suggestion}>
        <ProductImage url={alternative.imageUrl} size={44} />
        <View style={styles.texts}>
          <AppText variant="caption" weight="semiBold" color="success">
            Your business prefers
          </AppText>
          <AppText variant="footnote" weight="semiBold" numberOfLines={2}>
            {alternative.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatMoney(getUnitPriceCents(alternative.priceTiers, line.quantity))} each
          </AppText>
        </View>
        <Button
          label="Swap"
          accessibilityLabel={`Swap for ${alternative.title}`}
          variant="tinted"
          size="small"
          isLoading={swapLine.isPending}
          onPress={swapLine.mutate}
        />
      </View>
      {swapLine.isError && <FieldError message={getErrorMessage(swapLine.error)} />}
    </>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.notice,
    backgroundColor: colors.neutralTint,
  },
  texts: { flex: 1 },
});
