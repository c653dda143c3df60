import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FilteredOrdersScreen } from '../../screens/orders/FilteredOrdersScreen';
import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { ReceiveScreen } from '../../screens/receiving/ReceiveScreen';
import { Stack, Tab } from '../navigators';
import type { OrdersParamList } from '../routes';

export const ORDERS_LINK_PATHS: PathConfigMap<OrdersParamList> = {
  OrderDetail: 'orders/:orderId',
};

export function renderOrdersTab(): ReactElement {
  return <Tab.Screen name="OrdersTab" component={OrdersScreen} options={{ title: 'Orders' }} />;
}

export function renderOrdersScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="FilteredOrders" component={FilteredOrdersScreen} />
      <Stack.Screen name="Receive" component={ReceiveScreen} />
    </Stack.Group>
  );
}
