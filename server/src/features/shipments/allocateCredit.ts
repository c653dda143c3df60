import type { ShipmentDetail } from './shipments.schemas.js';

export interface CreditAllocation {
  /** Null for units that have not shipped. */
  shipmentId: string | null;
  orderLineId: string;
  quantity: number;
}

/**
 * Chooses the open units of one order line that a credit of `quantity` closes: first those reported missing or
 * damaged, then the unshipped ones, then those in transit. The result sums to less than `quantity` if fewer are open.
 */
export function allocateCredit(
  { orderLineId, quantity }: { orderLineId: string; quantity: number },
  unshippedQty: number,
  shipments: Pick<ShipmentDetail, 'id' | 'lines'>[],
): CreditAllocation[] {
  const shippedSources = shipments.flatMap(shipment =>
    shipment.lines
      .filter(line => line.orderLineId === orderLineId)
      .map(line => ({
        shipmentId: shipment.id,
        openQty: line.openQty,
        isReported: line.missingQty + line.damagedQty > 0,
      })),
  );
  const sources = [
    ...shippedSources.filter(source => source.isReported),
    { shipmentId: null, openQty: unshippedQty },
    ...shippedSources.filter(source => !source.isReported),
  ];

  const allocations: CreditAllocation[] = [];
  let remainingQty = quantity;
  for (const { shipmentId, openQty } of sources) {
    const allocatedQty = Math.min(remainingQty, openQty);
    if (allocatedQty > 0) allocations.push({ shipmentId, orderLineId, quantity: allocatedQty });
    remainingQty -= allocatedQty;
  }
  return allocations;
}
