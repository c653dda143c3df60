import type { ReactElement } from 'react';
import { OrderDetailContent } from '../../components/orders/OrderDetailContent';
import { OrderDetailSkeleton } from '../../components/orders/OrderDetailSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { useOrderDetailQuery } from '../../hooks/orders/useOrderDetailQuery';
import type { AppScreenProps } from '../../navigation/routes';

export function OrderDetailScreen({ route }: AppScreenProps<'OrderDetail'>): ReactElement {
  const query = useOrderDetailQuery(route.params.orderId);
  return (
    <Screen>
      <TopBar title={query.data ? `Order ${query.data.order.number}` : 'Order'} />
      {query.data && <OfflineBanner message="Reconnect to receive, reorder or cancel." />}
      <QueryView query={query} skeleton={<OrderDetailSkeleton />}>
        {detail => <OrderDetailContent detail={detail} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
