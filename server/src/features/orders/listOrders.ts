import { and, desc, eq, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { formatOrderNumber } from './formatOrderNumber.js';
import { matchVisibleOrders } from './orderAccess.js';
import type { OrderListQuery, OrderSummary } from './orders.schemas.js';
import { orderLines, orders } from './orders.tables.js';

export const orderSummaryColumns = {
  id: orders.id,
  sequenceNumber: orders.sequenceNumber,
  status: orders.status,
  buyerId: orders.buyerId,
  buyerName: orders.buyerName,
  lineCount: orders.lineCount,
  imageUrls: orders.imageUrls,
  currency: orders.currency,
  totalCents: orders.totalCents,
  estimatedDeliveryDate: orders.estimatedDeliveryDate,
  createdAt: orders.createdAt,
  placedAt: orders.placedAt,
  expiresAt: orders.expiresAt,
};

/** Selects the orders after the cursor, in a list sorted by descending `sequenceNumber`. */
export function matchOrdersAfterCursor(cursor: string | undefined): SQL | undefined {
  const lastSequenceNumber = decodeCursor(cursor, z.int32());
  return lastSequenceNumber === undefined ? undefined : lt(orders.sequenceNumber, lastSequenceNumber);
}

export function createOrderPage<Row extends { sequenceNumber: number }>(
  rows: Row[],
  limit: number,
): Page<Row & { number: string }> {
  const numberedRows = rows.map(row => ({ ...row, number: formatOrderNumber(row.sequenceNumber) }));
  return createPage(numberedRows, limit, row => row.sequenceNumber);
}

function matchFilters(
  { status, from, to, categoryId, buyerId, costCentreId }: OrderListQuery,
  timeZone: string,
): SQL | undefined {
  const conditions: SQL[] = [];
  if (status) conditions.push(inArray(orders.status, status));
  if (from) conditions.push(sql`${orders.placedAt} >= ${from}::timestamp at time zone ${timeZone}`);
  if (to) conditions.push(sql`${orders.placedAt} < (${to}::date + 1)::timestamp at time zone ${timeZone}`);
  if (buyerId) conditions.push(eq(orders.buyerId, buyerId));
  if (costCentreId) {
    conditions.push(costCentreId === 'none' ? isNull(orders.costCentreId) : eq(orders.costCentreId, costCentreId));
  }
  if (categoryId) {
    conditions.push(
      sql`exists (select from ${orderLines} where ${orderLines.orderId} = ${orders.id} and ${orderLines.categoryId} = ${categoryId})`,
    );
  }
  return and(...conditions);
}

export async function listOrders(
  { database, member, business }: MemberContext,
  query: OrderListQuery,
): Promise<Page<OrderSummary>> {
  const rows = await database
    .select(orderSummaryColumns)
    .from(orders)
    .where(
      and(matchVisibleOrders(member), matchFilters(query, business.timeZone), matchOrdersAfterCursor(query.cursor)),
    )
    .orderBy(desc(orders.sequenceNumber))
    .limit(query.limit + 1);
  return createOrderPage(rows, query.limit);
}
