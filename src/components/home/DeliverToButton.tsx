import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCartSelector } from '../../hooks/cart/useCartQuery';
import { sizes, spacing } from '../../theme/spacing';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { DeliverToSheet } from '../addresses/DeliverToSheet';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';

export function DeliverToButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const address = useCartSelector(cart => cart.address);
  return (
    <>
      <AppPressable feedback="dim" onPress={() => setIsOpen(true)} style={styles.button}>
        <Icon name="map-marker" size={16} color="textInverse" />
        <AppText color="textInverse" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          {address ? `Deliver to ${address.label}` : 'Delivery address'}
        </AppText>
        <Icon name="chevron-down" size={18} color="textInverse" />
      </AppPressable>
      <DeliverToSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginTop: -10,
    marginBottom: -spacing.md,
  },
  label: { flexShrink: 1 },
});
