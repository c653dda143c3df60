import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { shipmentLines } from './shipments.tables.js';

/** Adds each quantity to its shipment line's `column`, in one statement. */
export async function closeShippedUnits(
  transaction: Transaction,
  column: 'receivedQty' | 'creditedQty',
  units: { shipmentId: string | null; orderLineId: string; quantity: number }[],
): Promise<void> {
  await transaction
    .update(shipmentLines)
    .set({ [column]: sql`${shipmentLines[column]} + units.quantity` })
    .from(
      sql`json_to_recordset(${JSON.stringify(units)}) as units("shipmentId" uuid, "orderLineId" uuid, quantity int)`,
    )
    .where(
      and(
        eq(shipmentLines.shipmentId, sql`units."shipmentId"`),
        eq(shipmentLines.orderLineId, sql`units."orderLineId"`),
      ),
    );
}
