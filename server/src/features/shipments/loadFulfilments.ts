import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import { groupBy } from '../../utils/groupBy.js';
import { sumBy } from '../../utils/money.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import { orderLines, orders, type Order, type OrderLine } from '../orders/orders.tables.js';
import { receiptLines, receipts } from '../receiving/receiving.tables.js';
import type { ReceiptDetail, ShipmentDetail, ShipmentLineDetail } from './shipments.schemas.js';
import { shipmentLines, shipments, type Shipment, type ShipmentLine } from './shipments.tables.js';

/** An order with everything that was shipped and received for it. Shipments and receipts are oldest first. */
export interface Fulfilment {
  order: Order;
  lines: OrderLine[];
  shipments: (Shipment & ShipmentDetail)[];
}

export async function loadFulfilment(executor: Executor, order: Order): Promise<Fulfilment> {
  return getOnlyRow(await loadFulfilments(executor, [order]));
}

/** Counts the order's units that are neither received nor credited, shipped or not. */
export function countOpenUnits({ lines }: Fulfilment): number {
  return sumBy(lines, line => line.quantity - line.receivedQty - line.creditedQty);
}

export function getShipment(fulfilment: Fulfilment, shipmentId: string): Shipment & ShipmentDetail {
  return getOnlyRow(fulfilment.shipments.filter(shipment => shipment.id === shipmentId));
}

export async function loadShipment(executor: Executor, order: Order, shipmentId: string): Promise<ShipmentDetail> {
  return getShipment(await loadFulfilment(executor, order), shipmentId);
}

/** Returns the order that a shipment belongs to, or refuses with 404. */
export async function getShipmentOrder(executor: Executor, shipmentId: string): Promise<Order> {
  const rows = await executor
    .select(getTableColumns(orders))
    .from(shipments)
    .innerJoin(orders, eq(orders.id, shipments.orderId))
    .where(eq(shipments.id, shipmentId));
  return getRowOrNotFound(rows, 'shipment');
}

/** Runs at most four statements for any number of orders. */
export async function loadFulfilments(executor: Executor, orderRows: Order[]): Promise<Fulfilment[]> {
  const orderIds = orderRows.map(order => order.id);
  const lineRows = await executor
    .select({ orderLine: orderLines, shipmentLine: shipmentLines })
    .from(orderLines)
    .leftJoin(shipmentLines, eq(shipmentLines.orderLineId, orderLines.id))
    .where(inArray(orderLines.orderId, orderIds))
    .orderBy(orderLines.position);
  const shipmentRows = await executor
    .select()
    .from(shipments)
    .where(inArray(shipments.orderId, orderIds))
    .orderBy(shipments.packageNumber);
  const receiptDetails = await loadReceipts(
    executor,
    shipmentRows.map(shipment => shipment.id),
  );

  const distinctLines = [...new Map(lineRows.map(row => [row.orderLine.id, row.orderLine])).values()];
  const linesByOrderId = groupBy(distinctLines, line => line.orderId);
  const shippedRows = lineRows.flatMap(({ orderLine, shipmentLine }) =>
    shipmentLine ? [{ orderLine, shipmentLine }] : [],
  );
  const shippedRowsByShipmentId = groupBy(shippedRows, row => row.shipmentLine.shipmentId);
  const shipmentsByOrderId = groupBy(shipmentRows, shipment => shipment.orderId);
  const receiptsByShipmentId = groupBy(receiptDetails, receipt => receipt.shipmentId);

  return orderRows.map(order => {
    const orderShipments = shipmentsByOrderId.get(order.id) ?? [];
    const shipmentDetails = orderShipments.map(shipment => {
      const shipmentReceipts = receiptsByShipmentId.get(shipment.id) ?? [];
      const rows = shippedRowsByShipmentId.get(shipment.id) ?? [];
      return {
        ...shipment,
        orderNumber: formatOrderNumber(order.sequenceNumber),
        buyerId: order.buyerId,
        buyerName: order.buyerName,
        packageCount: orderShipments.length,
        lines: rows.map(row => describeShipmentLine(row.orderLine, row.shipmentLine, shipmentReceipts)),
        receipts: shipmentReceipts,
      };
    });
    return { order, lines: linesByOrderId.get(order.id) ?? [], shipments: shipmentDetails };
  });
}

async function loadReceipts(executor: Executor, shipmentIds: string[]): Promise<ReceiptDetail[]> {
  if (shipmentIds.length === 0) return [];
  const receiptRows = await executor
    .select()
    .from(receipts)
    .where(inArray(receipts.shipmentId, shipmentIds))
    .orderBy(receipts.at);
  if (receiptRows.length === 0) return [];
  const receiptIds = receiptRows.map(receipt => receipt.id);
  const lines = await executor.select().from(receiptLines).where(inArray(receiptLines.receiptId, receiptIds));
  const linesByReceiptId = groupBy(lines, line => line.receiptId);
  return receiptRows.map(receipt => ({ ...receipt, lines: linesByReceiptId.get(receipt.id) ?? [] }));
}

function describeShipmentLine(
  { sku, title, imageUrl }: OrderLine,
  shipmentLine: ShipmentLine,
  shipmentReceipts: ReceiptDetail[],
): ShipmentLineDetail {
  const counts = shipmentReceipts.flatMap(receipt =>
    receipt.lines.filter(line => line.orderLineId === shipmentLine.orderLineId),
  );
  const shortQty = counts.length > 0 ? shipmentLine.openQty : 0;
  const damagedQty = Math.min(
    shortQty,
    sumBy(counts, count => count.damagedQty),
  );
  const extraQty = sumBy(counts, count => count.extraQty);
  return { ...shipmentLine, sku, title, imageUrl, missingQty: shortQty - damagedQty, damagedQty, extraQty };
}
