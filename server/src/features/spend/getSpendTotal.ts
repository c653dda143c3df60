import { and, between, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../database/database.js';
import type { Period } from './period.js';
import { dailySpend, type SpendDimension } from './spend.tables.js';

export function sumCents(column: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${column}), 0)`.mapWith(Number);
}

export function filterDailySpend(businessId: string, dimension: SpendDimension, period: Period): SQL | undefined {
  return and(
    eq(dailySpend.businessId, businessId),
    eq(dailySpend.dimension, dimension),
    between(dailySpend.date, period.from, period.to),
  );
}

/** Order totals with tax, less credit notes. The caller checks the member's role and the plan. */
export async function getSpendTotalCents(
  executor: Executor,
  business: { id: string },
  period: Period,
  { categoryId }: { categoryId?: string } = {},
): Promise<number> {
  const categoryFilter = categoryId === undefined ? undefined : eq(dailySpend.keyId, categoryId);
  const rows = await executor
    .select({ totalCents: sumCents(dailySpend.totalCents) })
    .from(dailySpend)
    .where(and(filterDailySpend(business.id, 'category', period), categoryFilter));
  return getOnlyRow(rows).totalCents;
}
