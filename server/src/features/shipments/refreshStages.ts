import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { orders } from '../orders/orders.tables.js';

const hasUnshippedUnits = sql`exists (
  select from order_lines
  where order_id = orders.id and quantity - received_qty - credited_qty >
    (select coalesce(sum(open_qty), 0) from shipment_lines where order_line_id = order_lines.id))`;

const isLineCounted = sql`exists (
  select from receipts join receipt_lines on receipt_lines.receipt_id = receipts.id
  where receipts.shipment_id = shipments.id and receipt_lines.order_line_id = shipment_lines.order_line_id)`;

const stages = sql`array(
  select 'to_ship' where ${hasUnshippedUnits}
  union
  select case when ${isLineCounted} then 'short' else 'in_transit' end
  from shipments join shipment_lines on shipment_lines.shipment_id = shipments.id
  where shipments.order_id = orders.id and shipment_lines.open_qty > 0)`;

/** Derives `fulfilmentStages` anew. Call it after shipping, receiving or crediting units, under the order's lock. */
export async function refreshStages(transaction: Transaction, orderId: string): Promise<void> {
  await transaction.update(orders).set({ fulfilmentStages: stages }).where(eq(orders.id, orderId));
}
