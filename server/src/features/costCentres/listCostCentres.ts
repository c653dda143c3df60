import { TZDate } from '@date-fns/tz';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery, type Executor } from '../../database/database.js';
import { orders } from '../orders/orders.tables.js';
import { sumCents } from '../spend/getSpendTotal.js';
import { dailySpend } from '../spend/spend.tables.js';
import type { CostCentreView } from './costCentres.schemas.js';
import { costCentres, type CostCentre } from './costCentres.tables.js';

type BusinessContext = Pick<MemberContext, 'business' | 'clock'>;

const getCostCentresQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(costCentres)
    .where(and(eq(costCentres.businessId, sql.placeholder('businessId')), isNull(costCentres.archivedAt)))
    .orderBy(costCentres.name)
    .prepare('list_cost_centres'),
);

export function listActiveCostCentres(executor: Executor, businessId: string): Promise<CostCentre[]> {
  return getCostCentresQuery(executor).execute({ businessId });
}

/** Placed spend comes from the daily totals, so that the cost does not grow with the month's orders. */
const getCommittedQuery = definePreparedQuery(executor => {
  const businessId = sql.placeholder('businessId');
  return executor
    .select({ id: sql<string>`id`, cents: sumCents(sql`cents`) })
    .from(
      sql`(
        select key_id as id, total_cents as cents from ${dailySpend}
        where business_id = ${businessId} and dimension = 'cost_centre'
          and date between ${sql.placeholder('from')} and ${sql.placeholder('to')}
        union all
        select cost_centre_id, total_cents from ${orders} where business_id = ${businessId} and status = 'pending_approval'
      ) as amounts`,
    )
    .where(sql`id = any(${sql.placeholder('costCentreIds')})`)
    .groupBy(sql`id`)
    .prepare('sum_committed_spend');
});

/** Adds the state of the current month's budget to each cost centre that has one. */
export async function addBudgets(
  executor: Executor,
  { business, clock }: BusinessContext,
  centres: CostCentre[],
): Promise<CostCentreView[]> {
  const budgetedIds = centres.filter(centre => centre.monthlyBudgetCents !== null).map(centre => centre.id);
  if (budgetedIds.length === 0) return centres.map(centre => ({ ...centre, budget: null }));

  const monthStart = startOfMonth(new TZDate(clock.now(), business.timeZone));
  const totals = await getCommittedQuery(executor).execute({
    businessId: business.id,
    costCentreIds: budgetedIds,
    from: format(monthStart, 'yyyy-MM-dd'),
    to: format(endOfMonth(monthStart), 'yyyy-MM-dd'),
  });

  const month = format(monthStart, 'MMMM');
  return centres.map(centre => {
    const budgetCents = centre.monthlyBudgetCents;
    if (budgetCents === null) return { ...centre, budget: null };
    const committedCents = totals.find(total => total.id === centre.id)?.cents ?? 0;
    return { ...centre, budget: { month, budgetCents, committedCents, remainingCents: budgetCents - committedCents } };
  });
}

export async function listCostCentres(executor: Executor, context: BusinessContext): Promise<CostCentreView[]> {
  return addBudgets(executor, context, await listActiveCostCentres(executor, context.business.id));
}
