import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../shared/EmptyState';
import { ScrollContent } from '../shared/ScrollContent';
import { RemovedLinesNotice } from './RemovedLinesNotice';

interface EmptyCartProps {
  notices: string[];
  onRefresh?: () => Promise<unknown>;
}

export function EmptyCart({ notices, onRefresh }: EmptyCartProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollContent onRefresh={onRefresh}>
      <RemovedLinesNotice notices={notices} />
      <EmptyState
        illustration="cart"
        title="Your cart is empty"
        message="Add what your business needs. Prices drop as quantities go up."
        action={{ label: 'Find products', icon: 'magnify', onPress: () => navigation.navigate('Search') }}
        secondaryAction={{ label: 'See your orders', onPress: () => navigation.popTo('Tabs', { screen: 'OrdersTab' }) }}
      />
    </ScrollContent>
  );
}
