import { TZDate } from '@date-fns/tz';
import { addMonths, format, startOfMonth } from 'date-fns';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery, type Executor } from '../../database/database.js';
import { orders } from '../orders/orders.tables.js';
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

/** Adds the state of the current month's budget to each cost centre that has one. */
export async function addBudgets(
  executor: Executor,
  { business, clock }: BusinessContext,
  centres: CostCentre[],
): Promise<CostCentreView[]> {
  const budgetedIds = centres.filter(centre => centre.monthlyBudgetCents !== null).map(centre => centre.id);
  if (budgetedIds.length === 0) return centres.map(centre => ({ ...centre, budget: null }));

  const monthStart = startOfMonth(new TZDate(clock.now(), business.timeZone));
  const totals = await executor
    .select({
      id: orders.costCentreId,
      cents: sql`sum(${orders.totalCents} - ${orders.refundedCents})`.mapWith(Number),
    })
    .from(orders)
    .where(
      sql`${orders.businessId} = ${business.id} and ${orders.costCentreId} in ${budgetedIds}
        and (${orders.status} = 'pending_approval'
          or (${orders.placedAt} >= ${new Date(monthStart)} and ${orders.placedAt} < ${new Date(addMonths(monthStart, 1))}))`,
    )
    .groupBy(orders.costCentreId);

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
