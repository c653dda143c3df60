import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BudgetsCard } from '../../components/dashboard/BudgetsCard';
import { DashboardSkeleton } from '../../components/dashboard/DashboardSkeleton';
import { ExportRow } from '../../components/dashboard/ExportRow';
import { LockedDashboard } from '../../components/dashboard/LockedDashboard';
import { PeriodPicker } from '../../components/dashboard/PeriodPicker';
import { SpendBreakdown } from '../../components/dashboard/SpendBreakdown';
import { SpendHighlights } from '../../components/dashboard/SpendHighlights';
import { SpendSummary } from '../../components/dashboard/SpendSummary';
import { AdminOnlyView } from '../../components/shared/AdminOnlyView';
import { Card } from '../../components/shared/Card';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListGroup } from '../../components/shared/ListGroup';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { TopBar } from '../../components/shared/TopBar';
import { useCostCentresQuery } from '../../hooks/checkout/useCostCentresQuery';
import { useBusinessToday } from '../../hooks/core/useBusinessToday';
import { useMember } from '../../hooks/core/useMember';
import { useDashboardQuery } from '../../hooks/finance/useSpend';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode } from '../../services/core/apiError';
import { spacing } from '../../theme/spacing';
import type { Dashboard } from '../../types/finance';
import { formatPeriod, getRecentMonths, type NamedPeriod } from '../../utils/periods';
import { hasRole } from '../../utils/roles';

const DEFAULT_MONTH_COUNT = 6;
// On a narrower screen the period picker would truncate the title, so it gets its own row.
const MIN_INLINE_PICKER_WIDTH = 385;

export function DashboardScreen(): ReactElement {
  return hasRole(useMember(), 'admin') ? (
    <AdminDashboard />
  ) : (
    <AdminOnlyView title="Dashboard" message="Only admins can see the business's spend." />
  );
}

function AdminDashboard(): ReactElement {
  const { plan } = useMember().business;
  const today = useBusinessToday();
  const [period, setPeriod] = useState(() => getRecentMonths(DEFAULT_MONTH_COUNT, today));
  const query = useDashboardQuery({ from: period.from, to: period.to });
  // The server's refusal covers a plan that lapsed since the member was last read.
  const isLocked = plan !== 'premium' || hasErrorCode(query.error, 'premium_required');
  const { width, fontScale } = useWindowDimensions();
  const isPickerInline = width / fontScale >= MIN_INLINE_PICKER_WIDTH;
  const picker = !isLocked && <PeriodPicker period={period} onChange={setPeriod} />;
  return (
    <Screen>
      <TopBar title="Dashboard" actions={isPickerInline && picker} />
      {!isPickerInline && <View style={styles.pickerRow}>{picker}</View>}
      <OfflineBanner />
      {isLocked ? (
        <LockedDashboard />
      ) : (
        <QueryView query={query} skeleton={<DashboardSkeleton />}>
          {dashboard => <DashboardContent dashboard={dashboard} period={period} onRefresh={query.refetch} />}
        </QueryView>
      )}
    </Screen>
  );
}

interface DashboardContentProps {
  dashboard: Dashboard;
  period: NamedPeriod;
  onRefresh: () => Promise<unknown>;
}

function DashboardContent({ dashboard, period, onRefresh }: DashboardContentProps): ReactElement {
  const costCentresQuery = useCostCentresQuery();
  const hasSpend = dashboard.totalCents > 0;
  return (
    <ScrollContent onRefresh={() => Promise.all([onRefresh(), costCentresQuery.refetch()])}>
      {hasSpend ? <SpendSummary dashboard={dashboard} /> : <NoSpendCard period={period} />}
      <SpendHighlights dashboard={dashboard} />
      {hasSpend && <SpendBreakdown dashboard={dashboard} />}
      <BudgetsCard />
      <ListGroup>
        <ExportRow initialPeriod={period} />
      </ListGroup>
    </ScrollContent>
  );
}

function NoSpendCard({ period }: { period: NamedPeriod }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card>
      <EmptyState
        isCompact
        illustration="orders"
        title="No spend in this period"
        message={`${formatPeriod(period)}. Choose another period, or place an order.`}
        action={{ label: 'Find products', icon: 'magnify', onPress: () => navigation.navigate('Search', {}) }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pickerRow: { flexDirection: 'row', paddingHorizontal: spacing.gutter },
});
