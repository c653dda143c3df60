import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack, Tab } from '../navigators';

export type AccountsParamList = {
  CreateAccount: undefined;
  ForgotPassword: undefined;
  VerifyEmail: { token: string };
  AcceptInvite: { token: string };
  ResetPassword: { token: string };
  Account: undefined;
  Team: undefined;
  BusinessProfile: undefined;
  NotificationSettings: undefined;
};

export const ACCOUNTS_LINK_PATHS: PathConfigMap<AccountsParamList> = {
  VerifyEmail: 'verify-email',
  AcceptInvite: 'invite',
  ResetPassword: 'reset-password',
  Team: 'team',
};

export function renderMenuTab(): ReactElement {
  return (
    <Tab.Screen name="MenuTab" options={{ title: 'Menu' }}>
      {() => <View />}
    </Tab.Screen>
  );
}

export function renderAccountsScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}

/** Links to these routes open without a session. Every other link is held until sign-in. */
export const PUBLIC_ROUTE_NAMES: readonly string[] = ['VerifyEmail', 'AcceptInvite', 'ResetPassword'];

/** Screens that exist with and without a session. */
export function renderPublicScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
