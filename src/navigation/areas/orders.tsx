import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack, Tab } from '../navigators';

export type OrdersParamList = {
  OrderDetail: { orderId: string };
  Receive: { orderId?: string } | undefined;
  FilteredOrders: {
    title: string;
    from?: string;
    to?: string;
    categoryId?: string;
    buyerId?: string;
    costCentreId?: string;
  };
};

export const ORDERS_LINK_PATHS: PathConfigMap<OrdersParamList> = {
  OrderDetail: 'orders/:orderId',
};

export function renderOrdersTab(): ReactElement {
  return (
    <Tab.Screen name="OrdersTab" options={{ title: 'Orders' }}>
      {() => <View />}
    </Tab.Screen>
  );
}

export function renderOrdersScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
