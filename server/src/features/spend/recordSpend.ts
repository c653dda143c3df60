import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgInsertBase } from 'drizzle-orm/pg-core';
import { definePreparedQuery, type Executor } from '../../database/database.js';
import { businesses, type Business } from '../accounts/accounts.tables.js';
import { creditNoteLines } from '../invoices/invoices.tables.js';
import { orderLines, orders } from '../orders/orders.tables.js';
import { dailySpend, NO_COST_CENTRE_ID } from './spend.tables.js';

/** Tables to read, joined to `orders` and `order_lines`, and the change in spend that each of their rows causes. */
interface SpendSource {
  tables: SQL;
  totalCents: SQL;
  quantity: SQL;
}

const ORDER_LINE_SOURCE: SpendSource = {
  tables: sql`${orders} join ${orderLines} on ${orderLines.orderId} = ${orders.id}`,
  totalCents: sql`${orderLines.quantity} * ${orderLines.unitPriceCents} + ${orderLines.taxCents}`,
  quantity: sql`${orderLines.quantity}`,
};

const CREDIT_LINE_SOURCE: SpendSource = {
  tables: sql`${ORDER_LINE_SOURCE.tables} join ${creditNoteLines} on ${creditNoteLines.orderLineId} = ${orderLines.id}`,
  totalCents: sql`-(${creditNoteLines.subtotalCents} + ${creditNoteLines.taxCents})`,
  quantity: sql`-${creditNoteLines.quantity}`,
};

// The stored time zone, because a request's copy can predate the business lock and so a rebuild in another zone.
const LOCAL_DATE = sql`(${orders.placedAt} at time zone ${businesses.timeZone})::date`;

// A tier can cost more than the base price, which saves nothing.
const UNIT_SAVINGS_CENTS = sql`greatest(0, ${orderLines.basePriceCents} - ${orderLines.unitPriceCents})`;

function buildSpendUpsert(
  executor: Executor,
  source: SpendSource,
  condition?: SQL,
): Pick<PgInsertBase<typeof dailySpend, NodePgQueryResultHKT>, 'execute' | 'prepare'> {
  return executor
    .insert(dailySpend)
    .select(
      sql`select ${orders.businessId}, keys.dimension, ${LOCAL_DATE}, keys.id, sum(${source.totalCents}),
        sum(${source.quantity} * ${UNIT_SAVINGS_CENTS})
      from ${source.tables}
      join ${businesses} on ${businesses.id} = ${orders.businessId}
      cross join lateral (values
        ('category', ${orderLines.categoryId}),
        ('member', ${orders.buyerId}),
        ('cost_centre', coalesce(${orders.costCentreId}, ${NO_COST_CENTRE_ID}))) as keys (dimension, id)
      where ${condition}
      group by 1, 2, 3, 4`,
    )
    .onConflictDoUpdate({
      target: [dailySpend.businessId, dailySpend.dimension, dailySpend.date, dailySpend.keyId],
      set: {
        totalCents: sql`${dailySpend.totalCents} + excluded.total_cents`,
        savingsCents: sql`${dailySpend.savingsCents} + excluded.savings_cents`,
      },
    });
}

const getOrderSpendQuery = definePreparedQuery(executor =>
  buildSpendUpsert(executor, ORDER_LINE_SOURCE, eq(orders.id, sql.placeholder('orderId'))).prepare(
    'record_order_spend',
  ),
);

/** Call it once, after `lockBusiness` and after the order has its `placedAt`. */
export async function recordOrderSpend(executor: Executor, orderId: string): Promise<void> {
  await getOrderSpendQuery(executor).execute({ orderId });
}

/** Call it once, after `lockBusiness` and after the credit note's lines are inserted. */
export async function recordCreditNoteSpend(executor: Executor, creditNoteId: string): Promise<void> {
  await buildSpendUpsert(executor, CREDIT_LINE_SOURCE, eq(creditNoteLines.creditNoteId, creditNoteId)).execute();
}

/** Derives the business's daily spend from its orders, after a change of time zone or a bulk load. */
export async function rebuildDailySpend(executor: Executor, business: Pick<Business, 'id'>): Promise<void> {
  await executor.delete(dailySpend).where(eq(dailySpend.businessId, business.id));
  const isPlaced = and(eq(orders.businessId, business.id), isNotNull(orders.placedAt));
  await buildSpendUpsert(executor, ORDER_LINE_SOURCE, isPlaced).execute();
  await buildSpendUpsert(executor, CREDIT_LINE_SOURCE, isPlaced).execute();
}
