import { groupBy } from '../../utils/groupBy.js';
import { sumBy } from '../../utils/money.js';
import type { OrderLine } from '../orders/orders.tables.js';
import type { Fulfilment } from './loadFulfilments.js';
import type { MatchLine, ShipmentLineDetail } from './shipments.schemas.js';

/** The three-way match. An order that was never placed has no invoice, and so no match. */
export function matchLines({ order, lines, shipments }: Fulfilment): MatchLine[] {
  if (!order.placedAt) return [];
  const shippedLinesByLineId = groupBy(
    shipments.flatMap(shipment => shipment.lines),
    line => line.orderLineId,
  );
  return lines.map(line => matchLine(line, shippedLinesByLineId.get(line.id) ?? []));
}

function matchLine(line: OrderLine, shippedLines: ShipmentLineDetail[]): MatchLine {
  const invoicedQty = line.quantity - line.creditedQty;
  const missingQty = sumBy(shippedLines, shipped => shipped.missingQty);
  const damagedQty = sumBy(shippedLines, shipped => shipped.damagedQty);
  const extraQty = sumBy(shippedLines, shipped => shipped.extraQty);
  const progressStatus = line.receivedQty === invoicedQty ? 'matched' : 'awaiting';
  return {
    ...line,
    orderLineId: line.id,
    status: missingQty + damagedQty + extraQty > 0 ? 'mismatch' : progressStatus,
    orderedQty: line.quantity,
    invoicedQty,
    unshippedQty: invoicedQty - line.receivedQty - sumBy(shippedLines, shipped => shipped.openQty),
    missingQty,
    damagedQty,
    extraQty,
  };
}
