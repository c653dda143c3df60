import type { ReactElement } from 'react';
import type { Order } from '../../types/orders';
import { formatAddress, formatContact } from '../../utils/addresses';
import { DELIVERY_PREF_LABELS, PAYMENT_KIND_LABELS } from '../../utils/checkoutLabels';
import { formatDateTime } from '../../utils/dates';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';

function formatAddressDetails({ address }: Order): string {
  const contact = formatContact(address);
  return [formatAddress(address), contact, address.deliveryInstructions].filter(Boolean).join('\n');
}

/** Where the order goes, who ordered it, and how it is paid and booked. */
export function OrderFacts({ order }: { order: Order }): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon="map-marker-outline"
        iconTone="neutral"
        caption={`${DELIVERY_PREF_LABELS[order.deliveryPref]} delivery`}
        title={order.address.label}
        subtitle={formatAddressDetails(order)}
      />
      <ListRow
        icon="account-outline"
        iconTone="neutral"
        caption={`Ordered ${formatDateTime(order.createdAt)}`}
        title={order.buyerName}
      />
      <ListRow
        icon="wallet-outline"
        iconTone="neutral"
        caption="Payment"
        title={PAYMENT_KIND_LABELS[order.paymentKind]}
      />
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
