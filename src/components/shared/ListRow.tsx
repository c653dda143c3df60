import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

export interface ListRowProps extends Pick<AppPressableProps, 'role' | 'aria-checked' | 'onPress'> {
  title: string;
  /** Small text above the title. */
  caption?: string;
  subtitle?: string;
  /** Shown under the texts, where a wide badge cannot squeeze the title. */
  badge?: ReactNode;
  icon?: IconName;
  /** Draws the icon on a tinted tile. */
  iconTone?: Tone;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  caption,
  subtitle,
  badge,
  icon,
  iconTone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  isDisabled = false,
  accessibilityLabel,
  ...roleProps
}: ListRowProps): ReactElement {
  const enabledColor = isDestructive ? 'error' : 'text';
  const color = isDisabled ? 'textSecondary' : enabledColor;
  const content = (
    <>
      {leading}
      {icon && (iconTone ? <IconTile icon={icon} tone={iconTone} /> : <Icon name={icon} color={color} />)}
      <View style={styles.texts}>
        {!!caption && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        <AppText variant={caption || subtitle || badge ? 'label' : 'bodyLarge'} color={color}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {!!badge && <View style={styles.badge}>{badge}</View>}
      </View>
      {!!value && (
        <AppText color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  return onPress ? (
    <AppPressable
      feedback="dim"
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      {...roleProps}
      style={styles.row}
    >
      {content}
    </AppPressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 50, paddingVertical: 10 },
  texts: { flex: 1, gap: 1 },
  badge: { flexDirection: 'row', marginTop: 2 },
  value: { maxWidth: '45%' },
});
