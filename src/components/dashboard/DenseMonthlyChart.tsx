import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/spacing';
import type { MonthSpend } from '../../types/finance';
import { formatMoney } from '../../utils/money';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';
import { SpendBar } from './SpendBar';
import { formatMonthTitle } from './spendFormat';

const MAX_LETTERED_MONTH_COUNT = 16;

interface DenseMonthlyChartProps {
  months: MonthSpend[];
  peakCents: number;
  onOpenMonth: (month: string) => void;
}

/** Fits any number of months. A bar is narrower than a touch target, so the stepper below selects a month too. */
export function DenseMonthlyChart({ months, peakCents, onOpenMonth }: DenseMonthlyChartProps): ReactElement {
  const [chosenMonth, setChosenMonth] = useState<string>();
  const selected =
    months.find(({ month }) => month === chosenMonth) ??
    months.reduce((peak, candidate) => (candidate.totalCents >= peak.totalCents ? candidate : peak));
  const previous = months[months.indexOf(selected) - 1];
  const next = months[months.indexOf(selected) + 1];
  const title = formatMonthTitle(selected.month);
  return (
    <View role="group" aria-label="Spend by month" style={styles.chart}>
      <View aria-hidden style={styles.bars}>
        {months.map(({ month, totalCents }) => (
          <Pressable key={month} tabIndex={-1} onPress={() => setChosenMonth(month)} style={styles.column}>
            <SpendBar
              totalCents={totalCents}
              peakCents={peakCents}
              isHighlighted={month === selected.month}
              cornerRadius={4}
            />
            {months.length <= MAX_LETTERED_MONTH_COUNT && (
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
                {format(parseISO(month), 'MMMMM')}
              </AppText>
            )}
          </Pressable>
        ))}
      </View>
      <View style={styles.stepper}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label="Previous month"
          isDisabled={!previous}
          onPress={() => setChosenMonth(previous?.month)}
        />
        <AppPressable
          aria-label={`${title}, ${formatMoney(selected.totalCents)}`}
          aria-live="polite"
          onPress={() => onOpenMonth(selected.month)}
          style={styles.selection}
        >
          <AppText variant="caption" color="textSecondary" align="center">
            {title}
          </AppText>
          <AppText variant="subheading" color="brandText" isTabular>
            {formatMoney(selected.totalCents)}
          </AppText>
        </AppPressable>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label="Next month"
          isDisabled={!next}
          onPress={() => setChosenMonth(next?.month)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  bars: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.notice, backgroundColor: colors.page },
  selection: { flex: 1, alignItems: 'center', minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
});
