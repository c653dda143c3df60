import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { CartLine } from '../../types/cart';
import { formatMoney } from '../../utils/money';
import { AppText } from '../shared/AppText';

/** The most important thing to know about the line's price, if there is any. */
function getRemark(line: CartLine): { text: string; color: 'warning' | 'success' } | null {
  if (line.previousUnitPriceCents !== null) {
    return { text: `was ${formatMoney(line.previousUnitPriceCents)}`, color: 'warning' };
  }
  if (line.product.policyStatus === 'non_preferred') {
    return { text: 'Not preferred', color: 'warning' };
  }
  return line.savingsCents > 0 ? { text: `you save ${formatMoney(line.savingsCents)}`, color: 'success' } : null;
}

export function CartLinePrice({ line }: { line: CartLine }): ReactElement {
  const remark = getRemark(line);
  return (
    <View style={styles.row}>
      <AppText variant="footnote" color="textSecondary">
        {formatMoney(line.unitPriceCents)} each
      </AppText>
      {remark && (
        <AppText variant="footnote" weight="semiBold" color={remark.color}>
          {remark.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
