import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radii, sizes } from '../../theme/spacing';
import { AppPressable } from './AppPressable';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'plain' | 'filled';
  color?: ColorName;
  count?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
  count = 0,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <AppPressable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color ?? (variant === 'filled' ? 'textInverse' : 'text')} />
      <CountBadge count={count} style={styles.count} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { backgroundColor: colors.surface, ...shadows.control },
  filled: { backgroundColor: colors.brand },
  disabled: { opacity: 0.4 },
  count: { position: 'absolute', top: -5, right: -5, borderWidth: 1.5, borderColor: colors.surface },
});
