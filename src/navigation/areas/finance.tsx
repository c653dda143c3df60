import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Stack } from '../navigators';

export type FinanceParamList = {
  Dashboard: undefined;
  Settings: undefined;
  Payments: undefined;
  Exemptions: undefined;
  Credentials: { type?: string } | undefined;
  Accounting: undefined;
  Membership: undefined;
};

export const FINANCE_LINK_PATHS: PathConfigMap<FinanceParamList> = {
  Payments: 'settings/payments',
  Exemptions: 'settings/exemptions',
  Credentials: 'settings/credentials',
  Accounting: 'settings/accounting',
};

export function renderFinanceScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
