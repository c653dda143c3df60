import type { ReactElement, ReactNode } from 'react';
import type { OrderListQuery } from '../../hooks/orders/useOrderListQuery';
import type { OrderSummary } from '../../types/orders';
import { ListSkeleton } from '../shared/ListSkeleton';
import { PagedList } from '../shared/PagedList';
import { OrderCard } from './OrderCard';

interface OrderListProps {
  query: OrderListQuery;
  empty: ReactNode;
  header?: ReactElement | null;
}

function renderOrder({ item }: { item: OrderSummary }): ReactElement {
  return <OrderCard order={item} />;
}

export function OrderList(props: OrderListProps): ReactElement {
  return (
    <PagedList
      {...props}
      renderItem={renderOrder}
      keyExtractor={order => order.id}
      skeleton={<ListSkeleton rowCount={4} rowHeight={160} />}
    />
  );
}
