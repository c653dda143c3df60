import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import type { IconName } from '../shared/Icon';
import { IconTile } from '../shared/IconTile';
import { useAnnouncement } from '../shared/useAnnouncement';

interface PanelHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** States the result of a scan. It is announced, because a scan moves no focus. */
export function PanelHeading({ icon, tone, title, subtitle, trailing }: PanelHeadingProps): ReactElement {
  useAnnouncement(`${title}. ${subtitle}`);
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={44} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
