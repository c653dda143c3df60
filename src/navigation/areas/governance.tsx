import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Stack } from '../navigators';

export type GovernanceParamList = {
  Approvals: undefined;
  ApprovalDetail: { orderId: string };
  Policies: undefined;
};

export const GOVERNANCE_LINK_PATHS: PathConfigMap<GovernanceParamList> = {
  Approvals: 'approvals',
  ApprovalDetail: 'approvals/:orderId',
  Policies: 'policies',
};

export function renderGovernanceScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
