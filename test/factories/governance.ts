import { addDays } from 'date-fns/addDays';
import type { ApprovalDetail, Policy } from '../../src/types/governance';
import { buildOrder } from './order';

export function buildApproval(overrides: Partial<ApprovalDetail> = {}): ApprovalDetail {
  const order = buildOrder({
    id: 'order-1',
    number: 'TC-1051',
    status: 'pending_approval',
    totalCents: 72_000,
    placedAt: null,
    expiresAt: addDays(new Date(), 7).toISOString(),
    approvalReasons: [{ code: 'over_limit', message: 'Over the $500.00 limit per order' }],
    costCentre: 'Operations',
    canDecide: true,
  });
  return { ...order, budget: null, ...overrides };
}

export function buildPolicy(overrides: Partial<Policy> = {}): Policy {
  const category = { categoryId: 'category-1', category: 'Furniture' };
  return { id: 'policy-1', ...category, kind: 'block', reason: 'Ask Facilities', preferredProducts: [], ...overrides };
}
