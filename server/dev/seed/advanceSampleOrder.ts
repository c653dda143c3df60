import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../src/context.js';
import { processPendingOrders } from '../../src/features/approvals/approvals.jobs.js';
import { approveOrder, rejectOrder } from '../../src/features/approvals/decideOrder.js';
import { cancelOrder } from '../../src/features/orders/cancelOrder.js';
import type { Order } from '../../src/features/orders/orders.tables.js';
import { recordReceipt } from '../../src/features/receiving/recordReceipt.js';
import { createShipment } from '../../src/features/shipments/createShipment.js';
import { creditShortage } from '../../src/features/shipments/creditShortage.js';
import { updateTracking } from '../../src/features/shipments/updateTracking.js';
import type { FakeClock } from '../fakes/fakeClock.js';
import type { SampleOutcome } from './sampleOrders.js';

const MISSING_UNIT_COUNT = 2;

type SampleActors = Record<'buyer' | 'approver' | 'receiver', MemberContext> & { clock: FakeClock };

async function fulfilOrder({ receiver, clock }: SampleActors, order: Order, outcome: SampleOutcome): Promise<void> {
  clock.advanceTime({ hours: 22 });
  const trackingCode = `SF${order.sequenceNumber}7740215`;
  const shipment = await createShipment(receiver, order.id, {
    carrier: 'Sample Freight',
    trackingCode,
    status: 'in_transit',
  });
  if (outcome === 'shipped') return;

  clock.advanceTime({ hours: 47 });
  await updateTracking(receiver, shipment.id, { status: 'delivered' });
  clock.advanceTime({ minutes: 35 });
  const shortLine = outcome === 'received' ? undefined : shipment.lines[0];
  const lines = shipment.lines.map(line => ({
    orderLineId: line.orderLineId,
    qty: line.quantity - (line === shortLine ? MISSING_UNIT_COUNT : 0),
    damagedQty: 0,
    extraQty: 0,
  }));
  await recordReceipt(
    receiver,
    { shipmentId: shipment.id, scannedCode: shipment.labelBarcode, note: null, lines },
    randomUUID(),
  );

  if (outcome === 'credited' && shortLine) {
    clock.advanceTime({ days: 1 });
    const creditedLines = [{ orderLineId: shortLine.orderLineId, quantity: MISSING_UNIT_COUNT }];
    await creditShortage(
      receiver,
      order.id,
      { reason: 'Missing from the package', lines: creditedLines },
      randomUUID(),
    );
  }
}

/** Takes a submitted order to its outcome through the real operations, moving the clock between the steps. */
export async function advanceSampleOrder(actors: SampleActors, order: Order, outcome: SampleOutcome): Promise<void> {
  const { buyer, approver, clock } = actors;
  if (outcome === 'pending') return;
  if (outcome === 'expired') {
    clock.advanceTime({ days: 7 });
    return processPendingOrders(buyer);
  }

  clock.advanceTime({ minutes: 88 });
  if (outcome === 'rejected') {
    await rejectOrder(approver, order.id, 'Not this quarter. Please get a quote for servicing the one we have.');
    return;
  }
  if (order.status === 'pending_approval') await approveOrder(approver, order.id, null);
  if (outcome === 'cancelled') return cancelOrder(buyer, order.id);
  if (outcome !== 'placed') await fulfilOrder(actors, order, outcome);
}
