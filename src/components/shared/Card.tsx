import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radii, spacing } from '../../theme/spacing';
import { AppPressable } from './AppPressable';

export const CARD_PADDING = 14;

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must not contain another control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  return onPress ? (
    <AppPressable onPress={onPress} aria-label={accessibilityLabel} style={[styles.card, style]}>
      {children}
    </AppPressable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: CARD_PADDING,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
