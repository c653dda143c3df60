import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCartQuantity } from '../../hooks/cart/useCartQuantity';
import { useOpenProduct } from '../../hooks/catalog/useOpenProduct';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { showToast } from '../../store/toast.store';
import { sizes, spacing } from '../../theme/spacing';
import type { CartLine } from '../../types/cart';
import { formatMoney } from '../../utils/money';
import { NextTierHint } from '../catalog/NextTierHint';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { IconButton } from '../shared/IconButton';
import { ProductImage } from '../shared/ProductImage';
import { QuantityStepper } from '../shared/QuantityStepper';
import { useIsNarrowLayout } from '../shared/useIsNarrowLayout';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';
import { CartLinePrice } from './CartLinePrice';
import { CartLineProblem } from './CartLineProblem';
import { SwapSuggestion } from './SwapSuggestion';

export function CartLineCard({ line }: { line: CartLine }): ReactElement {
  const { product, quantity } = line;
  const { setQuantity } = useCartQuantity(product);
  const openProduct = useOpenProduct();
  const isOffline = useIsOffline();
  const imageSize = useIsNarrowLayout() ? 48 : 60;
  const isStacked = useIsStackedLayout();

  function changeQuantity(nextQuantity: number): void {
    setQuantity(nextQuantity);
    if (nextQuantity === 0) {
      showToast('Removed from your cart', {
        tone: 'neutral',
        action: { label: 'Undo', onPress: () => setQuantity(quantity) },
      });
    }
  }

  function renderAdvice(): ReactElement | null {
    if (line.problem) {
      return <CartLineProblem product={product} problem={line.problem} onChangeQuantity={changeQuantity} />;
    }
    if (isOffline) {
      return null;
    }
    if (line.preferredAlternative) {
      return <SwapSuggestion key={product.id} line={line} alternative={line.preferredAlternative} />;
    }
    return <NextTierHint product={product} quantity={quantity} onChangeQuantity={setQuantity} />;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ProductImage url={product.imageUrl} size={imageSize} />
        <View style={styles.titleRow}>
          <AppPressable feedback="dim" role="link" onPress={() => openProduct(product)} style={styles.title}>
            <AppText variant="label" numberOfLines={isStacked ? 3 : 2}>
              {product.title}
            </AppText>
            <CartLinePrice line={line} />
          </AppPressable>
          <View style={styles.remove}>
            <IconButton
              variant="plain"
              icon="close"
              color="textSecondary"
              label={`Remove ${product.title} from cart`}
              isDisabled={isOffline}
              onPress={() => changeQuantity(0)}
            />
          </View>
        </View>
      </View>
      <View style={[styles.quantityRow, !isStacked && { marginLeft: imageSize + spacing.md }]}>
        {/* The key discards a typed draft when the list recycles this card. */}
        <QuantityStepper
          key={product.id}
          value={quantity}
          onChange={changeQuantity}
          label={product.title}
          isDisabled={isOffline}
        />
        <AppText variant="subheading" isTabular>
          {formatMoney(line.totalCents)}
        </AppText>
      </View>
      {renderAdvice()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  titleRow: { flex: 1, flexDirection: 'row' },
  title: { flex: 1, minHeight: sizes.touchTarget },
  remove: { marginTop: -spacing.md, marginRight: -spacing.md },
  quantityRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
