import { z } from 'zod';
import type { CreditNote, Invoice } from './invoices.tables.js';

const documentSchema = z.object({
  id: z.uuid(),
  orderId: z.uuid(),
  number: z.string(),
  pdfUrl: z.string().meta({ description: "A path that needs a member's access token" }),
  issueDate: z.iso.date(),
  issuedAt: z.date(),
});

export const invoiceSchema = documentSchema.extend({ dueDate: z.iso.date() }).meta({ id: 'Invoice' });

export const creditNoteSchema = documentSchema
  .extend({ reason: z.string(), subtotalCents: z.int(), taxCents: z.int(), totalCents: z.int() })
  .meta({ id: 'CreditNote' });

export function toInvoiceReply(invoice: Invoice): z.input<typeof invoiceSchema> {
  return { ...invoice, pdfUrl: `/orders/${invoice.orderId}/invoice` };
}

export function toCreditNoteReply(creditNote: CreditNote): z.input<typeof creditNoteSchema> {
  return { ...creditNote, pdfUrl: `/orders/${creditNote.orderId}/credit-notes/${creditNote.id}` };
}
