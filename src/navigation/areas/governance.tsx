import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ApprovalDetailScreen } from '../../screens/approvals/ApprovalDetailScreen';
import { ApprovalsScreen } from '../../screens/approvals/ApprovalsScreen';
import { ApprovalRuleFormScreen } from '../../screens/policies/ApprovalRuleFormScreen';
import { CostCentreFormScreen } from '../../screens/policies/CostCentreFormScreen';
import { PoliciesScreen } from '../../screens/policies/PoliciesScreen';
import { PolicyFormScreen } from '../../screens/policies/PolicyFormScreen';
import { Stack } from '../navigators';
import type { GovernanceParamList } from '../routes';

export const GOVERNANCE_LINK_PATHS: PathConfigMap<GovernanceParamList> = {
  Approvals: 'approvals',
  ApprovalDetail: 'approvals/:orderId',
  Policies: 'policies',
};

export function renderGovernanceScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Approvals" component={ApprovalsScreen} />
      <Stack.Screen name="ApprovalDetail" component={ApprovalDetailScreen} />
      <Stack.Screen name="Policies" component={PoliciesScreen} />
      <Stack.Screen name="PolicyForm" component={PolicyFormScreen} />
      <Stack.Screen name="ApprovalRuleForm" component={ApprovalRuleFormScreen} />
      <Stack.Screen name="CostCentreForm" component={CostCentreFormScreen} />
    </Stack.Group>
  );
}
