import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ServerContext } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import type { Order } from '../orders/orders.tables.js';
import { appendOrderEvent, transitionOrder } from '../orders/transitionOrder.js';
import type { ShipmentDetail } from './shipments.schemas.js';

const MAX_LISTED_LINE_COUNT = 10;

/** Adds the event to the order's timeline and tells the buyer. The first shipment makes the order `shipped`. */
export async function recordShipmentEvent(
  transaction: Transaction,
  context: ServerContext,
  order: Order,
  shipment: ShipmentDetail,
  kind: 'shipped' | 'delivered',
): Promise<void> {
  const event = { kind, note: `Package ${shipment.packageNumber}, ${shipment.carrier}` };
  if (order.status === 'placed') {
    await transitionOrder(transaction, context, order, { ...event, status: 'shipped' });
  } else {
    await appendOrderEvent(transaction, context, order, event);
  }

  const subject =
    shipment.packageCount > 1
      ? `Package ${shipment.packageNumber} of order ${shipment.orderNumber}`
      : `Order ${shipment.orderNumber}`;
  const arrivalDate = format(parseISO(shipment.estimatedDeliveryDate), 'EEEE, MMM d');
  const message =
    kind === 'shipped'
      ? { title: `${subject} has shipped`, body: `${shipment.carrier} expects to deliver it on ${arrivalDate}.` }
      : {
          title: `${subject} was delivered`,
          body: `It is at ${order.address.label}. Scan its label to mark it received.`,
        };
  await enqueueNotification(transaction, [order.buyerId], {
    ...message,
    category: 'shipments',
    path: `/app/orders/${order.id}`,
    buttonLabel: 'View order',
    details: describeShipment(shipment),
  });
}

function describeShipment({ carrier, trackingCode, lines }: ShipmentDetail): { label: string; value: string }[] {
  const listedLines = lines.slice(0, MAX_LISTED_LINE_COUNT);
  const unlistedCount = lines.length - listedLines.length;
  return [
    { label: 'Carrier', value: carrier },
    { label: 'Tracking code', value: trackingCode },
    ...listedLines.map(line => ({ label: line.title, value: `× ${line.quantity}` })),
    ...(unlistedCount > 0 ? [{ label: 'Other products', value: String(unlistedCount) }] : []),
  ];
}
