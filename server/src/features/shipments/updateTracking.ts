import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { getShipment, getShipmentOrder } from './loadFulfilments.js';
import { lockFulfilment } from './lockFulfilment.js';
import type { TrackingUpdate } from './operator.schemas.js';
import { recordShipmentEvent } from './recordShipmentEvent.js';
import type { ShipmentDetail } from './shipments.schemas.js';
import { SHIPMENT_STATUSES, shipments } from './shipments.tables.js';

/** The status only advances, and repeating it has no effect, so a carrier's events can be forwarded as they come. */
export function updateTracking(
  context: ServerContext,
  shipmentId: string,
  update: TrackingUpdate,
): Promise<ShipmentDetail> {
  return runTransaction(context.database, async transaction => {
    const fulfilment = await lockFulfilment(transaction, (await getShipmentOrder(transaction, shipmentId)).id);
    const shipment = getShipment(fulfilment, shipmentId);
    const status = update.status ?? shipment.status;
    if (SHIPMENT_STATUSES.indexOf(status) < SHIPMENT_STATUSES.indexOf(shipment.status)) {
      throw new ApiError(409, 'invalid_shipment_status', `The status cannot go from ${shipment.status} to ${status}.`);
    }

    const isNewlyDelivered = status === 'delivered' && shipment.status !== 'delivered';
    const changes = { ...update, status, deliveredAt: isNewlyDelivered ? context.clock.now() : shipment.deliveredAt };
    await transaction.update(shipments).set(changes).where(eq(shipments.id, shipmentId));
    const updatedShipment = { ...shipment, ...changes };
    // A carrier often reports late. A package that was counted, or credited in full, needs no request to scan it.
    const isAwaited = shipment.receipts.length === 0 && shipment.lines.some(line => line.openQty > 0);
    if (isNewlyDelivered && isAwaited) {
      await recordShipmentEvent(transaction, context, fulfilment.order, updatedShipment, 'delivered');
    }
    return updatedShipment;
  });
}
