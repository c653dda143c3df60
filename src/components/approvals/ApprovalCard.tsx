import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Approval } from '../../types/governance';
import { AppPressable } from '../shared/AppPressable';
import { Card } from '../shared/Card';
import { ApprovalSummary } from './ApprovalSummary';
import { DecisionButtons } from './DecisionButtons';

export function ApprovalCard({ approval }: { approval: Approval }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card>
      <AppPressable feedback="dim" onPress={() => navigation.navigate('ApprovalDetail', { orderId: approval.id })}>
        <ApprovalSummary approval={approval} />
      </AppPressable>
      {/* The key keeps a recycled row from showing another order's progress or refusal. */}
      {approval.status === 'pending_approval' && (
        <DecisionButtons key={approval.id} approval={approval} size="medium" />
      )}
    </Card>
  );
}
