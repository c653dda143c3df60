import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DashboardScreen } from '../../screens/dashboard/DashboardScreen';
import { AccountingFormScreen } from '../../screens/settings/AccountingFormScreen';
import { AccountingScreen } from '../../screens/settings/AccountingScreen';
import { CredentialFormScreen } from '../../screens/settings/CredentialFormScreen';
import { CredentialsScreen } from '../../screens/settings/CredentialsScreen';
import { ExemptionFormScreen } from '../../screens/settings/ExemptionFormScreen';
import { ExemptionsScreen } from '../../screens/settings/ExemptionsScreen';
import { MembershipScreen } from '../../screens/settings/MembershipScreen';
import { PaymentsScreen } from '../../screens/settings/PaymentsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../navigators';
import type { FinanceParamList } from '../routes';

export const FINANCE_LINK_PATHS: PathConfigMap<FinanceParamList> = {
  Dashboard: 'dashboard',
  Settings: 'settings',
  Membership: 'settings/membership',
  Payments: 'settings/payments',
  Exemptions: 'settings/exemptions',
  Credentials: 'settings/credentials',
  Accounting: 'settings/accounting',
};

export function renderFinanceScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Payments" component={PaymentsScreen} />
      <Stack.Screen name="Exemptions" component={ExemptionsScreen} />
      <Stack.Screen name="ExemptionForm" component={ExemptionFormScreen} />
      <Stack.Screen name="Credentials" component={CredentialsScreen} />
      <Stack.Screen name="CredentialForm" component={CredentialFormScreen} />
      <Stack.Screen name="Accounting" component={AccountingScreen} />
      <Stack.Screen name="AccountingForm" component={AccountingFormScreen} />
      <Stack.Screen name="Membership" component={MembershipScreen} />
    </Stack.Group>
  );
}
