import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack, Tab } from '../navigators';

export type CatalogParamList = {
  Categories: undefined;
  Search: { query?: string; categoryId?: string; categoryName?: string; startVoice?: boolean } | undefined;
  ProductDetail: { productId: string };
  Offers: { regionCode: string };
};

export const CATALOG_LINK_PATHS: PathConfigMap<CatalogParamList> = {
  ProductDetail: 'products/:productId',
};

export function renderHomeTab(): ReactElement {
  return (
    <Tab.Screen name="HomeTab" options={{ title: 'Home' }}>
      {() => <View />}
    </Tab.Screen>
  );
}

export function renderCatalogScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
