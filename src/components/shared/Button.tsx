import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radii, sizes, spacing } from '../../theme/spacing';
import { formatMoney } from '../../utils/money';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useIsNarrowLayout } from './useIsNarrowLayout';
import { useIsStackedLayout } from './useIsStackedLayout';

const VARIANT_COLORS = {
  primary: { content: 'textInverse', fill: 'brand', border: 'brand' },
  secondary: { content: 'text', fill: 'surface', border: 'outlineLight' },
  tinted: { content: 'brandText', fill: 'brandTintLight', border: 'brand' },
  success: { content: 'textInverse', fill: 'success', border: 'success' },
  destructive: { content: 'textInverse', fill: 'error', border: 'error' },
  text: { content: 'brandText', fill: 'transparent', border: 'transparent' },
} as const satisfies Record<string, Record<'content' | 'fill' | 'border', ColorName>>;
const DISABLED_COLORS = { content: 'textSecondary', fill: 'divider', border: 'divider' } as const;
const SIZE_HEIGHTS = { large: sizes.button, medium: sizes.touchTarget, small: 36 } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof SIZE_HEIGHTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shown before the label: "$720.00 | Go to checkout". */
  amountCents?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  amountCents,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { content, fill, border } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const textVariant = size === 'large' ? 'subheading' : 'label';
  const amount = amountCents === undefined ? undefined : formatMoney(amountCents);
  const minHeight = SIZE_HEIGHTS[size];
  const isAmountStacked = useIsStackedLayout() && amount !== undefined;
  const isTrailingIconHidden = useIsNarrowLayout() && amount !== undefined;
  return (
    <AppPressable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? (amount ? `${label}, ${amount}` : label)}
      hitSlop={Math.max(0, (sizes.touchTarget - minHeight) / 2)}
      style={[
        styles.button,
        { minHeight },
        variant !== 'text' && { backgroundColor: colors[fill], borderColor: colors[border] },
        size === 'small' && styles.small,
        variant === 'primary' && !isDisabled && shadows.brand,
        style,
      ]}
    >
      <View style={[styles.content, isAmountStacked && styles.stacked, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={content} />}
        {amount && (
          <>
            <AppText variant={isAmountStacked ? 'label' : textVariant} color={content} isTabular>
              {amount}
            </AppText>
            {!isAmountStacked && <View style={[styles.separator, { backgroundColor: colors[content] }]} />}
          </>
        )}
        <AppText variant={textVariant} color={content} align="center" style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && !isTrailingIconHidden && <Icon name={trailingIcon} size={20} color={content} />}
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  small: { borderRadius: radii.control },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  stacked: { flexDirection: 'column-reverse', gap: 0 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  separator: { width: 1, height: 20, marginHorizontal: 6, opacity: 0.4 },
});
