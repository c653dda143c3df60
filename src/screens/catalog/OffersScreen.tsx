import type { ReactElement } from 'react';
import { OfferRegionNotice } from '../../components/catalog/OfferRegionNotice';
import { ProductGrid } from '../../components/catalog/ProductGrid';
import { FloatingCartShortcut } from '../../components/navigation/CartShortcut';
import { EmptyState } from '../../components/shared/EmptyState';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { useAddressesQuery } from '../../hooks/addresses/useAddressesQuery';
import { useCoordinates } from '../../hooks/addresses/useCoordinates';
import { useOffersQuery } from '../../hooks/catalog/useOffersQuery';
import type { AppScreenProps } from '../../navigation/routes';
import { findNearestAddress } from '../../utils/addresses';

export function OffersScreen({ route, navigation }: AppScreenProps<'Offers'>): ReactElement {
  const { regionCode } = route.params;
  const query = useOffersQuery(regionCode);
  const coordinates = useCoordinates();
  const regionAddresses = useAddressesQuery().data?.filter(address => address.regionCode === regionCode) ?? [];
  const address = (coordinates && findNearestAddress(regionAddresses, coordinates)) ?? regionAddresses[0];
  return (
    <Screen>
      <TopBar title="Offers near you" subtitle={address && `${address.label}, ${address.city}`} />
      <OfflineBanner />
      <ProductGrid
        query={query}
        header={address && <OfferRegionNotice address={address} />}
        empty={
          <EmptyState
            illustration="addresses"
            title="No offers right now"
            message="Your business and volume prices still apply to everything."
            action={{ label: 'Browse categories', onPress: () => navigation.navigate('Categories') }}
          />
        }
      />
      <FloatingCartShortcut />
    </Screen>
  );
}
