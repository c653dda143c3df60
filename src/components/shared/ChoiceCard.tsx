import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { AppPressable } from './AppPressable';

interface ChoiceCardProps {
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** One of a row of outlined radio options, such as a price tier or a delivery speed. */
export function ChoiceCard({
  isChecked,
  onPress,
  children,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ChoiceCardProps): ReactElement {
  return (
    <AppPressable
      role="radio"
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isChecked && styles.checked, style]}
    >
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 2,
    padding: spacing.md - 2,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brandTintLight },
});
