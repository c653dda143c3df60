import { and, eq, exists, gt, inArray, notExists } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import type { Executor } from '../../database/database.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import { orders } from '../orders/orders.tables.js';
import { receipts } from '../receiving/receiving.tables.js';
import { SHIPMENT_STATUSES, shipmentLines, shipments } from './shipments.tables.js';

export const arrivingOrderSchema = z
  .object({
    orderId: z.uuid(),
    number: z.string(),
    lineCount: z.int(),
    imageUrls: z.array(z.string().nullable()),
    carrier: z.string(),
    shipmentStatus: z.enum(SHIPMENT_STATUSES),
    estimatedDeliveryDate: z.iso.date(),
  })
  .meta({ id: 'ArrivingOrder' });

/** Lists the caller's orders (for an admin, all) with a package that nobody has counted, soonest package first. */
export async function listArrivingOrders(
  executor: Executor,
  { member }: Pick<MemberContext, 'member'>,
  limit: number,
): Promise<z.output<typeof arrivingOrderSchema>[]> {
  const openLines = executor
    .select({ id: shipmentLines.id })
    .from(shipmentLines)
    .where(and(eq(shipmentLines.shipmentId, shipments.id), gt(shipmentLines.openQty, 0)));
  const nextShipments = executor
    .selectDistinctOn([shipments.orderId], {
      orderId: shipments.orderId,
      sequenceNumber: orders.sequenceNumber,
      lineCount: orders.lineCount,
      imageUrls: orders.imageUrls,
      carrier: shipments.carrier,
      shipmentStatus: shipments.status,
      estimatedDeliveryDate: shipments.estimatedDeliveryDate,
      deliveredAt: shipments.deliveredAt,
    })
    .from(orders)
    .innerJoin(shipments, eq(shipments.orderId, orders.id))
    .where(
      and(
        eq(orders.businessId, member.businessId),
        inArray(orders.status, ['shipped', 'partially_received']),
        member.roles.includes('admin') ? undefined : eq(orders.buyerId, member.id),
        exists(openLines),
        notExists(executor.select({ id: receipts.id }).from(receipts).where(eq(receipts.shipmentId, shipments.id))),
      ),
    )
    .orderBy(shipments.orderId, shipments.deliveredAt, shipments.estimatedDeliveryDate)
    .as('next_shipments');
  // Null sorts last, so delivered packages come first.
  const rows = await executor
    .select()
    .from(nextShipments)
    .orderBy(nextShipments.deliveredAt, nextShipments.estimatedDeliveryDate, nextShipments.sequenceNumber)
    .limit(limit);
  return rows.map(row => ({ ...row, number: formatOrderNumber(row.sequenceNumber) }));
}
