import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';

export interface Consequence {
  icon: IconName;
  text: string;
}

export function ConsequenceList({ consequences }: { consequences: Consequence[] }): ReactElement {
  return (
    <View style={styles.list}>
      {consequences.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <Icon name={icon} size={20} color="textSecondary" />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
