import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountsParamList } from './areas/accounts';
import type { CatalogParamList } from './areas/catalog';
import type { CheckoutParamList } from './areas/checkout';
import type { DiscoveryParamList } from './areas/discovery';
import type { FinanceParamList } from './areas/finance';
import type { GovernanceParamList } from './areas/governance';
import type { ListsParamList } from './areas/lists';
import type { OrdersParamList } from './areas/orders';

export type TabParamList = {
  HomeTab: undefined;
  OrdersTab: undefined;
  MenuTab: undefined;
};

export type AppParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountsParamList &
  CatalogParamList &
  CheckoutParamList &
  DiscoveryParamList &
  FinanceParamList &
  GovernanceParamList &
  ListsParamList &
  OrdersParamList;

export type AppScreenProps<RouteName extends keyof AppParamList> = NativeStackScreenProps<AppParamList, RouteName>;
