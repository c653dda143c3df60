import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';

interface AmountRowProps {
  label: string;
  amount: string;
  color?: ColorName;
  isTotal?: boolean;
}

export function AmountRow({ label, amount, color, isTotal = false }: AmountRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant={isTotal ? 'subheading' : 'body'} color={color} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'subheading' : 'label'} color={color} isTabular>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
