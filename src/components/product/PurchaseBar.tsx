import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PurchaseQuantity } from '../../hooks/cart/usePurchaseQuantity';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { ProductSummary } from '../../types/catalog';
import { getAvailability } from '../../utils/availability';
import { formatMoney } from '../../utils/money';
import { getUnitPriceCents } from '../../utils/pricing';
import { formatNumber } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Button, type ButtonProps } from '../shared/Button';
import { QuantityStepper } from '../shared/QuantityStepper';
import { StickyFooter } from '../shared/StickyFooter';

// The width of everything in the row except the amount, and of one character of the amount, at 100% text size.
const FIXED_CONTENT_WIDTH = 298;
const AMOUNT_CHARACTER_WIDTH = 10;

interface PurchaseBarProps {
  product: ProductSummary;
  purchase: PurchaseQuantity;
}

export function PurchaseBar({ product, purchase }: PurchaseBarProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isOffline = useIsOffline();
  const { quantity, isInCart } = purchase;
  const isAvailable = getAvailability(product) === 'available';
  const isDisabled = !isAvailable || isOffline;
  const totalCents = quantity * getUnitPriceCents(product.priceTiers, quantity);
  const total = formatMoney(totalCents);
  const doesAmountFitButton = (FIXED_CONTENT_WIDTH + total.length * AMOUNT_CHARACTER_WIDTH) * fontScale <= width;
  const action: ButtonProps = isInCart
    ? { label: 'View cart', variant: 'success', onPress: () => navigation.navigate('Cart') }
    : { label: 'Add to cart', isDisabled, onPress: purchase.addToCart };

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <StickyFooter>
        {isAvailable && !doesAmountFitButton && (
          <View style={styles.totalRow}>
            <AppText color="textSecondary">Total for {formatNumber(quantity)}</AppText>
            <AppText variant="subheading" isTabular>
              {total}
            </AppText>
          </View>
        )}
        <View style={styles.row}>
          <QuantityStepper
            size="large"
            label={product.title}
            value={quantity}
            onChange={purchase.changeQuantity}
            min={isInCart ? 0 : 1}
            isRemovable={isInCart}
            isLive={!isInCart}
            isDisabled={isDisabled}
          />
          <Button
            {...action}
            amountCents={isAvailable && doesAmountFitButton ? totalCents : undefined}
            style={styles.button}
          />
        </View>
      </StickyFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  totalRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
