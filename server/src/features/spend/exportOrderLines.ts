import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Executor } from '../../database/database.js';
import type { FileReply } from '../../http/sendFile.js';
import { getLocalDate } from '../../utils/dates.js';
import { groupBy } from '../../utils/groupBy.js';
import { creditNoteLines, invoices } from '../invoices/invoices.tables.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import { orderLines, orders, type Order, type OrderLine } from '../orders/orders.tables.js';
import { sumCents } from './getSpendTotal.js';
import { getDayEnd, getDayStart, resolvePeriod, type Period } from './period.js';

type ExportedOrder = Pick<
  Order,
  'id' | 'sequenceNumber' | 'status' | 'purchaseOrderNumber' | 'buyerName' | 'costCentre' | 'currency'
> & { placedAt: Date; regionCode: string; invoiceNumber: string | null };

type ExportedLine = OrderLine & { creditedCents: number };

interface ExportRow {
  order: ExportedOrder;
  date: string;
  line: ExportedLine;
}

const ORDERS_PER_BATCH = 500;
const CSV_OPTIONS = { record_delimiter: 'windows', quoted_match: /[\r\n;\t]/, escape_formulas: true } as const;

const formatAmount = (cents: number): string => (cents / 100).toFixed(2);
const getTotalCents = (line: OrderLine): number => line.quantity * line.unitPriceCents + line.taxCents;

// No amount is negative, so `escape_formulas` leaves them all as numbers.
const COLUMNS: Record<string, (row: ExportRow) => string | number | null> = {
  Date: ({ date }) => date,
  Order: ({ order }) => formatOrderNumber(order.sequenceNumber),
  Status: ({ order }) => order.status,
  Invoice: ({ order }) => order.invoiceNumber,
  'Purchase order': ({ order }) => order.purchaseOrderNumber,
  Buyer: ({ order }) => order.buyerName,
  'Cost centre': ({ order }) => order.costCentre,
  Region: ({ order }) => order.regionCode,
  Category: ({ line }) => line.category,
  SKU: ({ line }) => line.sku,
  Product: ({ line }) => line.title,
  Quantity: ({ line }) => line.quantity,
  'Unit price': ({ line }) => formatAmount(line.unitPriceCents),
  Subtotal: ({ line }) => formatAmount(line.quantity * line.unitPriceCents),
  Tax: ({ line }) => formatAmount(line.taxCents),
  'Tax exempt': ({ line }) => (line.isTaxExempt ? 'yes' : 'no'),
  Total: ({ line }) => formatAmount(getTotalCents(line)),
  'Received quantity': ({ line }) => line.receivedQty,
  'Credited quantity': ({ line }) => line.creditedQty,
  Credited: ({ line }) => formatAmount(line.creditedCents),
  'Net total': ({ line }) => formatAmount(getTotalCents(line) - line.creditedCents),
  Currency: ({ order }) => order.currency,
};

function listOrdersAfter(
  { database, business }: MemberContext,
  period: Period,
  limit: number,
  lastOrder?: ExportedOrder,
): Promise<ExportedOrder[]> {
  const { id, sequenceNumber, status, purchaseOrderNumber, buyerName, costCentre, currency, placedAt } = orders;
  return database
    .select({
      id,
      sequenceNumber,
      status,
      purchaseOrderNumber,
      buyerName,
      costCentre,
      currency,
      placedAt: sql`${placedAt}`.mapWith(placedAt),
      regionCode: sql<string>`${orders.address} ->> 'regionCode'`,
      invoiceNumber: invoices.number,
    })
    .from(orders)
    .leftJoin(invoices, eq(invoices.orderId, id))
    .where(
      and(
        eq(orders.businessId, business.id),
        gte(placedAt, lastOrder?.placedAt ?? getDayStart(period.from, business.timeZone)),
        lt(placedAt, getDayEnd(period.to, business.timeZone)),
        lastOrder && sql`(${placedAt}, ${sequenceNumber}) > (${lastOrder.placedAt}, ${lastOrder.sequenceNumber})`,
      ),
    )
    .orderBy(placedAt, sequenceNumber)
    .limit(limit);
}

async function listLinesByOrderId(executor: Executor, orderIds: string[]): Promise<Map<string, ExportedLine[]>> {
  const rows = await executor
    .select({
      line: orderLines,
      creditedCents: sumCents(sql`${creditNoteLines.subtotalCents} + ${creditNoteLines.taxCents}`),
    })
    .from(orderLines)
    .leftJoin(creditNoteLines, eq(creditNoteLines.orderLineId, orderLines.id))
    .where(inArray(orderLines.orderId, orderIds))
    .groupBy(orderLines.id)
    .orderBy(orderLines.position);
  const lines = rows.map(({ line, creditedCents }) => ({ ...line, creditedCents }));
  return groupBy(lines, line => line.orderId);
}

/** Reads a batch only when the client has taken the previous one, and holds no connection in between. */
export async function* generateCsv(
  context: MemberContext,
  period: Period,
  batchSize = ORDERS_PER_BATCH,
): AsyncGenerator<string> {
  // Excel reads the file as UTF-8 only after a byte order mark.
  yield stringify([Object.keys(COLUMNS)], { ...CSV_OPTIONS, bom: true });

  const cellGetters = Object.values(COLUMNS);
  let batch = await listOrdersAfter(context, period, batchSize);
  while (batch.length > 0) {
    const orderIds = batch.map(order => order.id);
    const linesByOrderId = await listLinesByOrderId(context.database, orderIds);
    const records = batch.flatMap(order => {
      const date = getLocalDate(order.placedAt, context.business.timeZone);
      const lines = linesByOrderId.get(order.id) ?? [];
      return lines.map(line => cellGetters.map(getCell => getCell({ order, date, line })));
    });
    yield stringify(records, CSV_OPTIONS);
    batch = await listOrdersAfter(context, period, batchSize, batch.at(-1));
  }
}

export function exportOrderLines(context: MemberContext, dates: Partial<Period>): FileReply {
  const period = resolvePeriod(dates, getLocalDate(context.clock.now(), context.business.timeZone));
  return {
    content: Readable.from(generateCsv(context, period), { objectMode: false }),
    fileName: `order-lines-${period.from}-to-${period.to}.csv`,
  };
}
