import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AcceptInviteScreen } from '../../screens/accounts/AcceptInviteScreen';
import { AccountScreen } from '../../screens/accounts/AccountScreen';
import { BusinessProfileScreen } from '../../screens/accounts/BusinessProfileScreen';
import { CreateAccountScreen } from '../../screens/accounts/CreateAccountScreen';
import { ForgotPasswordScreen } from '../../screens/accounts/ForgotPasswordScreen';
import { NotificationSettingsScreen } from '../../screens/accounts/NotificationSettingsScreen';
import { ResetPasswordScreen } from '../../screens/accounts/ResetPasswordScreen';
import { VerifyEmailScreen } from '../../screens/accounts/VerifyEmailScreen';
import { MenuScreen } from '../../screens/menu/MenuScreen';
import { InviteMemberScreen } from '../../screens/team/InviteMemberScreen';
import { TeamMemberScreen } from '../../screens/team/TeamMemberScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';
import { Stack, Tab } from '../navigators';
import type { AccountsParamList } from '../routes';

export const ACCOUNTS_LINK_PATHS: PathConfigMap<AccountsParamList> = {
  VerifyEmail: 'verify-email',
  AcceptInvite: 'invite',
  ResetPassword: 'reset-password',
  Team: 'team',
  NotificationSettings: 'settings/notifications',
};

export function renderMenuTab(): ReactElement {
  return <Tab.Screen name="MenuTab" component={MenuScreen} options={{ title: 'Menu' }} />;
}

export function renderAccountsScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="TeamMember" component={TeamMemberScreen} />
      <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
    </Stack.Group>
  );
}

/** Links to these routes open without a session. Every other link is held until sign-in. */
export const PUBLIC_ROUTE_NAMES: readonly string[] = ['VerifyEmail', 'AcceptInvite', 'ResetPassword'];

/** Screens that exist with and without a session. */
export function renderPublicScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Group>
  );
}
