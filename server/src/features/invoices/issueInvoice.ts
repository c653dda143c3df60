import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { sql } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow, type Transaction } from '../../database/database.js';
import type { Order } from '../orders/orders.tables.js';
import { buildNextNumber, createDocumentHeader, type IssueContext } from './documentHeader.js';
import { invoices, type Invoice } from './invoices.tables.js';

export const PAYMENT_TERM_DAYS = 30;

const getInsertQuery = definePreparedQuery(executor => {
  const { counter, number } = buildNextNumber(executor, 'INV', sql.placeholder('issueDate'));
  return executor
    .with(counter)
    .insert(invoices)
    .values({
      number,
      businessId: sql.placeholder('businessId'),
      orderId: sql.placeholder('orderId'),
      seller: sql.placeholder('seller'),
      issueDate: sql.placeholder('issueDate'),
      dueDate: sql.placeholder('dueDate'),
      issuedAt: sql.placeholder('issuedAt'),
    })
    .returning()
    .prepare('insert_invoice');
});

/** Call this last in the transaction that places `order`: every other checkout waits for the counter until commit. */
export async function issueInvoice(
  transaction: Transaction,
  context: IssueContext,
  order: Pick<Order, 'id' | 'businessId' | 'paymentKind'>,
): Promise<Invoice> {
  const header = createDocumentHeader(context);
  const termDays = order.paymentKind === 'invoice' ? PAYMENT_TERM_DAYS : 0;
  const dueDate = formatISO(addDays(parseISO(header.issueDate), termDays), { representation: 'date' });
  return getOnlyRow(
    await getInsertQuery(transaction).execute({ ...header, dueDate, businessId: order.businessId, orderId: order.id }),
  );
}
