import { differenceInHours } from 'date-fns/differenceInHours';
import { isPast } from 'date-fns/isPast';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { parseISO } from 'date-fns/parseISO';
import type { OrderDetail, Shipment } from '../../types/orders';
import { formatDate, formatWeekdayDate } from '../../utils/dates';
import { countOpenUnits } from '../../utils/shipments';
import { sumBy } from '../../utils/sumBy';
import { formatCount } from '../../utils/text';

interface OrderHeadline {
  caption: string;
  title: string;
}

/** "7 days left", down to "Less than a day left". */
export function formatTimeLeft(expiresAt: string): string {
  const hourCount = differenceInHours(parseISO(expiresAt), new Date());
  return hourCount < 24 ? 'Less than a day left' : `${formatCount(Math.round(hourCount / 24), 'day')} left`;
}

/** "Arriving today", "Arriving Thu, Jan 14", or "Expected Jan 6" once the date has passed. */
export function formatArrival(estimatedDeliveryDate: string): string {
  const date = parseISO(estimatedDeliveryDate);
  if (isToday(date)) {
    return 'Arriving today';
  }
  if (isPast(date)) {
    return `Expected ${formatDate(date)}`;
  }
  return isTomorrow(date) ? 'Arriving tomorrow' : `Arriving ${formatWeekdayDate(date)}`;
}

function findNextShipment(shipments: Shipment[]): Shipment | undefined {
  const uncountedShipments = shipments.filter(
    shipment => shipment.receipts.length === 0 && countOpenUnits(shipment) > 0,
  );
  return uncountedShipments.find(shipment => shipment.status === 'delivered') ?? uncountedShipments[0];
}

function describeDelivery({ fulfilment }: OrderDetail): OrderHeadline {
  const shipment = findNextShipment(fulfilment.shipments);
  if (shipment) {
    const { packageNumber, packageCount, carrier, status, estimatedDeliveryDate } = shipment;
    return {
      caption: packageCount > 1 ? `Package ${packageNumber} of ${packageCount}` : `With ${carrier}`,
      title: status === 'delivered' ? 'Ready to scan' : formatArrival(estimatedDeliveryDate),
    };
  }
  const openUnitCount = sumBy(fulfilment.matchLines, line => line.invoicedQty - line.receivedQty);
  const hasUnshippedUnits = fulfilment.matchLines.some(line => line.unshippedQty > 0);
  return {
    caption: hasUnshippedUnits ? 'More will ship' : 'Reported to the store',
    title: `${formatCount(openUnitCount, 'unit')} open`,
  };
}

/** The one thing that a buyer most needs to know about the order now. */
export function getOrderHeadline(detail: OrderDetail): OrderHeadline {
  const { order } = detail;
  const lastEventDate = formatDate(order.timeline.at(-1)?.createdAt ?? order.createdAt);
  switch (order.status) {
    case 'pending_approval':
      return { caption: 'Prices and stock are held', title: formatTimeLeft(order.expiresAt ?? order.createdAt) };
    case 'placed':
      return { caption: 'Being prepared', title: formatArrival(order.estimatedDeliveryDate) };
    case 'shipped':
    case 'partially_received':
      return describeDelivery(detail);
    case 'received':
      return {
        caption: `Completed ${lastEventDate}`,
        title: order.refundedCents > 0 ? 'Received or credited' : 'All units are here',
      };
    case 'rejected':
      return { caption: 'Nothing was charged', title: 'Not approved' };
    case 'cancelled':
      return { caption: `Closed ${lastEventDate}`, title: order.placedAt ? 'Refunded in full' : 'Nothing was charged' };
  }
}
