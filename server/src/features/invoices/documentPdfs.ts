import { and, eq } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../database/database.js';
import { ApiError, getRowOrNotFound } from '../../http/apiError.js';
import type { FileReply } from '../../http/sendFile.js';
import { listOrderLines } from '../orders/getOrder.js';
import { orderLines, type Order } from '../orders/orders.tables.js';
import { describeCreditNote, describeInvoice, type DocumentContent } from './documentContent.js';
import { creditNoteLines, creditNotes, documentPdfs, invoices, type Invoice } from './invoices.tables.js';
import { renderDocument } from './renderDocument.js';

export async function getInvoicePdf(executor: Executor, order: Order): Promise<FileReply> {
  const invoice = await getInvoice(executor, order);
  return getStoredPdf(executor, invoice.number, async () =>
    describeInvoice(invoice, order, await listOrderLines(executor, order.id)),
  );
}

export async function getCreditNotePdf(executor: Executor, order: Order, creditNoteId: string): Promise<FileReply> {
  const creditNote = getRowOrNotFound(
    await executor
      .select()
      .from(creditNotes)
      .where(and(eq(creditNotes.orderId, order.id), eq(creditNotes.id, creditNoteId))),
    'credit note',
  );
  return getStoredPdf(executor, creditNote.number, async () => {
    const lines = await executor
      .select({ orderLine: orderLines, credit: creditNoteLines })
      .from(creditNoteLines)
      .innerJoin(orderLines, eq(orderLines.id, creditNoteLines.orderLineId))
      .where(eq(creditNoteLines.creditNoteId, creditNote.id))
      .orderBy(orderLines.position);
    return describeCreditNote(creditNote, await getInvoice(executor, order), order, lines);
  });
}

async function getInvoice(executor: Executor, order: Order): Promise<Invoice> {
  const [invoice] = await executor.select().from(invoices).where(eq(invoices.orderId, order.id));
  if (!invoice) throw new ApiError(409, 'invoice_unavailable', 'An order gets its invoice once it is placed.');
  return invoice;
}

/** Renders and stores the PDF on the first call. Of two concurrent first calls, both return the earlier insert. */
async function getStoredPdf(
  executor: Executor,
  documentNumber: string,
  loadContent: () => Promise<DocumentContent>,
): Promise<FileReply> {
  const storedQuery = executor.select().from(documentPdfs).where(eq(documentPdfs.documentNumber, documentNumber));
  let storedPdfs = await storedQuery.execute();
  if (storedPdfs.length === 0) {
    const content = await renderDocument(await loadContent());
    await executor.insert(documentPdfs).values({ documentNumber, content }).onConflictDoNothing();
    storedPdfs = await storedQuery.execute();
  }
  return { content: getOnlyRow(storedPdfs).content, fileName: `${documentNumber}.pdf` };
}
