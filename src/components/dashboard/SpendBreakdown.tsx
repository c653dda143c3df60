import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Dashboard, SpendGroup } from '../../types/finance';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { SegmentedControl } from '../shared/SegmentedControl';
import { formatShare } from './spendFormat';
import { SpendRow } from './SpendRow';

const BREAKDOWNS = [
  { value: 'byCategory', label: 'Category' },
  { value: 'byMember', label: 'Member' },
  { value: 'byCostCentre', label: 'Cost centre' },
] as const;

const ORDER_FILTERS = { byCategory: 'categoryId', byMember: 'buyerId', byCostCentre: 'costCentreId' } as const;
const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

type Breakdown = keyof typeof ORDER_FILTERS;

export function SpendBreakdown({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useAppNavigation();
  const [breakdown, setBreakdown] = useState<Breakdown>('byCategory');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const groups = dashboard[breakdown];
  const largestCents = groups[0]?.totalCents ?? 1;
  const hiddenCount = groups.length - rowCount;

  function openOrders(group: SpendGroup): void {
    const { from, to } = dashboard;
    navigation.navigate('FilteredOrders', {
      title: group.name,
      from,
      to,
      [ORDER_FILTERS[breakdown]]: group.id ?? 'none',
    });
  }

  return (
    <Card>
      <SegmentedControl options={BREAKDOWNS} value={breakdown} onChange={setBreakdown} />
      <View>
        {groups.slice(0, rowCount).map(group => (
          <SpendRow
            key={group.id}
            name={group.name}
            cents={group.totalCents}
            detail={formatShare(group.totalCents, dashboard.totalCents)}
            fraction={group.totalCents / largestCents}
            onPress={() => openOrders(group)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            size="medium"
            label={`Show ${Math.min(hiddenCount, ROW_COUNT_STEP)} more`}
            trailingIcon="chevron-down"
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </View>
    </Card>
  );
}
