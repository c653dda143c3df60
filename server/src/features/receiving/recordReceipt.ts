import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Transaction } from '../../database/database.js';
import { ApiError, createFieldError, getRowOrNotFound } from '../../http/apiError.js';
import { sumBy } from '../../utils/money.js';
import { lockOrder } from '../orders/lockOrder.js';
import { orderLines, type Order } from '../orders/orders.tables.js';
import { transitionOrder } from '../orders/transitionOrder.js';
import { closeShippedUnits } from '../shipments/closeShippedUnits.js';
import {
  countOpenUnits,
  getShipment,
  loadFulfilment,
  loadShipment,
  type Fulfilment,
} from '../shipments/loadFulfilments.js';
import { refreshStages } from '../shipments/refreshStages.js';
import type { ReceiptDetail, ShipmentDetail } from '../shipments/shipments.schemas.js';
import { shipments } from '../shipments/shipments.tables.js';
import { countReceiptLines } from './countReceiptLines.js';
import { resolveScanTarget } from './matchScan.js';
import type { NewReceipt, RecordedReceipt } from './receiving.schemas.js';
import { receiptLines, receipts } from './receiving.tables.js';

export function recordReceipt(
  context: MemberContext,
  request: NewReceipt,
  idempotencyKey: string,
): Promise<RecordedReceipt> {
  const { business, member } = context;
  return runTransaction(context.database, async transaction => {
    const order = await lockShipmentOrder(transaction, business.id, request.shipmentId);
    const fulfilment = await loadFulfilment(transaction, order);
    const shipment = getShipment(fulfilment, request.shipmentId);
    const earlierReceipt = await findEarlierReceipt(transaction, member.id, idempotencyKey, shipment);
    if (earlierReceipt) return { ...earlierReceipt, orderStatus: order.status, shipment };

    assertNotReceived(shipment, request);
    const isWholePackage = await checkScannedCode(transaction, shipment, request);
    const lines = countReceiptLines(shipment.lines, request.lines, isWholePackage);
    const receipt = await insertReceipt(transaction, context, { ...request, lines, idempotencyKey });
    await refreshStages(transaction, order.id);
    const orderStatus = (await advanceOrder(transaction, context, fulfilment, lines)).status;
    return { ...receipt, orderStatus, shipment: await loadShipment(transaction, order, shipment.id) };
  });
}

async function lockShipmentOrder(transaction: Transaction, businessId: string, shipmentId: string): Promise<Order> {
  const rows = await transaction
    .select({ orderId: shipments.orderId })
    .from(shipments)
    .where(and(eq(shipments.businessId, businessId), eq(shipments.id, shipmentId)));
  return lockOrder(transaction, businessId, getRowOrNotFound(rows, 'shipment').orderId);
}

async function findEarlierReceipt(
  transaction: Transaction,
  memberId: string,
  idempotencyKey: string,
  shipment: ShipmentDetail,
): Promise<ReceiptDetail | undefined> {
  const [row] = await transaction
    .select({ id: receipts.id, shipmentId: receipts.shipmentId })
    .from(receipts)
    .where(and(eq(receipts.receivedBy, memberId), eq(receipts.idempotencyKey, idempotencyKey)));
  if (row && row.shipmentId !== shipment.id) {
    throw new ApiError(409, 'idempotency_key_reused', 'This request was already used for another package.');
  }
  return shipment.receipts.find(receipt => receipt.id === row?.id);
}

function assertNotReceived(shipment: ShipmentDetail, { knownReceiptCount }: NewReceipt): void {
  const isClosed = shipment.lines.every(line => line.openQty === 0);
  const hasUnseenReceipt = knownReceiptCount !== undefined && knownReceiptCount !== shipment.receipts.length;
  if (!isClosed && !hasUnseenReceipt) return;
  const receiver = shipment.receipts.at(-1)?.receivedByName;
  const message = receiver
    ? `This package was already received by ${receiver}. Nothing was counted again.`
    : 'This package was credited in full, so there is nothing to receive.';
  throw new ApiError(409, 'already_received', message);
}

/** Returns true for a code of the package itself and false for one of a product in it. Any other code is 422. */
async function checkScannedCode(
  transaction: Transaction,
  shipment: ShipmentDetail,
  { scannedCode, symbology }: NewReceipt,
): Promise<boolean> {
  const target = await resolveScanTarget(transaction, { code: scannedCode, symbology });
  if (target.labelBarcode === shipment.labelBarcode || target.trackingCode === shipment.trackingCode) return true;
  if (shipment.lines.some(line => target.productIds.includes(line.productId))) return false;
  throw createFieldError('scannedCode', 'That code does not belong to this package.');
}

async function insertReceipt(
  transaction: Transaction,
  { clock, member }: MemberContext,
  { lines, ...request }: Omit<NewReceipt, 'lines'> & Pick<ReceiptDetail, 'lines'> & { idempotencyKey: string },
): Promise<ReceiptDetail> {
  const { businessId } = member;
  const at = clock.now();
  // The phone's clock can be ahead.
  const scannedAt = request.scannedAt && request.scannedAt < at ? request.scannedAt : at;
  const receipt = getOnlyRow(
    await transaction
      .insert(receipts)
      .values({ ...request, businessId, receivedBy: member.id, receivedByName: member.displayName, scannedAt, at })
      .returning(),
  );
  await transaction.insert(receiptLines).values(lines.map(line => ({ ...line, businessId, receiptId: receipt.id })));
  await transaction
    .update(orderLines)
    .set({ receivedQty: sql`${orderLines.receivedQty} + ${receiptLines.qty}` })
    .from(receiptLines)
    .where(and(eq(receiptLines.receiptId, receipt.id), eq(receiptLines.orderLineId, orderLines.id)));
  const units = lines.map(line => ({
    shipmentId: receipt.shipmentId,
    orderLineId: line.orderLineId,
    quantity: line.qty,
  }));
  await closeShippedUnits(transaction, 'receivedQty', units);
  return { ...receipt, lines };
}

/** `fulfilment` is the state before the receipt of `lines`. */
function advanceOrder(
  transaction: Transaction,
  context: MemberContext,
  fulfilment: Fulfilment,
  lines: ReceiptDetail['lines'],
): Promise<Order> {
  const { order } = fulfilment;
  const receivedQty = sumBy(lines, line => line.qty);
  const kind = receivedQty === countOpenUnits(fulfilment) ? 'received' : 'partially_received';
  const status = receivedQty > 0 ? kind : order.status;
  return transitionOrder(transaction, context, order, {
    status,
    kind,
    actor: context.member,
    note: summarizeCounts(lines),
  });
}

/** Returns text such as "36 received, 2 missing". */
function summarizeCounts(lines: ReceiptDetail['lines']): string {
  const counts = {
    received: sumBy(lines, line => line.qty),
    missing: sumBy(lines, line => line.missingQty),
    damaged: sumBy(lines, line => line.damagedQty),
    extra: sumBy(lines, line => line.extraQty),
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count.toLocaleString('en-US')} ${label}`)
    .join(', ');
}
