import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/spacing';
import type { Dashboard } from '../../types/finance';
import { formatCompactMoney, formatMoney } from '../../utils/money';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 4;

type MonthSpend = Dashboard['byMonth'][number];

interface MonthlyChartProps {
  months: MonthSpend[];
  onSelectMonth: (month: string, title: string) => void;
}

/** Each bar is a labelled button, which is also the chart's text alternative. Months that do not fit scroll. */
export function MonthlyChart({ months, onSelectMonth }: MonthlyChartProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const peakCents = Math.max(1, ...months.map(month => month.totalCents));

  function showLatestMonths(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
    scrollRef.current?.flashScrollIndicators();
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="group"
      aria-label="Spend by month"
      alwaysBounceHorizontal={false}
      onContentSizeChange={showLatestMonths}
      persistentScrollbar
      style={styles.chart}
      contentContainerStyle={styles.bars}
    >
      {months.map(month => (
        <MonthBar
          key={month.month}
          {...month}
          peakCents={peakCents}
          hasYear={months.length > 12}
          onSelectMonth={onSelectMonth}
        />
      ))}
    </ScrollView>
  );
}

interface MonthBarProps extends MonthSpend, Pick<MonthlyChartProps, 'onSelectMonth'> {
  peakCents: number;
  hasYear: boolean;
}

function MonthBar({ month, totalCents, peakCents, hasYear, onSelectMonth }: MonthBarProps): ReactElement {
  const date = parseISO(month);
  const title = format(date, 'MMMM yyyy');
  const isPeak = totalCents === peakCents;
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * totalCents) / peakCents);
  const barColor = totalCents > 0 ? colors.brandTintStrong : colors.divider;
  return (
    <AppPressable
      aria-label={`${title}, ${formatMoney(totalCents)}`}
      onPress={() => onSelectMonth(month, title)}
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
      <Svg width="100%" height={height}>
        <Rect
          x="10%"
          width="80%"
          height={height}
          rx={Math.min(radii.badge, height / 2)}
          fill={isPeak ? colors.brand : barColor}
        />
      </Svg>
      <AppText variant="caption" color="textSecondary" align="center">
        {format(date, 'MMM')}
        {hasYear && `\n${date.getFullYear()}`}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.sm },
  bars: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, paddingTop: 0 },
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
