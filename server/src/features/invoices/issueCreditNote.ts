import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../database/database.js';
import { sumBy } from '../../utils/money.js';
import { enqueueCreditNoteSync } from '../accounting/enqueueSync.js';
import { orderLines, orders, type Order } from '../orders/orders.tables.js';
import { recordCreditNoteSpend } from '../spend/recordSpend.js';
import { buildNextNumber, createDocumentHeader, type IssueContext } from './documentHeader.js';
import { creditNoteLines, creditNotes, type CreditNote } from './invoices.tables.js';
import { priceCredit } from './priceCredit.js';

interface CreditRequest {
  /** Printed on the credit note. */
  reason: string;
  /** Units to credit by order line id. The default is every unit that is not yet credited. */
  quantities?: ReadonlyMap<string, number>;
  idempotencyKey?: string;
}

/** Credits units of the locked, placed `order`. The caller refunds the returned `totalCents`. */
export async function issueCreditNote(
  transaction: Transaction,
  context: IssueContext,
  order: Pick<Order, 'id' | 'businessId' | 'placedAt'>,
  { reason, quantities, idempotencyKey }: CreditRequest,
): Promise<CreditNote> {
  const { id: orderId, businessId, placedAt } = order;
  if (!placedAt) throw new Error(`Cannot credit an order that was never placed: orderId=${orderId}`);
  const lines = (await transaction.select().from(orderLines).where(eq(orderLines.orderId, orderId))).flatMap(line => {
    const quantity = quantities ? (quantities.get(line.id) ?? 0) : line.quantity - line.creditedQty;
    return quantity > 0 ? [{ businessId, orderLineId: line.id, quantity, ...priceCredit(line, quantity) }] : [];
  });
  const subtotalCents = sumBy(lines, line => line.subtotalCents);
  const taxCents = sumBy(lines, line => line.taxCents);
  const amounts = { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };

  const header = createDocumentHeader(context);
  const { counter, number } = buildNextNumber(transaction, 'CN', header.issueDate);
  const creditNote = getOnlyRow(
    await transaction
      .with(counter)
      .insert(creditNotes)
      .values({ ...header, ...amounts, businessId, orderId, number, reason, idempotencyKey })
      .returning(),
  );
  await transaction.insert(creditNoteLines).values(lines.map(line => ({ ...line, creditNoteId: creditNote.id })));
  await transaction
    .update(orderLines)
    .set({ creditedQty: sql`${orderLines.creditedQty} + ${creditNoteLines.quantity}` })
    .from(creditNoteLines)
    .where(and(eq(creditNoteLines.creditNoteId, creditNote.id), eq(creditNoteLines.orderLineId, orderLines.id)));
  await transaction
    .update(orders)
    .set({ refundedCents: sql`${orders.refundedCents} + ${creditNote.totalCents}` })
    .where(eq(orders.id, orderId));
  await recordCreditNoteSpend(transaction, creditNote.id);
  await enqueueCreditNoteSync(transaction, creditNote, creditNote.issuedAt);
  return creditNote;
}
