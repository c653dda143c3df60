import { and, arrayOverlaps, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database/database.js';
import { members, type Member } from '../accounts/accounts.tables.js';
import { approvalRules, type ApprovalRule } from '../policies/policies.tables.js';
import { findHighestMatchingRule, type RuleTerms } from './approvalReasons.js';

type ApproverCandidate = Pick<Member, 'id' | 'displayName' | 'roles'>;

const getRulesQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(approvalRules)
    .where(eq(approvalRules.businessId, sql.placeholder('businessId')))
    .orderBy(approvalRules.thresholdAmountCents)
    .prepare('list_approval_rules'),
);

export function listApprovalRules(executor: Executor, businessId: string): Promise<ApprovalRule[]> {
  return getRulesQuery(executor).execute({ businessId });
}

/** Lists the active approvers and admins. */
export function listApproverCandidates(executor: Executor, businessId: string): Promise<ApproverCandidate[]> {
  return executor
    .select({ id: members.id, displayName: members.displayName, roles: members.roles })
    .from(members)
    .where(
      and(
        eq(members.businessId, businessId),
        eq(members.status, 'active'),
        arrayOverlaps(members.roles, ['approver', 'admin']),
      ),
    )
    .orderBy(members.displayName, members.id);
}

/** Returns the members who may decide: the highest matching rule's, else the other approvers, else the other admins. */
export function selectApprovers(
  candidates: ApproverCandidate[],
  rules: RuleTerms[],
  order: { buyerId: string; totalCents: number },
): ApproverCandidate[] {
  const colleagues = candidates.filter(candidate => candidate.id !== order.buyerId);
  const approvers = colleagues.filter(colleague => colleague.roles.includes('approver'));
  const rule = findHighestMatchingRule(rules, order.totalCents);
  const ruleApprovers = approvers.filter(approver => rule?.approverIds.includes(approver.id));
  const admins = colleagues.filter(colleague => colleague.roles.includes('admin'));
  return [ruleApprovers, approvers].find(group => group.length > 0) ?? admins;
}
