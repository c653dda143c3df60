import { z } from 'zod';
import { formatMoney } from '../../utils/money.js';
import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import type { CostCentreView } from '../costCentres/costCentres.schemas.js';
import { APPROVAL_REASON_CODES, type ApprovalReason } from '../orders/orders.tables.js';
import type { ApprovalRule } from '../policies/policies.tables.js';

export const approvalReasonSchema = z
  .object({ code: z.enum(APPROVAL_REASON_CODES), message: z.string() })
  .meta({ id: 'ApprovalReason' });

export type RuleTerms = Pick<ApprovalRule, 'thresholdAmountCents' | 'approverIds'>;

interface ApprovalFacts {
  totalCents: number;
  currency: string;
  approvalLimitCents: number | null;
  rules: RuleTerms[];
  products: Pick<ProductSummary, 'title' | 'policyStatus'>[];
  costCentre?: Pick<CostCentreView, 'name' | 'budget'>;
}

export function findHighestMatchingRule(rules: RuleTerms[], totalCents: number): RuleTerms | undefined {
  return rules
    .toSorted((left, right) => right.thresholdAmountCents - left.thresholdAmountCents)
    .find(rule => totalCents >= rule.thresholdAmountCents);
}

/** Returns every rule that an order breaks. The buyer and the approver read the same messages. */
export function getApprovalReasons(facts: ApprovalFacts): ApprovalReason[] {
  const { totalCents, currency, approvalLimitCents, costCentre } = facts;
  const reasons: ApprovalReason[] = [];

  if (approvalLimitCents === 0) {
    reasons.push({ code: 'over_limit', message: 'Every order from this buyer needs approval' });
  } else if (approvalLimitCents !== null && totalCents > approvalLimitCents) {
    reasons.push({
      code: 'over_limit',
      message: `Over the ${formatMoney(approvalLimitCents, currency)} limit per order`,
    });
  }

  const rule = findHighestMatchingRule(facts.rules, totalCents);
  if (rule) {
    const threshold = formatMoney(rule.thresholdAmountCents, currency);
    reasons.push({ code: 'over_threshold', message: `Orders of ${threshold} or more need approval` });
  }

  const nonPreferred = facts.products.filter(product => product.policyStatus === 'non_preferred');
  if (nonPreferred[0]) {
    const subject = nonPreferred.length === 1 ? `${nonPreferred[0].title} is` : `${nonPreferred.length} products are`;
    reasons.push({ code: 'non_preferred', message: `${subject} not preferred` });
  }

  if (costCentre?.budget && totalCents > costCentre.budget.remainingCents) {
    reasons.push({ code: 'over_budget', message: `Over the ${costCentre.name} budget for ${costCentre.budget.month}` });
  }
  return reasons;
}
