import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { TextLink } from './TextLink';

export interface SectionTitleProps {
  title: string;
  subtitle?: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
  /** For a section inside a card or a detail page. */
  isSmall?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, subtitle, action, isSmall = false, style }: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.titles}>
        <AppText role="heading" variant={isSmall ? 'subheading' : 'heading'}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
