import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldFrameProps {
  label: string;
  /** Shown opposite the label, such as "Forgot password?" or a character count. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

/** The label, outline, hint and error that every kind of field shares. */
export function FieldFrame({
  label,
  labelAccessory,
  hint,
  error,
  isFocused,
  isDisabled,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="footnote" weight="semiBold" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {labelAccessory}
      </View>
      <View
        style={[styles.outline, isFocused && styles.focused, !!error && styles.invalid, isDisabled && styles.disabled]}
      >
        {children}
      </View>
      <FieldError message={error} />
      {!!hint && !error && (
        <AppText variant="footnote" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand, outlineStyle: 'solid', outlineWidth: 3, outlineColor: colors.brandTint },
  invalid: { borderColor: colors.error, outlineColor: colors.errorTint },
  disabled: { borderColor: colors.outlineLight, backgroundColor: colors.neutralTint },
});
