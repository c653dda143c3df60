import type { ReactElement } from 'react';
import { useApprovalRulesQuery } from '../../hooks/policies/usePolicies';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatMoney } from '../../utils/money';
import { PolicyCard } from './PolicyCard';
import { PolicySection } from './PolicySection';

export function ApprovalRules(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PolicySection
      query={useApprovalRulesQuery()}
      illustration="approvals"
      emptyTitle="No approval rules yet"
      description="Send everyone's orders from a set amount to the approvers you choose. Personal limits are under Team."
      addLabel="Add a rule"
      onAdd={() => navigation.navigate('ApprovalRuleForm')}
      renderItem={rule => (
        <PolicyCard
          key={rule.id}
          icon="shield-alert-outline"
          tone="warning"
          title={`${formatMoney(rule.thresholdAmountCents)} or more`}
          subtitle={`Goes to ${rule.approvers.map(approver => approver.displayName).join(' or ') || 'any approver'}`}
          onPress={() => navigation.navigate('ApprovalRuleForm', { rule })}
        />
      )}
    />
  );
}
