import { tz } from '@date-fns/tz';
import { eachDayOfInterval } from 'date-fns';
import { and, eq, isNotNull, max, min, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../database/database.js';
import { getLocalDate } from '../../utils/dates.js';
import type { Business } from '../accounts/accounts.tables.js';
import { creditNoteLines } from '../invoices/invoices.tables.js';
import { orderLines, orders } from '../orders/orders.tables.js';
import { dailySpend, NO_COST_CENTRE_ID } from './spend.tables.js';

type BusinessZone = Pick<Business, 'id' | 'timeZone'>;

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

async function addSpend(executor: Executor, source: SpendSource, date: SQL, condition?: SQL): Promise<void> {
  await executor.execute(sql`
    insert into ${dailySpend} (business_id, dimension, date, key_id, total_cents, savings_cents)
    select ${orders.businessId}, keys.dimension, ${date}, keys.id, sum(${source.totalCents}),
      sum(${source.quantity} * (${orderLines.basePriceCents} - ${orderLines.unitPriceCents}))
    from ${source.tables}
    cross join lateral (values
      ('category', ${orderLines.categoryId}),
      ('member', ${orders.buyerId}),
      ('cost_centre', coalesce(${orders.costCentreId}, ${NO_COST_CENTRE_ID}))) as keys (dimension, id)
    where ${condition}
    group by 1, 2, 3, 4
    on conflict (business_id, dimension, date, key_id) do update set
      total_cents = ${dailySpend.totalCents} + excluded.total_cents,
      savings_cents = ${dailySpend.savingsCents} + excluded.savings_cents`);
}

/** Call it once, when the order becomes `placed`: after `lockBusiness`, and after its lines are inserted. */
export function recordOrderSpend(
  executor: Executor,
  business: BusinessZone,
  orderId: string,
  placedAt: Date,
): Promise<void> {
  const date = sql`${getLocalDate(placedAt, business.timeZone)}::date`;
  return addSpend(executor, ORDER_LINE_SOURCE, date, eq(orders.id, orderId));
}

/** Call it once: after `lockBusiness`, and after the credit note's lines are inserted. `placedAt` is the order's. */
export function recordCreditNoteSpend(
  executor: Executor,
  business: BusinessZone,
  creditNoteId: string,
  placedAt: Date,
): Promise<void> {
  const date = sql`${getLocalDate(placedAt, business.timeZone)}::date`;
  return addSpend(executor, CREDIT_LINE_SOURCE, date, eq(creditNoteLines.creditNoteId, creditNoteId));
}

/** Derives the business's daily spend from its orders, after a change of time zone or a bulk load. */
export async function rebuildDailySpend(executor: Executor, business: BusinessZone): Promise<void> {
  await executor.delete(dailySpend).where(eq(dailySpend.businessId, business.id));
  const isPlaced = and(eq(orders.businessId, business.id), isNotNull(orders.placedAt));
  const { start, end } = getOnlyRow(
    await executor
      .select({ start: min(orders.placedAt), end: max(orders.placedAt) })
      .from(orders)
      .where(isPlaced),
  );
  if (!start || !end) return;

  // Days are delimited here because PostgreSQL does not know every time zone name that Node accepts.
  const dayStarts = eachDayOfInterval({ start, end }, { in: tz(business.timeZone) }).map(day => day.toISOString());
  const dayNumber = sql`width_bucket(${orders.placedAt}, ${sql.param(dayStarts)}::timestamptz[])`;
  const date = sql`${getLocalDate(start, business.timeZone)}::date + ${dayNumber} - 1`;
  await addSpend(executor, ORDER_LINE_SOURCE, date, isPlaced);
  await addSpend(executor, CREDIT_LINE_SOURCE, date, isPlaced);
}
