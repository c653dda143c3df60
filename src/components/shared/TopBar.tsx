import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/spacing';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface TopBarProps {
  title: string;
  subtitle?: string;
  /** A tab's bar: a larger title and no back button. */
  isLarge?: boolean;
  /** Replaces the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  titleColor?: ColorName;
}

export function TopBar({ title, subtitle, isLarge = false, leading, actions, titleColor }: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {leading ?? (!isLarge && <BackButton />)}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isLarge ? 'largeTitle' : 'heading'}
          color={titleColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="footnote"
            color={titleColor ?? 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
