import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { createFieldError } from '../../http/apiError.js';
import { formatMoney, sumBy } from '../../utils/money.js';
import { creditNotes, type CreditNote } from '../invoices/invoices.tables.js';
import { issueCreditNote } from '../invoices/issueCreditNote.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import { appendOrderEvent, transitionOrder } from '../orders/transitionOrder.js';
import { refundPayment } from '../payments/ledger.js';
import { allocateCredit, type CreditAllocation } from './allocateCredit.js';
import { closeShippedUnits } from './closeShippedUnits.js';
import { countOpenUnits, type Fulfilment } from './loadFulfilments.js';
import { assertOrderIsOpen, lockFulfilment } from './lockFulfilment.js';
import { matchLines } from './matchLines.js';
import type { ShortageCredit } from './operator.schemas.js';
import { refreshStages } from './refreshStages.js';

/** Refunds units that will not arrive, and closes the order if no unit stays open. Stock is not restored. */
export function creditShortage(
  context: ServerContext,
  orderId: string,
  request: ShortageCredit,
  idempotencyKey: string,
): Promise<CreditNote> {
  return runTransaction(context.database, async transaction => {
    const fulfilment = await lockFulfilment(transaction, orderId);
    const { order, business } = fulfilment;
    const [earlierCreditNote] = await transaction
      .select()
      .from(creditNotes)
      .where(and(eq(creditNotes.orderId, orderId), eq(creditNotes.idempotencyKey, idempotencyKey)));
    if (earlierCreditNote) return earlierCreditNote;

    assertOrderIsOpen(order);
    const allocations = allocateRequest(fulfilment, request);
    await closeShippedUnits(transaction, 'creditedQty', allocations);
    const creditNote = await issueCreditNote(transaction, { ...context, business }, order, {
      reason: request.reason,
      quantities: new Map(request.lines.map(line => [line.orderLineId, line.quantity])),
      idempotencyKey,
    });
    await refreshStages(transaction, orderId);
    await refundPayment(transaction, order, creditNote.totalCents, creditNote.issuedAt);
    await announceCredit(transaction, context, fulfilment, creditNote);

    if (sumBy(allocations, allocation => allocation.quantity) === countOpenUnits(fulfilment)) {
      const status = fulfilment.shipments.length > 0 ? 'received' : 'cancelled';
      await transitionOrder(transaction, context, order, { status, kind: status });
    }
    return creditNote;
  });
}

function allocateRequest(fulfilment: Fulfilment, { lines, shipmentId }: ShortageCredit): CreditAllocation[] {
  const shipments = fulfilment.shipments.filter(shipment => !shipmentId || shipment.id === shipmentId);
  if (shipmentId && shipments.length === 0) {
    throw createFieldError('shipmentId', 'This shipment is not part of the order.');
  }
  const orderLines = matchLines(fulfilment);
  return lines.flatMap((credit, index) => {
    const line = orderLines.find(orderLine => orderLine.orderLineId === credit.orderLineId);
    if (!line) throw createFieldError(`lines.${index}.orderLineId`, 'This line is not part of the order.');
    const allocations = allocateCredit(credit, shipmentId ? 0 : line.unshippedQty, shipments);
    const allocatedQty = sumBy(allocations, allocation => allocation.quantity);
    if (allocatedQty < credit.quantity) {
      throw createFieldError(`lines.${index}.quantity`, `${line.sku} has ${allocatedQty} left to credit.`);
    }
    return allocations;
  });
}

async function announceCredit(
  transaction: Transaction,
  context: ServerContext,
  { order }: Fulfilment,
  { number, reason, totalCents }: CreditNote,
): Promise<void> {
  const amount = formatMoney(totalCents, order.currency);
  await appendOrderEvent(transaction, context, order, { kind: 'credited', note: `${amount}: ${reason}` });
  await enqueueNotification(transaction, [order.buyerId], {
    category: 'shipments',
    title: `${amount} credited on order ${formatOrderNumber(order.sequenceNumber)}`,
    body: reason,
    path: `/app/orders/${order.id}`,
    buttonLabel: 'View order',
    details: [{ label: 'Credit note', value: number }],
  });
}
