import type { ReactElement, ReactNode } from 'react';
import type { OrderListQuery } from '../../hooks/orders/useOrderListQuery';
import type { OrderSummary } from '../../types/orders';
import { PagedList } from '../shared/PagedList';
import { OrderCard } from './OrderCard';
import { OrderListSkeleton } from './OrderListSkeleton';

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
    <PagedList {...props} renderItem={renderOrder} keyExtractor={order => order.id} skeleton={<OrderListSkeleton />} />
  );
}
