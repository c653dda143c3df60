import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { Budget } from '../../types/governance';
import { formatMoney } from '../../utils/money';
import { AppText } from '../shared/AppText';
import { ProgressBar } from '../shared/ProgressBar';

interface BudgetMeterProps {
  label: string;
  budget: Budget;
  /** A pending order that `budget` already counts. It is drawn as a segment of its own. */
  orderCents?: number;
}

export function BudgetMeter({ label, budget, orderCents }: BudgetMeterProps): ReactElement {
  const isOverBudget = budget.remainingCents < 0;
  const remainder = `${formatMoney(Math.abs(budget.remainingCents))} ${isOverBudget ? 'over' : 'left'}`;
  const scaleCents = Math.max(budget.budgetCents, budget.committedCents, 1);
  const highlightedCents = orderCents ?? budget.committedCents;
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" weight="semiBold" color={isOverBudget ? 'error' : 'textSecondary'} isTabular>
          {orderCents === undefined ? remainder : `${remainder} after this`}
        </AppText>
      </View>
      <ProgressBar
        baseFraction={(budget.committedCents - highlightedCents) / scaleCents}
        fraction={highlightedCents / scaleCents}
        color={isOverBudget ? 'error' : 'brand'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  label: { flexShrink: 1 },
});
