import { and, desc, eq, isNull, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery, UNNAMED_STATEMENT } from '../../database/database.js';
import { selectJsonObject } from '../../database/jsonSelections.js';
import type { Page } from '../../http/pagination.js';
import type { Role } from '../accounts/accounts.tables.js';
import { listVisibilityScopes } from './orderAccess.js';
import { createOrderPage, decodeOrderCursor, orderSummaryColumns } from './orderPages.js';
import type { OrderListQuery, OrderSummary } from './orders.schemas.js';
import { orderLines, orders } from './orders.tables.js';

/** Everything that decides the SQL of an order list. */
interface ListShape {
  roles: Role[];
  statusCount: number;
  hasFrom: boolean;
  hasTo: boolean;
  hasBuyer: boolean;
  hasCategory: boolean;
  costCentre: 'any' | 'none' | 'one';
  hasCursor: boolean;
}

const businessId = sql.placeholder('businessId');
const timeZone = sql.placeholder('timeZone');
const lastSequenceNumber = sql.placeholder('lastSequenceNumber');
const rowLimit = sql.placeholder('rowLimit');

function matchFilters({ hasFrom, hasTo, hasBuyer, hasCategory, costCentre }: ListShape): SQL | undefined {
  const periodStart = sql`${sql.placeholder('from')}::timestamp at time zone ${timeZone}`;
  const periodEnd = sql`(${sql.placeholder('to')}::date + 1)::timestamp at time zone ${timeZone}`;
  const hasLineInCategory = sql`exists (
    select from ${orderLines}
    where ${orderLines.orderId} = ${orders.id} and ${orderLines.categoryId} = ${sql.placeholder('categoryId')})`;
  return and(
    hasFrom ? sql`${orders.placedAt} >= ${periodStart}` : undefined,
    hasTo ? sql`${orders.placedAt} < ${periodEnd}` : undefined,
    hasBuyer ? eq(orders.buyerId, sql.placeholder('buyerId')) : undefined,
    hasCategory ? hasLineInCategory : undefined,
    costCentre === 'none' ? isNull(orders.costCentreId) : undefined,
    costCentre === 'one' ? eq(orders.costCentreId, sql.placeholder('costCentreId')) : undefined,
  );
}

/** Splits the member's orders into parts that one index each returns in order. No index does that for an OR. */
function listParts({ roles, statusCount }: ListShape): SQL[] {
  const scopes = listVisibilityScopes({ id: sql.placeholder('memberId'), businessId, roles });
  if (statusCount === 0) return scopes;
  const statuses = sql`(${sql.placeholder('statuses')}::text[])`;
  const statusConditions = roles.includes('admin')
    ? Array.from({ length: statusCount }, (_, index) => sql`${orders.status} = ${statuses}[${index + 1}]`)
    : [sql`${orders.status} = any(${statuses})`];
  return scopes.flatMap(scope => statusConditions.map(hasStatus => sql`${scope} and ${hasStatus}`));
}

/** A period is listed by `placedAt`, so that its index finds an old period without passing the later orders. */
function getOrdering({ hasFrom, hasTo }: ListShape): { orderBy: SQL[]; isAfterCursor: SQL } {
  if (!hasFrom && !hasTo) {
    return { orderBy: [desc(orders.sequenceNumber)], isAfterCursor: lt(orders.sequenceNumber, lastSequenceNumber) };
  }
  const lastKey = sql`select placed_at, sequence_number from ${orders} as last_order
    where last_order.business_id = ${businessId} and last_order.sequence_number = ${lastSequenceNumber}`;
  return {
    orderBy: [desc(orders.placedAt), desc(orders.sequenceNumber)],
    isAfterCursor: sql`(${orders.placedAt}, ${orders.sequenceNumber}) < (${lastKey})`,
  };
}

const getListQuery = definePreparedQuery((executor, shape: ListShape) => {
  const { orderBy, isAfterCursor } = getOrdering(shape);
  const parts = listParts(shape).map(part =>
    and(part, matchFilters(shape), shape.hasCursor ? isAfterCursor : undefined),
  );
  const selectFirstIds = (part: SQL | undefined): SQLWrapper =>
    executor
      .select({ id: orders.id })
      .from(orders)
      .where(part)
      .orderBy(...orderBy)
      .limit(rowLimit);
  return executor
    .select({ order: selectJsonObject(orderSummaryColumns) })
    .from(orders)
    .where(
      parts.length === 1 ? parts[0] : sql`${orders.id} in (${sql.join(parts.map(selectFirstIds), sql` union all `)})`,
    )
    .orderBy(...orderBy)
    .limit(rowLimit)
    .prepare(UNNAMED_STATEMENT);
});

export async function listOrders(
  { database, member, business }: MemberContext,
  query: OrderListQuery,
): Promise<Page<OrderSummary>> {
  const { from, to, buyerId, categoryId, costCentreId, cursor, limit } = query;
  const statuses = [...new Set(query.status)];
  const rows = await getListQuery(database, {
    roles: member.roles.toSorted(),
    statusCount: statuses.length,
    hasFrom: from !== undefined,
    hasTo: to !== undefined,
    hasBuyer: buyerId !== undefined,
    hasCategory: categoryId !== undefined,
    costCentre: costCentreId === 'none' ? 'none' : costCentreId ? 'one' : 'any',
    hasCursor: cursor !== undefined,
  }).execute({
    ...query,
    statuses,
    memberId: member.id,
    businessId: business.id,
    timeZone: business.timeZone,
    lastSequenceNumber: decodeOrderCursor(cursor),
    rowLimit: limit + 1,
  });
  const summaries = rows.map(row => row.order);
  return createOrderPage(summaries, limit);
}
