import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Transaction } from '../../database/database.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import { getLocalDate } from '../../utils/dates.js';
import { createSscc } from '../barcodes/sscc.js';
import { loadShipment } from './loadFulfilments.js';
import { assertOrderIsOpen, lockFulfilment } from './lockFulfilment.js';
import { matchLines } from './matchLines.js';
import type { LineQuantity, NewShipment } from './operator.schemas.js';
import { recordShipmentEvent } from './recordShipmentEvent.js';
import { refreshStages } from './refreshStages.js';
import type { MatchLine, ShipmentDetail } from './shipments.schemas.js';
import { labelSerialNumbers, shipmentLines, shipments } from './shipments.tables.js';

/** Ships `request.lines`, or by default every unit that has not shipped. */
export function createShipment(
  context: ServerContext,
  orderId: string,
  { lines: requestedLines, ...request }: NewShipment,
  idempotencyKey?: string,
): Promise<ShipmentDetail> {
  return runTransaction(context.database, async transaction => {
    const fulfilment = await lockFulfilment(transaction, orderId);
    const { order, business } = fulfilment;
    const earlierShipment = fulfilment.shipments.find(shipment => shipment.idempotencyKey === idempotencyKey);
    if (earlierShipment) return earlierShipment;

    assertOrderIsOpen(order);
    const lines = selectLinesToShip(matchLines(fulfilment), requestedLines);
    const createdAt = context.clock.now();
    const today = getLocalDate(createdAt, business.timeZone);
    const shipment = getOnlyRow(
      await transaction
        .insert(shipments)
        .values({
          ...request,
          businessId: business.id,
          orderId,
          idempotencyKey,
          packageNumber: fulfilment.shipments.length + 1,
          labelBarcode: createSscc(context.config.GS1_COMPANY_PREFIX, await takeLabelSerialNumber(transaction)),
          estimatedDeliveryDate:
            request.estimatedDeliveryDate ??
            (order.estimatedDeliveryDate > today ? order.estimatedDeliveryDate : today),
          createdAt,
        })
        .returning(),
    );
    await transaction
      .insert(shipmentLines)
      .values(lines.map(line => ({ ...line, businessId: business.id, shipmentId: shipment.id })));
    await refreshStages(transaction, orderId);

    const shipmentDetail = await loadShipment(transaction, order, shipment.id);
    await recordShipmentEvent(transaction, context, order, shipmentDetail, 'shipped');
    return shipmentDetail;
  });
}

function selectLinesToShip(
  orderLines: MatchLine[],
  requestedLines: LineQuantity[] | undefined,
): (LineQuantity & { productId: string })[] {
  const unshippedLines = orderLines.filter(line => line.unshippedQty > 0);
  if (unshippedLines.length === 0) {
    throw new ApiError(409, 'nothing_to_ship', 'Every unit of this order is already shipped or credited.');
  }
  const lines = requestedLines ?? unshippedLines.map(line => ({ ...line, quantity: line.unshippedQty }));
  return lines.map(({ orderLineId, quantity }, index) => {
    const line = orderLines.find(orderLine => orderLine.orderLineId === orderLineId);
    if (!line) throw createFieldError(`lines.${index}.orderLineId`, 'This line is not part of the order.');
    if (quantity > line.unshippedQty) {
      throw createFieldError(`lines.${index}.quantity`, `${line.sku} has ${line.unshippedQty} left to ship.`);
    }
    return { orderLineId, quantity, productId: line.productId };
  });
}

async function takeLabelSerialNumber(transaction: Transaction): Promise<number> {
  const { rows } = await transaction.execute<{ nextval: string }>(sql`select nextval(${labelSerialNumbers.seqName})`);
  return Number(getOnlyRow(rows).nextval);
}
