import type { ReactElement } from 'react';
import type { Order } from '../../types/orders';
import { formatDateTime } from '../../utils/dates';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';

const DELIVERY_LABELS: Record<Order['deliveryPref'], string> = {
  standard: 'Standard delivery',
  fastest: 'Fastest delivery',
  consolidated_weekly: 'Weekly delivery',
};

const PAYMENT_LABELS: Record<Order['paymentKind'], string> = {
  invoice: 'Pay by invoice, net 30',
  prepaid: 'Prepaid balance',
};

function formatAddressDetails({ address }: Order): string {
  const contact = [address.contactName, address.contactPhone].filter(Boolean).join(' · ');
  const locality = `${address.city}, ${address.regionCode.slice(3)} ${address.postalCode}`;
  return [address.lines, locality, contact, address.deliveryInstructions].filter(Boolean).join('\n');
}

/** Where the order goes, who ordered it, and how it is paid and booked. */
export function OrderFacts({ order }: { order: Order }): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon="map-marker-outline"
        iconTone="neutral"
        caption={DELIVERY_LABELS[order.deliveryPref]}
        title={order.address.label}
        subtitle={formatAddressDetails(order)}
      />
      <ListRow
        icon="account-outline"
        iconTone="neutral"
        caption={`Ordered ${formatDateTime(order.createdAt)}`}
        title={order.buyerName}
      />
      <ListRow icon="wallet-outline" iconTone="neutral" caption="Payment" title={PAYMENT_LABELS[order.paymentKind]} />
      {!!order.costCentre && (
        <ListRow icon="briefcase-outline" iconTone="neutral" caption="Cost centre" title={order.costCentre} />
      )}
      {!!order.purchaseOrderNumber && (
        <ListRow icon="pound" iconTone="neutral" caption="Purchase order number" title={order.purchaseOrderNumber} />
      )}
      {order.syncedToAccounting && <ListRow icon="sync" iconTone="success" caption="Accounting" title="Synced" />}
    </ListGroup>
  );
}
