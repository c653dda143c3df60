import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCanBuy } from '../../hooks/cart/useCanBuy';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import type { ProductSummary } from '../../types/catalog';
import { getAvailability } from '../../utils/availability';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Icon } from '../shared/Icon';
import { QuantityStepper } from '../shared/QuantityStepper';

const CONTROL_HEIGHT = 40;
const UNAVAILABLE_STATES = {
  blocked: { icon: 'cancel', label: "Can't be added" },
  discontinued: { icon: 'archive-off-outline', label: 'Discontinued' },
  needsCredential: { icon: 'card-account-details-outline', label: 'Credential only' },
  outOfStock: { icon: 'package-variant-remove', label: 'Out of stock' },
} as const;

interface TileCartControlProps {
  product: ProductSummary;
  quantity: number;
  onChangeQuantity: (quantity: number) => void;
}

/** ADD, the stepper and the unavailable label have one size, so switching between them shifts nothing. */
export function TileCartControl({ product, quantity, onChangeQuantity }: TileCartControlProps): ReactElement | null {
  const availability = getAvailability(product);
  if (!useCanBuy()) {
    return null;
  }
  if (availability !== 'available') {
    const { icon, label } = UNAVAILABLE_STATES[availability];
    return (
      <View style={[styles.control, styles.unavailable]}>
        <Icon name={icon} size={15} color="textSecondary" />
        <AppText
          variant="caption"
          weight="semiBold"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.1}
          style={styles.unavailableLabel}
        >
          {label}
        </AppText>
      </View>
    );
  }
  return quantity === 0 ? (
    <Button
      label="ADD"
      accessibilityLabel={`Add ${product.title}`}
      variant="tinted"
      size="small"
      onPress={() => onChangeQuantity(1)}
      style={styles.control}
    />
  ) : (
    <QuantityStepper
      label={product.title}
      value={quantity}
      onChange={onChangeQuantity}
      isRemovable
      style={styles.stepper}
    />
  );
}

const styles = StyleSheet.create({
  control: { width: '100%', height: CONTROL_HEIGHT, borderRadius: radii.control },
  stepper: { width: '100%' },
  unavailable: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.neutralTint,
  },
  unavailableLabel: { flexShrink: 1 },
});
