import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { creditNoteSchema, invoiceSchema, toCreditNoteReply, toInvoiceReply } from '../invoices/invoices.schemas.js';
import { creditNotes, invoices } from '../invoices/invoices.tables.js';
import { getVisibleOrder } from '../orders/getOrder.js';
import { loadFulfilment } from './loadFulfilments.js';
import { matchLines } from './matchLines.js';
import { matchLineSchema, shipmentSchema } from './shipments.schemas.js';

export const orderFulfilmentSchema = z
  .object({
    shipments: z.array(shipmentSchema),
    matchLines: z.array(matchLineSchema),
    invoice: invoiceSchema.nullable(),
    creditNotes: z.array(creditNoteSchema),
  })
  .meta({ id: 'OrderFulfilment' });

export async function getOrderFulfilment(
  { database, member }: MemberContext,
  orderId: string,
): Promise<z.input<typeof orderFulfilmentSchema>> {
  const order = await getVisibleOrder(database, member, orderId);
  if (!order.placedAt) return { shipments: [], matchLines: [], invoice: null, creditNotes: [] };

  const fulfilment = await loadFulfilment(database, order);
  const [invoice] = await database.select().from(invoices).where(eq(invoices.orderId, orderId));
  const creditNoteRows = await database
    .select()
    .from(creditNotes)
    .where(eq(creditNotes.orderId, orderId))
    .orderBy(creditNotes.number);
  return {
    shipments: fulfilment.shipments,
    matchLines: matchLines(fulfilment),
    invoice: invoice ? toInvoiceReply(invoice) : null,
    creditNotes: creditNoteRows.map(toCreditNoteReply),
  };
}
