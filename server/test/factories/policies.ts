import { getOnlyRow, type Database } from '../../src/database/database.js';
import type { Business } from '../../src/features/accounts/accounts.tables.js';
import { costCentres, type CostCentre } from '../../src/features/costCentres/costCentres.tables.js';
import { approvalRules, policies, type Policy } from '../../src/features/policies/policies.tables.js';

/** A block, unless `kind` says otherwise. */
export async function createPolicy(
  database: Database,
  business: Business,
  values: Partial<Policy> & { categoryId: string },
) {
  const defaults = { businessId: business.id, kind: 'block', reason: 'Ask Facilities' } as const;
  return getOnlyRow(
    await database
      .insert(policies)
      .values({ ...defaults, ...values })
      .returning(),
  );
}

export async function createApprovalRule(
  database: Database,
  business: Business,
  thresholdAmountCents: number,
  approverIds: string[] = [],
) {
  const values = { businessId: business.id, thresholdAmountCents, approverIds };
  return getOnlyRow(await database.insert(approvalRules).values(values).returning());
}

export async function createCostCentre(database: Database, business: Business, values: Partial<CostCentre> = {}) {
  const defaults = { businessId: business.id, name: 'Operations' };
  return getOnlyRow(
    await database
      .insert(costCentres)
      .values({ ...defaults, ...values })
      .returning(),
  );
}
