import type { ReactElement } from 'react';
import { renderMenuTab } from './areas/accounts';
import { renderHomeTab } from './areas/catalog';
import { renderOrdersTab } from './areas/orders';
import { Tab } from './navigators';

export function AppTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      {renderHomeTab()}
      {renderOrdersTab()}
      {renderMenuTab()}
    </Tab.Navigator>
  );
}
