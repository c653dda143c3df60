import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Icon, type IconName } from '../shared/Icon';
import { IconTile } from '../shared/IconTile';

interface PolicyCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
  children?: ReactNode;
}

/** A policy, an approval rule or a cost centre. A tap opens its form. */
export function PolicyCard({ icon, tone, title, subtitle, onPress, children }: PolicyCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
