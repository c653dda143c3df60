import { and, eq, isNull } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, runTransaction } from '../../database/database.js';
import { ApiError, assertBelowLimit, createNotFoundError, getRowOrNotFound } from '../../http/apiError.js';
import { getPlan, lockBusiness } from '../accounts/businesses.js';
import type { CostCentreInput, CostCentreView } from './costCentres.schemas.js';
import { costCentres } from './costCentres.tables.js';
import { addBudgets, listActiveCostCentres } from './listCostCentres.js';

const MAX_COST_CENTRE_COUNT = 200;

/** Creates a cost centre or, given `costCentreId`, replaces one. */
export function saveCostCentre(
  context: MemberContext,
  input: CostCentreInput,
  costCentreId?: string,
): Promise<CostCentreView> {
  return runTransaction(context.database, async transaction => {
    const business = await lockBusiness(transaction, context.business.id);
    const centres = await listActiveCostCentres(transaction, business.id);
    const current = centres.find(centre => centre.id === costCentreId);
    if (costCentreId && !current) throw createNotFoundError('cost centre');
    if (!current) assertBelowLimit(centres.length, MAX_COST_CENTRE_COUNT, 'cost centres');
    if (centres.some(centre => centre !== current && centre.name.toLowerCase() === input.name.toLowerCase())) {
      const message = 'You already have a cost centre with this name.';
      throw new ApiError(409, 'duplicate_cost_centre', message, { fields: { name: message } });
    }
    const isBudgetSet = input.monthlyBudgetCents !== null && input.monthlyBudgetCents !== current?.monthlyBudgetCents;
    if (isBudgetSet && getPlan(business, context.clock.now()) !== 'premium') {
      throw new ApiError(403, 'premium_required', 'Setting a monthly budget needs the Premium plan.');
    }

    const rows = current
      ? await transaction.update(costCentres).set(input).where(eq(costCentres.id, current.id)).returning()
      : await transaction
          .insert(costCentres)
          .values({ ...input, businessId: business.id })
          .returning();
    return getOnlyRow(await addBudgets(transaction, context, rows));
  });
}

export async function archiveCostCentre(
  { database, business, clock }: MemberContext,
  costCentreId: string,
): Promise<void> {
  const rows = await database
    .update(costCentres)
    .set({ archivedAt: clock.now() })
    .where(
      and(eq(costCentres.businessId, business.id), eq(costCentres.id, costCentreId), isNull(costCentres.archivedAt)),
    )
    .returning();
  getRowOrNotFound(rows, 'cost centre');
}
