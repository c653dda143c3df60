import { isPast } from 'date-fns/isPast';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useMember } from '../../hooks/core/useMember';
import { useQueuedScans } from '../../hooks/receiving/useQueuedScans';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Home } from '../../types/home';
import { hasRole } from '../../utils/roles';
import { formatCount } from '../../utils/text';
import { formatArrival } from '../orders/orderProgress';
import { Button } from '../shared/Button';
import { ListGroup } from '../shared/ListGroup';
import { ListRow, type ListRowProps } from '../shared/ListRow';
import { useIsNarrowLayout } from '../shared/useIsNarrowLayout';

function describeArrival({ shipmentStatus, estimatedDeliveryDate }: Home['arrivingOrders'][number]): string {
  const date = parseISO(estimatedDeliveryDate);
  if (shipmentStatus === 'delivered') {
    return 'Delivered';
  }
  return isPast(date) && !isToday(date) ? 'On its way' : formatArrival(estimatedDeliveryDate);
}

export function AttentionList({ home }: { home: Home }): ReactElement | null {
  const navigation = useAppNavigation();
  const needsAddress = hasRole(useMember(), 'admin') && home.addresses.length === 0;
  const openScanCount = useQueuedScans().filter(scan => scan.outcome?.kind === 'open').length;
  if (!needsAddress && openScanCount === 0 && home.pendingApprovalCount === 0 && home.arrivingOrders.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {needsAddress && (
        <AttentionRow
          icon="map-marker-plus-outline"
          iconTone="brand"
          title="Where should we deliver?"
          subtitle="Add your first address"
          trailing={
            <Button
              label="Add"
              accessibilityLabel="Add an address"
              variant="tinted"
              size="small"
              onPress={() => navigation.navigate('AddressForm', {})}
            />
          }
        />
      )}
      {home.pendingApprovalCount > 0 && (
        <AttentionRow
          icon="clipboard-check-outline"
          iconTone="warning"
          title={`${formatCount(home.pendingApprovalCount, 'order')} to approve`}
          subtitle="Your team is waiting"
          trailing={
            <Button
              label="Review"
              accessibilityLabel="Review waiting orders"
              variant="tinted"
              size="small"
              onPress={() => navigation.navigate('Approvals')}
            />
          }
        />
      )}
      {openScanCount > 0 && (
        <AttentionRow
          icon="package-variant-closed"
          iconTone="warning"
          title={`${formatCount(openScanCount, 'scan')} to confirm`}
          subtitle="Not counted yet"
          trailing={
            <Button
              label="Review"
              accessibilityLabel="Review scans to confirm"
              variant="tinted"
              size="small"
              onPress={() => navigation.navigate('Tabs', { screen: 'OrdersTab' })}
            />
          }
        />
      )}
      {home.arrivingOrders.map(order => (
        <AttentionRow
          key={order.orderId}
          icon="truck-fast-outline"
          iconTone="info"
          title={describeArrival(order)}
          subtitle={`${order.number} · ${formatCount(order.lineCount, 'product')}`}
          trailing={
            <Button
              label="Receive"
              accessibilityLabel={`Receive order ${order.number}`}
              icon="barcode-scan"
              variant="tinted"
              size="small"
              onPress={() => navigation.navigate('Receive', { orderId: order.orderId })}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

/** The icon gives way to the text when the row is narrow. */
function AttentionRow({ icon, ...rowProps }: ListRowProps): ReactElement {
  return <ListRow {...rowProps} icon={useIsNarrowLayout() ? undefined : icon} />;
}
