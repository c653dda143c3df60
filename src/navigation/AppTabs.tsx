import type { ReactElement } from 'react';
import { AppTabBar } from '../components/navigation/AppTabBar';
import { renderMenuTab } from './areas/accounts';
import { renderHomeTab } from './areas/catalog';
import { renderOrdersTab } from './areas/orders';
import { Tab } from './navigators';

export function AppTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={props => <AppTabBar {...props} />} screenOptions={{ headerShown: false }}>
      {renderHomeTab()}
      {renderOrdersTab()}
      {renderMenuTab()}
    </Tab.Navigator>
  );
}
