import { memo, type ReactElement } from 'react';
import { useCanBuy } from '../../hooks/cart/useCanBuy';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Home } from '../../types/home';
import { CategoryTiles } from '../catalog/CategoryTiles';
import { ProductRail } from '../catalog/ProductRail';
import { CuratedListRail } from '../lists/CuratedListRail';
import { OrderCard } from '../orders/OrderCard';
import { Card } from '../shared/Card';
import { EmptyState } from '../shared/EmptyState';
import { AttentionList } from './AttentionList';
import { HomeSection } from './HomeSection';
import { NearbyOffers } from './NearbyOffers';

/** Memoized, because Home re-renders when its header collapses. */
export const HomeSections = memo(function HomeSections({ home }: { home: Home }): ReactElement {
  const navigation = useAppNavigation();
  const canBuy = useCanBuy();
  return (
    <>
      <AttentionList home={home} />
      {home.categories.length > 0 && (
        <HomeSection title="Shop by category" onSeeAll={() => navigation.navigate('Categories')}>
          <CategoryTiles
            maxRowCount={2}
            categories={home.categories}
            onSelect={({ id, name }) => navigation.navigate('Search', { categoryId: id, categoryName: name })}
          />
        </HomeSection>
      )}
      <NearbyOffers home={home} />
      {home.curatedLists.length > 0 && (
        <HomeSection title="Curated lists" onSeeAll={() => navigation.navigate('Lists')}>
          <CuratedListRail lists={home.curatedLists} />
        </HomeSection>
      )}
      {home.buyAgainProducts.length > 0 && (
        <HomeSection title="Buy again">
          <ProductRail products={home.buyAgainProducts} />
        </HomeSection>
      )}
      {home.recentOrders.length > 0 && (
        <HomeSection title="Recent orders" onSeeAll={() => navigation.navigate('Tabs', { screen: 'OrdersTab' })}>
          {home.recentOrders.map(order => (
            <OrderCard key={order.id} order={order} />
          ))}
        </HomeSection>
      )}
      {home.recentOrders.length === 0 && canBuy && (
        <Card>
          <EmptyState
            isCompact
            illustration="orders"
            title="Your first order starts here"
            message="What you buy shows up here, ready to track and reorder."
            action={{ label: 'Find a product', onPress: () => navigation.navigate('Search') }}
          />
        </Card>
      )}
    </>
  );
});
