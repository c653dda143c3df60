import { and, count, desc, eq, gt, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Executor } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { getLocalDate } from '../../utils/dates.js';
import { sumBy } from '../../utils/money.js';
import { members } from '../accounts/accounts.tables.js';
import { getPlan } from '../accounts/businesses.js';
import { categories } from '../catalog/catalog.tables.js';
import { costCentres } from '../costCentres/costCentres.tables.js';
import { orders } from '../orders/orders.tables.js';
import { filterDailySpend, getSpendTotalCents, sumCents } from './getSpendTotal.js';
import { getPreviousPeriod, listMonths, resolvePeriod, type Period } from './period.js';
import type { Dashboard, SpendGroup } from './spend.schemas.js';
import { dailySpend, type SpendDimension } from './spend.tables.js';

const GROUP_SOURCES = {
  category: { table: categories, nameColumn: categories.name, fallbackName: 'Other' },
  member: { table: members, nameColumn: members.displayName, fallbackName: 'Former member' },
  cost_centre: { table: costCentres, nameColumn: costCentres.name, fallbackName: 'No cost centre' },
};

async function listSpendGroups(
  executor: Executor,
  businessId: string,
  dimension: SpendDimension,
  period: Period,
): Promise<SpendGroup[]> {
  const { table, nameColumn, fallbackName } = GROUP_SOURCES[dimension];
  const totals = executor
    .select({ keyId: dailySpend.keyId, totalCents: sumCents(dailySpend.totalCents).as('total_cents') })
    .from(dailySpend)
    .where(filterDailySpend(businessId, dimension, period))
    .groupBy(dailySpend.keyId)
    .as('totals');
  const rows = await executor
    .select({ id: table.id, name: nameColumn, totalCents: totals.totalCents })
    .from(totals)
    .leftJoin(table, eq(table.id, totals.keyId))
    .where(gt(totals.totalCents, 0))
    .orderBy(desc(totals.totalCents), nameColumn);
  return rows.map(row => ({ ...row, name: row.name ?? fallbackName }));
}

async function summarizeMonths(
  executor: Executor,
  businessId: string,
  period: Period,
): Promise<Pick<Dashboard, 'totalCents' | 'savingsCents' | 'byMonth'>> {
  const monthStart = sql`date_trunc('month', ${dailySpend.date}::timestamp)`;
  const rows = await executor
    .select({
      month: sql<string>`to_char(${monthStart}, 'YYYY-MM')`,
      totalCents: sumCents(dailySpend.totalCents),
      savingsCents: sumCents(dailySpend.savingsCents),
    })
    .from(dailySpend)
    .where(filterDailySpend(businessId, 'category', period))
    .groupBy(monthStart);
  const totalsByMonth = new Map(rows.map(row => [row.month, row.totalCents]));
  return {
    totalCents: sumBy(rows, row => row.totalCents),
    savingsCents: sumBy(rows, row => row.savingsCents),
    byMonth: listMonths(period).map(month => ({ month, totalCents: totalsByMonth.get(month) ?? 0 })),
  };
}

async function summarizePendingOrders(executor: Executor, businessId: string): Promise<Dashboard['pending']> {
  return getOnlyRow(
    await executor
      .select({ orderCount: count(), totalCents: sumCents(orders.totalCents) })
      .from(orders)
      .where(and(eq(orders.businessId, businessId), eq(orders.status, 'pending_approval'))),
  );
}

export async function getDashboard(context: MemberContext, dates: Partial<Period>): Promise<Dashboard> {
  const { business, clock } = context;
  if (getPlan(business, clock.now()) !== 'premium') {
    throw new ApiError(403, 'premium_required', 'The spend dashboard comes with Premium.');
  }
  const period = resolvePeriod(dates, getLocalDate(clock.now(), business.timeZone));
  const previousPeriod = getPreviousPeriod(period);

  return runTransaction(context.database, async transaction => {
    // One snapshot, so that an order placed between two queries cannot make the breakdowns disagree.
    await transaction.execute(sql`set transaction isolation level repeatable read read only`);
    return {
      ...period,
      ...(await summarizeMonths(transaction, business.id, period)),
      currency: context.config.CURRENCY,
      previousPeriod: {
        ...previousPeriod,
        totalCents: await getSpendTotalCents(transaction, business, previousPeriod),
      },
      pending: await summarizePendingOrders(transaction, business.id),
      byCategory: await listSpendGroups(transaction, business.id, 'category', period),
      byMember: await listSpendGroups(transaction, business.id, 'member', period),
      byCostCentre: await listSpendGroups(transaction, business.id, 'cost_centre', period),
    };
  });
}
