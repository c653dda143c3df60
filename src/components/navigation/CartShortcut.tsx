import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCanBuy } from '../../hooks/cart/useCanBuy';
import { useCartQuery } from '../../hooks/cart/useCartQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors } from '../../theme/colors';
import { motion } from '../../theme/motion';
import { shadows } from '../../theme/shadows';
import { radii, spacing } from '../../theme/spacing';
import { formatCompactMoney, formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';

const PILL_HEIGHT = 56;
const MAX_SUMMARY_WIDTH = 160;
// Larger amounts are abbreviated, so that three tabs still fit beside the pill at 320 pt.
const MAX_EXACT_AMOUNT_CENTS = 999_999;

/** The pill docked to the right edge: an icon while the cart is empty, which springs open with the first product. */
export function CartShortcut(): ReactElement | null {
  const navigation = useAppNavigation();
  const canBuy = useCanBuy();
  const { data: cart } = useCartQuery();
  const [summaryWidth, setSummaryWidth] = useState(0);
  const lineCount = cart?.lines.length ?? 0;
  const subtotalCents = cart?.subtotalCents ?? 0;
  const targetWidth = lineCount > 0 ? summaryWidth : 0;
  const revealStyle = useAnimatedStyle(() => ({ width: withSpring(targetWidth, motion.layoutSpring) }));

  if (!canBuy) {
    return null;
  }
  const productCount = formatCount(lineCount, 'product');
  return (
    <AppPressable
      feedback="dim"
      aria-label={lineCount > 0 ? `Cart, ${productCount}, ${formatMoney(subtotalCents)}` : 'Cart'}
      onPress={() => navigation.navigate('Cart')}
      style={styles.pill}
    >
      <View style={styles.disc}>
        <Icon name="cart-outline" size={20} color="textInverse" />
      </View>
      <Animated.View aria-hidden style={[styles.reveal, revealStyle]}>
        <View style={styles.measuringFrame}>
          <View style={styles.summary} onLayout={event => setSummaryWidth(event.nativeEvent.layout.width)}>
            <AppText variant="label" weight="bold" color="textInverse" isTabular maxFontSizeMultiplier={1.1}>
              {subtotalCents > MAX_EXACT_AMOUNT_CENTS ? formatCompactMoney(subtotalCents) : formatMoney(subtotalCents)}
            </AppText>
            <AppText variant="caption" color="textInverse" maxFontSizeMultiplier={1.1}>
              {productCount}
            </AppText>
          </View>
        </View>
      </Animated.View>
    </AppPressable>
  );
}

/** The same pill for a screen without the tab bar. */
export function FloatingCartShortcut(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.floating, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      <CartShortcut />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    height: PILL_HEIGHT,
    paddingHorizontal: 9,
    borderTopLeftRadius: PILL_HEIGHT / 2,
    borderBottomLeftRadius: PILL_HEIGHT / 2,
    backgroundColor: colors.success,
    ...shadows.floating,
  },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.translucentWhite,
  },
  reveal: { height: PILL_HEIGHT, overflow: 'hidden' },
  measuringFrame: {
    position: 'absolute',
    width: MAX_SUMMARY_WIDTH,
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summary: { paddingLeft: spacing.sm, paddingRight: 2 },
  floating: { position: 'absolute', right: 0 },
});
