import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/spacing';
import { formatMoney } from '../../utils/money';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { ProgressBar } from '../shared/ProgressBar';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';

interface SpendRowProps {
  name: string;
  cents: number;
  /** Follows the amount, such as its share of the total. */
  detail: string;
  fraction: number;
  color?: ColorName;
  onPress: () => void;
  children?: ReactNode;
}

export function SpendRow({ name, cents, detail, fraction, color, onPress, children }: SpendRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <AppPressable feedback="dim" onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2} style={isStacked ? styles.wrappingName : styles.name}>
          {name}
        </AppText>
        <View style={styles.amounts}>
          <AppText variant="label" isTabular>
            {formatMoney(cents)}
          </AppText>
          <AppText variant="caption" color="textSecondary" isTabular>
            {detail}
          </AppText>
        </View>
      </View>
      <ProgressBar fraction={fraction} color={color} />
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: 6, paddingVertical: 6 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  name: { flex: 1 },
  wrappingName: { flexShrink: 1 },
  amounts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
