import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCoordinates } from '../../hooks/addresses/useCoordinates';
import { usePermission } from '../../hooks/device/usePermission';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { Address } from '../../types/checkout';
import type { Home } from '../../types/home';
import { findNearestAddress } from '../../utils/addresses';
import { OfferRegionNotice } from '../catalog/OfferRegionNotice';
import { ProductRail } from '../catalog/ProductRail';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Illustration } from '../shared/illustrations/Illustration';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';
import { HomeSection } from './HomeSection';

const TITLE = 'Offers near you';

/** Offers for the region of the nearest saved address. Hidden when location is denied or no address has a position. */
export function NearbyOffers({ home }: { home: Home }): ReactElement | null {
  const { status, requestPermission } = usePermission('location');
  const coordinates = useCoordinates();
  if (!home.addresses.some(address => address.lat !== null)) {
    return null;
  }
  if (status === 'undetermined') {
    return <LocationInvitation onAccept={() => void requestPermission()} />;
  }
  if (!coordinates) {
    return null;
  }
  const address = findNearestAddress(home.addresses, coordinates);
  return address ? (
    <RegionOffers address={address} offers={home.offers} />
  ) : (
    <HomeSection
      isHighlighted
      title={TITLE}
      subtitle="Offers appear when you are near one of your delivery addresses."
    />
  );
}

function RegionOffers({ address, offers }: { address: Address; offers: Home['offers'] }): ReactElement {
  const navigation = useAppNavigation();
  const { regionCode } = address;
  const products = offers.filter(offer => offer.regionCode === regionCode).map(offer => offer.product);
  if (products.length === 0) {
    return <HomeSection isHighlighted title={TITLE} subtitle={`No offers in ${address.city} right now.`} />;
  }
  return (
    <HomeSection
      isHighlighted
      title={TITLE}
      subtitle={`${address.label}, ${address.city}`}
      onSeeAll={() => navigation.navigate('Offers', { regionCode })}
    >
      <OfferRegionNotice address={address} />
      <ProductRail products={products} />
    </HomeSection>
  );
}

function LocationInvitation({ onAccept }: { onAccept: () => void }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <HomeSection isHighlighted title={TITLE}>
      <View style={styles.invitation}>
        <View style={styles.texts}>
          <AppText color="neutral">
            See discounts for the workplace you are at. Your position stays on this phone.
          </AppText>
          <Button label="Use my location" icon="crosshairs-gps" size="medium" onPress={onAccept} />
        </View>
        {!isStacked && <Illustration name="addresses" width={112} />}
      </View>
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  invitation: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.sm },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.md },
});
