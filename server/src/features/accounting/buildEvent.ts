import { eq } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../database/database.js';
import { creditNoteLines, creditNotes, invoices } from '../invoices/invoices.tables.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import { orderLines, orders, type Order } from '../orders/orders.tables.js';
import type { AccountingSync } from './accounting.tables.js';
import type { AccountingEvent } from './sendEvent.js';

interface Amounts {
  subtotalCents: number;
  taxCents: number;
}

const LINE_COLUMNS = {
  sku: orderLines.sku,
  title: orderLines.title,
  category: orderLines.category,
  isTaxExempt: orderLines.isTaxExempt,
  unitPriceCents: orderLines.unitPriceCents,
};

function listAmounts({ subtotalCents, taxCents }: Amounts): Amounts & { totalCents: number } {
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

async function describeOrder(executor: Executor, order: Order): Promise<object> {
  const lines = await executor
    .select({ ...LINE_COLUMNS, quantity: orderLines.quantity, taxCents: orderLines.taxCents })
    .from(orderLines)
    .where(eq(orderLines.orderId, order.id))
    .orderBy(orderLines.position);
  return {
    ...listAmounts(order),
    lines: lines.map(line => ({
      ...line,
      ...listAmounts({ subtotalCents: line.quantity * line.unitPriceCents, taxCents: line.taxCents }),
    })),
  };
}

async function describeCreditNote(executor: Executor, creditNoteId: string): Promise<object> {
  const creditNote = getOnlyRow(await executor.select().from(creditNotes).where(eq(creditNotes.id, creditNoteId)));
  const { quantity, subtotalCents, taxCents } = creditNoteLines;
  const lines = await executor
    .select({ ...LINE_COLUMNS, quantity, subtotalCents, taxCents })
    .from(creditNoteLines)
    .innerJoin(orderLines, eq(orderLines.id, creditNoteLines.orderLineId))
    .where(eq(creditNoteLines.creditNoteId, creditNoteId))
    .orderBy(orderLines.position);
  return {
    creditNote: { number: creditNote.number, issueDate: creditNote.issueDate, reason: creditNote.reason },
    ...listAmounts(creditNote),
    lines: lines.map(line => ({ ...line, ...listAmounts(line) })),
  };
}

/** Reads only snapshots, so that every attempt sends the same body. docs/accounting.md describes the format. */
export async function buildEvent(executor: Executor, sync: AccountingSync): Promise<AccountingEvent> {
  const { order, invoice } = getOnlyRow(
    await executor
      .select({
        order: orders,
        invoice: { number: invoices.number, issueDate: invoices.issueDate, dueDate: invoices.dueDate },
      })
      .from(orders)
      .leftJoin(invoices, eq(invoices.orderId, orders.id))
      .where(eq(orders.id, sync.orderId)),
  );
  const details =
    sync.eventType === 'order.placed'
      ? await describeOrder(executor, order)
      : await describeCreditNote(executor, sync.id);
  return {
    id: sync.id,
    type: sync.eventType,
    timestamp: sync.occurredAt,
    data: {
      businessId: order.businessId,
      orderId: order.id,
      orderNumber: formatOrderNumber(order.sequenceNumber),
      purchaseOrderNumber: order.purchaseOrderNumber,
      costCentre: order.costCentre,
      buyerName: order.buyerName,
      paymentKind: order.paymentKind,
      invoice,
      currency: order.currency,
      taxRegionCode: order.address.regionCode,
      taxRatePpm: order.taxRatePpm,
      ...details,
    },
  };
}
