import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { SectionTitle, type SectionTitleProps } from '../shared/SectionTitle';

interface HomeSectionProps extends Pick<SectionTitleProps, 'title' | 'subtitle'> {
  onSeeAll?: () => void;
  /** Draws a tinted band from edge to edge of the screen. */
  isHighlighted?: boolean;
  children?: ReactNode;
}

export function HomeSection({
  title,
  subtitle,
  onSeeAll,
  isHighlighted = false,
  children,
}: HomeSectionProps): ReactElement {
  return (
    <View style={[styles.section, isHighlighted && styles.highlighted]}>
      <SectionTitle
        title={title}
        subtitle={subtitle}
        action={onSeeAll && { label: 'See all', accessibilityLabel: `See all: ${title}`, onPress: onSeeAll }}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  highlighted: {
    marginHorizontal: -spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.brandTint,
  },
});
