import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CategoryListScreen } from '../../screens/catalog/CategoryListScreen';
import { HomeScreen } from '../../screens/catalog/HomeScreen';
import { OffersScreen } from '../../screens/catalog/OffersScreen';
import { ProductDetailScreen } from '../../screens/catalog/ProductDetailScreen';
import { SearchScreen } from '../../screens/catalog/SearchScreen';
import { Stack, Tab } from '../navigators';
import type { CatalogParamList } from '../routes';

export const CATALOG_LINK_PATHS: PathConfigMap<CatalogParamList> = {
  ProductDetail: 'products/:productId',
};

export function renderHomeTab(): ReactElement {
  return <Tab.Screen name="HomeTab" component={HomeScreen} options={{ title: 'Home' }} />;
}

export function renderCatalogScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Categories" component={CategoryListScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="Offers" component={OffersScreen} />
    </Stack.Group>
  );
}
