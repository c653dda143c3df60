import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { Dashboard } from '../../types/finance';
import { formatMoney } from '../../utils/money';
import { formatPeriod, getMonthWithin } from '../../utils/periods';
import { formatNumber } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Badge, type BadgeProps } from '../shared/Badge';
import { Card } from '../shared/Card';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';
import { MonthlyChart } from './MonthlyChart';
import { formatMonthTitle, getChangePercent } from './spendFormat';

function describeChange(percent: number): BadgeProps & { direction: string } {
  if (percent === 0) {
    return { label: 'Same as before', tone: 'neutral', icon: 'equal', direction: '' };
  }
  const label = `${formatNumber(Math.abs(percent))}% vs before`;
  return percent < 0
    ? { label, tone: 'success', icon: 'arrow-down', direction: 'Down' }
    : { label, tone: 'warning', icon: 'arrow-up', direction: 'Up' };
}

export function SpendSummary({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useAppNavigation();
  const { totalCents, previousPeriod } = dashboard;
  const isStacked = useIsStackedLayout();
  const changePercent = getChangePercent(totalCents, previousPeriod.totalCents);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="footnote" color="textSecondary">
          Total spend{isStacked ? '\n' : ' · '}
          {formatPeriod(dashboard)}
        </AppText>
        <View style={styles.total}>
          <AppText variant="display" isTabular>
            {formatMoney(totalCents)}
          </AppText>
          {changePercent !== null && <ChangeBadge percent={changePercent} />}
        </View>
      </View>
      <MonthlyChart
        months={dashboard.byMonth}
        onOpenMonth={month =>
          navigation.navigate('FilteredOrders', { title: formatMonthTitle(month), ...getMonthWithin(month, dashboard) })
        }
      />
      {changePercent !== null && (
        <AppText variant="caption" color="textSecondary">
          Before: {formatMoney(previousPeriod.totalCents)} in {formatPeriod(previousPeriod)}
        </AppText>
      )}
    </Card>
  );
}

function ChangeBadge({ percent }: { percent: number }): ReactElement {
  const { direction, ...badgeProps } = describeChange(percent);
  return (
    <View accessible role="img" aria-label={`${direction} ${badgeProps.label}`.trim()}>
      <Badge {...badgeProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  heading: { gap: 2 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
