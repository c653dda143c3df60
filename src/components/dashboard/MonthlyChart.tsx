import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/spacing';
import type { MonthSpend } from '../../types/finance';
import { formatCompactMoney, formatMoney } from '../../utils/money';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { DenseMonthlyChart } from './DenseMonthlyChart';
import { SpendBar } from './SpendBar';
import { formatMonthTitle } from './spendFormat';

/** The number of full-size touch targets that the smallest phone fits. */
const MAX_LABELED_MONTH_COUNT = 6;

interface MonthlyChartProps {
  months: MonthSpend[];
  onOpenMonth: (month: string) => void;
}

/** Each bar is a labelled button, which is also the chart's text alternative. */
export function MonthlyChart({ months, onOpenMonth }: MonthlyChartProps): ReactElement {
  const peakCents = Math.max(1, ...months.map(month => month.totalCents));
  if (months.length > MAX_LABELED_MONTH_COUNT) {
    return <DenseMonthlyChart months={months} peakCents={peakCents} onOpenMonth={onOpenMonth} />;
  }
  return (
    <View role="group" aria-label="Spend by month" style={styles.chart}>
      {months.map(({ month, totalCents }) => {
        const isPeak = totalCents === peakCents;
        return (
          <AppPressable
            key={month}
            aria-label={`${formatMonthTitle(month)}, ${formatMoney(totalCents)}`}
            onPress={() => onOpenMonth(month)}
            style={styles.column}
          >
            <View style={[styles.amount, isPeak && styles.peakAmount]}>
              <AppText
                variant="caption"
                weight="semiBold"
                color={isPeak ? 'textInverse' : 'textSecondary'}
                maxFontSizeMultiplier={1}
              >
                {formatCompactMoney(totalCents)}
              </AppText>
            </View>
            <SpendBar totalCents={totalCents} peakCents={peakCents} isHighlighted={isPeak} />
            <AppText variant="caption" color="textSecondary">
              {format(parseISO(month), 'MMM')}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.xs },
  column: {
    flexGrow: 1,
    width: sizes.touchTarget,
    maxWidth: 96,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  amount: {
    minWidth: sizes.touchTarget + spacing.sm,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
  peakAmount: { backgroundColor: colors.surfaceInverse },
});
