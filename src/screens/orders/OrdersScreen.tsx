import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OrderList } from '../../components/orders/OrderList';
import { ScansToConfirm } from '../../components/receiving/ScansToConfirm';
import { Chip } from '../../components/shared/Chip';
import { ChipRow } from '../../components/shared/ChipRow';
import { EmptyState } from '../../components/shared/EmptyState';
import { IconButton } from '../../components/shared/IconButton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { ORDERS_QUERY_KEY } from '../../hooks/orders/orderKeys';
import { useOrderListQuery } from '../../hooks/orders/useOrderListQuery';
import { usePrefetchOrderDetails } from '../../hooks/orders/usePrefetchOrderDetails';
import { useCanReceive } from '../../hooks/receiving/useCanReceive';
import { useQueuedScans } from '../../hooks/receiving/useQueuedScans';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import { formatCount } from '../../utils/text';

interface StatusFilter {
  label: string;
  /** Statuses separated by commas, as the API takes them. */
  status?: string;
}

const ALL_ORDERS: StatusFilter = { label: 'All' };
const STATUS_FILTERS: StatusFilter[] = [
  ALL_ORDERS,
  { label: 'Pending', status: 'pending_approval' },
  { label: 'Placed', status: 'placed' },
  { label: 'Shipped', status: 'shipped' },
  { label: 'Partly received', status: 'partially_received' },
  { label: 'Received', status: 'received' },
  { label: 'Rejected', status: 'rejected' },
  { label: 'Cancelled', status: 'cancelled' },
];

export function OrdersScreen(): ReactElement {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const canReceive = useCanReceive();
  const [filter, setFilter] = useState(ALL_ORDERS);
  const query = useOrderListQuery({ status: filter.status });
  const queuedScans = useQueuedScans();
  const hasNoOrders = filter === ALL_ORDERS && query.data?.pages[0]?.items.length === 0;
  usePrefetchOrderDetails(query.data?.pages[0]?.items);

  // The tab stays mounted, so returning to it would otherwise show the statuses of the last visit.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: ORDERS_QUERY_KEY, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  return (
    <Screen>
      <TopBar
        isLarge
        title="Orders"
        actions={
          canReceive && (
            <IconButton icon="barcode-scan" label="Receive a delivery" onPress={() => navigation.navigate('Receive')} />
          )
        }
      />
      <OfflineBanner message={describeUnsentScans(queuedScans.filter(scan => !scan.outcome).length)} />
      {!hasNoOrders && <StatusFilterRow selectedFilter={filter} onSelect={setFilter} />}
      <OrderList
        key={filter.label}
        query={query}
        header={
          <ScansToConfirm onSelect={scan => navigation.navigate('Receive', { scan })} style={styles.scansToConfirm} />
        }
        empty={
          hasNoOrders ? (
            <EmptyState
              illustration="orders"
              title="No orders yet"
              message="Track deliveries, download invoices and reorder here."
              action={{ label: 'Find products', icon: 'magnify', onPress: () => navigation.navigate('Search') }}
            />
          ) : (
            <EmptyState
              illustration="search"
              title={`No ${filter.label.toLowerCase()} orders`}
              message="Nothing has this status right now."
              action={{ label: 'Show all orders', onPress: () => setFilter(ALL_ORDERS) }}
            />
          )
        }
      />
    </Screen>
  );
}

function describeUnsentScans(scanCount: number): string | undefined {
  return scanCount > 0 ? `${formatCount(scanCount, 'scan')} will be sent when you reconnect.` : undefined;
}

interface StatusFilterRowProps {
  selectedFilter: StatusFilter;
  onSelect: (filter: StatusFilter) => void;
}

function StatusFilterRow({ selectedFilter, onSelect }: StatusFilterRowProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Order status" style={styles.filters}>
      <ChipRow>
        {STATUS_FILTERS.map(filter => (
          <Chip
            key={filter.label}
            role="radio"
            label={filter.label}
            isSelected={filter === selectedFilter}
            onPress={() => onSelect(filter)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.xs },
  scansToConfirm: { marginBottom: spacing.lg },
});
