import type { ReactElement } from 'react';
import { OrderList } from '../../components/orders/OrderList';
import { EmptyState } from '../../components/shared/EmptyState';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { useOrderListQuery } from '../../hooks/orders/useOrderListQuery';
import type { AppScreenProps } from '../../navigation/routes';
import { formatPeriod } from '../../utils/periods';

/** The orders behind one figure of the dashboard. */
export function FilteredOrdersScreen({ route, navigation }: AppScreenProps<'FilteredOrders'>): ReactElement {
  const { title, ...filters } = route.params;
  const query = useOrderListQuery(filters);
  const { from, to } = filters;
  return (
    <Screen>
      <TopBar title={title} subtitle={from && to ? formatPeriod({ from, to }) : undefined} />
      <OfflineBanner />
      <OrderList
        query={query}
        empty={
          <EmptyState
            illustration="orders"
            title="No orders here"
            message="Nothing was ordered for this selection."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
