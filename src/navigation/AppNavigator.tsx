import { DefaultTheme, NavigationContainer, useNavigationContainerRef, type Theme } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { colors } from '../theme/colors';
import { AppTabs } from './AppTabs';
import { renderAccountsScreens, renderPublicScreens } from './areas/accounts';
import { renderCatalogScreens } from './areas/catalog';
import { renderCheckoutScreens } from './areas/checkout';
import { renderDiscoveryScreens } from './areas/discovery';
import { renderFinanceScreens } from './areas/finance';
import { renderGovernanceScreens } from './areas/governance';
import { renderListsScreens } from './areas/lists';
import { renderOrdersScreens } from './areas/orders';
import { getLinkAction } from './links';
import { Stack } from './navigators';
import type { AppParamList } from './routes';
import type { IncomingLink } from './useIncomingLink';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page, text: colors.text },
};

function renderMemberScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Tabs" component={AppTabs} />
      {renderAccountsScreens()}
      {renderCatalogScreens()}
      {renderCheckoutScreens()}
      {renderDiscoveryScreens()}
      {renderFinanceScreens()}
      {renderGovernanceScreens()}
      {renderListsScreens()}
      {renderOrdersScreens()}
    </>
  );
}

interface AppNavigatorProps extends IncomingLink {
  isSignedIn: boolean;
}

export function AppNavigator({ isSignedIn, pendingLink, clearPendingLink }: AppNavigatorProps): ReactElement {
  const navigation = useNavigationContainerRef<AppParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && pendingLink && (isSignedIn || pendingLink.isPublic)) {
      navigation.dispatch(getLinkAction(pendingLink, navigation.getCurrentRoute()));
      clearPendingLink();
    }
  }, [isReady, isSignedIn, pendingLink, clearPendingLink, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? renderMemberScreens() : <Stack.Screen name="SignIn" component={SignInScreen} />}
        {renderPublicScreens()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
