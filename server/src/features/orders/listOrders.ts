import { and, desc, eq, inArray, isNull, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import type { Member } from '../accounts/accounts.tables.js';
import { formatOrderNumber } from './formatOrderNumber.js';
import { listVisibilityScopes } from './orderAccess.js';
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
  const numberedRows = rows.map(row => Object.assign(row, { number: formatOrderNumber(row.sequenceNumber) }));
  return createPage(numberedRows, limit, row => row.sequenceNumber);
}

function matchFilters(
  { from, to, categoryId, buyerId, costCentreId }: OrderListQuery,
  timeZone: string,
): SQL | undefined {
  const conditions: SQL[] = [];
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

/** Splits the member's orders into parts that one index each returns in order. No index does that for an OR. */
function listParts(member: Member, { status: statuses }: OrderListQuery): SQL[] {
  const scopes = listVisibilityScopes(member);
  if (!statuses) return scopes;
  const statusConditions = member.roles.includes('admin')
    ? [...new Set(statuses)].map(status => eq(orders.status, status))
    : [inArray(orders.status, statuses)];
  return scopes.flatMap(scope => statusConditions.map(hasStatus => sql`${scope} and ${hasStatus}`));
}

/** A period is listed by `placedAt`, so that its index finds an old period without passing the later orders. */
function getOrdering(businessId: string, query: OrderListQuery): { orderBy: SQL[]; isAfterCursor: SQL | undefined } {
  if (!query.from && !query.to) {
    return { orderBy: [desc(orders.sequenceNumber)], isAfterCursor: matchOrdersAfterCursor(query.cursor) };
  }
  const lastSequenceNumber = decodeCursor(query.cursor, z.int32());
  const lastKey = sql`select placed_at, sequence_number from ${orders} as last_order
    where last_order.business_id = ${businessId} and last_order.sequence_number = ${lastSequenceNumber}`;
  return {
    orderBy: [desc(orders.placedAt), desc(orders.sequenceNumber)],
    isAfterCursor:
      lastSequenceNumber === undefined ? undefined : sql`(${orders.placedAt}, ${orders.sequenceNumber}) < (${lastKey})`,
  };
}

export async function listOrders(
  { database, member, business }: MemberContext,
  query: OrderListQuery,
): Promise<Page<OrderSummary>> {
  const { orderBy, isAfterCursor } = getOrdering(business.id, query);
  const rowLimit = query.limit + 1;
  const parts = listParts(member, query).map(part => and(part, matchFilters(query, business.timeZone), isAfterCursor));
  const selectFirstIds = (part: SQL | undefined): SQLWrapper =>
    database
      .select({ id: orders.id })
      .from(orders)
      .where(part)
      .orderBy(...orderBy)
      .limit(rowLimit);
  const rows = await database
    .select(orderSummaryColumns)
    .from(orders)
    .where(
      parts.length === 1 ? parts[0] : sql`${orders.id} in (${sql.join(parts.map(selectFirstIds), sql` union all `)})`,
    )
    .orderBy(...orderBy)
    .limit(rowLimit);
  return createOrderPage(rows, query.limit);
}
