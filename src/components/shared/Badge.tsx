import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, type Tone, tones } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** `dashed` marks an order status; `filled` is white text on the tone's dark color. */
  variant?: 'solid' | 'dashed' | 'filled';
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, variant = 'solid', style }: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const contentColor = variant === 'filled' ? 'textInverse' : foreground;
  const toneStyle = {
    backgroundColor: colors[variant === 'filled' ? foreground : background],
    borderColor: colors[foreground],
  };
  // The outer row keeps the badge at its content's width in a column, and centered in a row.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, toneStyle, variant === 'dashed' && styles.dashed]}>
        {icon && <Icon name={icon} size={14} color={contentColor} />}
        <AppText variant="caption" weight="semiBold" color={contentColor} numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderRadius: radii.control, paddingVertical: 5 },
  label: { flexShrink: 1 },
});
