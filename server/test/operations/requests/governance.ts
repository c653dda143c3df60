import { randomInt } from 'node:crypto';
import type { CostCentre } from '../../../src/features/costCentres/costCentres.tables.js';
import type { Policy } from '../../../src/features/policies/policies.tables.js';
import { createApprovalRule, createCostCentre, createPolicy } from '../../factories/policies.js';
import { buildEmptyRequest, createUniqueName, withPathId, type RequestTable, type Tenant } from '../tenant.js';

// A business has one rule per threshold.
const createThresholdCents = (): number => randomInt(1_000_000_000, 2_000_000_000);

const createRule = ({ database, business }: Tenant): Promise<{ id: string }> =>
  createApprovalRule(database, business, createThresholdCents());

const createBlock = ({ database, business, product }: Tenant): Promise<Policy> =>
  createPolicy(database, business, { categoryId: product.categoryId });

const createCentre = ({ database, business }: Tenant): Promise<CostCentre> =>
  createCostCentre(database, business, { name: createUniqueName() });

const buildRuleBody = ({ admin }: Tenant): Record<string, unknown> => ({
  thresholdAmountCents: createThresholdCents(),
  approverIds: [admin.id],
});

const buildPolicyBody = ({ product }: Tenant): Record<string, unknown> => ({
  categoryId: product.categoryId,
  kind: 'prefer',
  preferredProductIds: [product.id],
});

const buildCentreBody = (): Record<string, unknown> => ({ name: createUniqueName(), monthlyBudgetCents: 100_000 });

export const GOVERNANCE_REQUESTS: RequestTable = {
  listApprovers: buildEmptyRequest,
  listApprovalRules: buildEmptyRequest,
  createApprovalRule: tenant => ({ body: buildRuleBody(tenant) }),
  updateApprovalRule: async tenant => ({ params: { id: (await createRule(tenant)).id }, body: buildRuleBody(tenant) }),
  deleteApprovalRule: withPathId(createRule),

  listPolicies: buildEmptyRequest,
  createPolicy: tenant => ({ body: buildPolicyBody(tenant) }),
  updatePolicy: async tenant => ({ params: { id: (await createBlock(tenant)).id }, body: buildPolicyBody(tenant) }),
  deletePolicy: withPathId(createBlock),

  listCostCentres: buildEmptyRequest,
  createCostCentre: () => ({ body: buildCentreBody() }),
  updateCostCentre: async tenant => ({ params: { id: (await createCentre(tenant)).id }, body: buildCentreBody() }),
  archiveCostCentre: withPathId(createCentre),
};
