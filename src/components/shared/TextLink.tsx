import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/spacing';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** An inline action such as "See all". Negative margins keep its 44 pt target from enlarging the row. */
export function TextLink({
  label,
  onPress,
  icon,
  color = 'brandText',
  isDisabled = false,
  accessibilityLabel,
}: TextLinkProps): ReactElement {
  const contentColor = isDisabled ? 'textSecondary' : color;
  return (
    <AppPressable
      feedback="dim"
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel ?? label}
      style={styles.link}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="label" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
});
