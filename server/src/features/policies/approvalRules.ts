import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Executor } from '../../database/database.js';
import {
  ApiError,
  assertBelowLimit,
  createFieldError,
  createNotFoundError,
  getRowOrNotFound,
} from '../../http/apiError.js';
import { lockBusiness } from '../accounts/businesses.js';
import { listApprovalRules, listApproverCandidates } from '../approvals/approverRouting.js';
import { reroutePendingOrders } from '../approvals/reroutePendingOrders.js';
import type { ApprovalRuleInput, ApprovalRuleView, Approver } from './policies.schemas.js';
import { approvalRules, type ApprovalRule } from './policies.tables.js';

const MAX_RULE_COUNT = 20;

export async function listApprovers(executor: Executor, businessId: string): Promise<Approver[]> {
  return (await listApproverCandidates(executor, businessId)).filter(candidate => candidate.roles.includes('approver'));
}

function toRuleView(rule: ApprovalRule, approvers: Approver[]): ApprovalRuleView {
  return { ...rule, approvers: approvers.filter(approver => rule.approverIds.includes(approver.id)) };
}

export async function listApprovalRuleViews({ database, business }: MemberContext): Promise<ApprovalRuleView[]> {
  const approvers = await listApprovers(database, business.id);
  return (await listApprovalRules(database, business.id)).map(rule => toRuleView(rule, approvers));
}

/** Creates a rule or, given `ruleId`, replaces one. */
export function saveApprovalRule(
  context: MemberContext,
  input: ApprovalRuleInput,
  ruleId?: string,
): Promise<ApprovalRuleView> {
  const businessId = context.business.id;
  return runTransaction(context.database, async transaction => {
    await lockBusiness(transaction, businessId);
    const rules = await listApprovalRules(transaction, businessId);
    if (ruleId && !rules.some(rule => rule.id === ruleId)) throw createNotFoundError('approval rule');
    if (!ruleId) assertBelowLimit(rules.length, MAX_RULE_COUNT, 'approval rules');
    if (rules.some(rule => rule.id !== ruleId && rule.thresholdAmountCents === input.thresholdAmountCents)) {
      const message = 'You already have a rule for this amount.';
      throw new ApiError(409, 'duplicate_approval_rule', message, { fields: { thresholdAmountCents: message } });
    }
    const approvers = await listApprovers(transaction, businessId);
    if (!input.approverIds.every(id => approvers.some(approver => approver.id === id))) {
      throw createFieldError('approverIds', 'Choose members of your team who have the approver role.');
    }

    const rows = ruleId
      ? await transaction.update(approvalRules).set(input).where(eq(approvalRules.id, ruleId)).returning()
      : await transaction
          .insert(approvalRules)
          .values({ ...input, businessId })
          .returning();
    await reroutePendingOrders(transaction, businessId);
    return toRuleView(getOnlyRow(rows), approvers);
  });
}

export function deleteApprovalRule({ database, business }: MemberContext, ruleId: string): Promise<void> {
  return runTransaction(database, async transaction => {
    await lockBusiness(transaction, business.id);
    const rows = await transaction
      .delete(approvalRules)
      .where(and(eq(approvalRules.businessId, business.id), eq(approvalRules.id, ruleId)))
      .returning();
    getRowOrNotFound(rows, 'approval rule');
    await reroutePendingOrders(transaction, business.id);
  });
}
