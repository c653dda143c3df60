import { useState, type ReactElement } from 'react';
import { AddressCard } from '../../components/addresses/AddressCard';
import { NoAddressState } from '../../components/addresses/NoAddressState';
import { RemoveAddressSheet } from '../../components/addresses/RemoveAddressSheet';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { StickyFooter } from '../../components/shared/StickyFooter';
import { TopBar } from '../../components/shared/TopBar';
import { useAddressesQuery } from '../../hooks/addresses/useAddressesQuery';
import { useCartSelector } from '../../hooks/cart/useCartQuery';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useMember } from '../../hooks/core/useMember';
import type { AppScreenProps } from '../../navigation/routes';
import type { Address } from '../../types/checkout';
import { hasRole } from '../../utils/roles';

export function AddressesScreen({ navigation }: AppScreenProps<'Addresses'>): ReactElement {
  const addressesQuery = useAddressesQuery();
  const cartAddressId = useCartSelector(cart => cart.address?.id);
  const isAdmin = hasRole(useMember(), 'admin');
  const isOffline = useIsOffline();
  const [addressToRemove, setAddressToRemove] = useState<Address | null>(null);

  function renderAddress(address: Address): ReactElement {
    const actions = {
      onEdit: () => navigation.navigate('AddressForm', { addressId: address.id }),
      onRemove: () => setAddressToRemove(address),
    };
    return (
      <AddressCard
        key={address.id}
        address={address}
        isCartAddress={address.id === cartAddressId}
        actions={isAdmin ? actions : undefined}
      />
    );
  }

  return (
    <Screen>
      <TopBar title="Addresses" />
      <OfflineBanner message={isAdmin ? 'Reconnect to change addresses.' : undefined} />
      <QueryView query={addressesQuery} skeleton={<ListSkeleton rowCount={3} rowHeight={170} />}>
        {addresses => (
          <>
            <ScrollContent onRefresh={addressesQuery.refetch}>
              {addresses.length === 0 ? <NoAddressState /> : addresses.map(renderAddress)}
              {addresses.length > 0 && !isAdmin && (
                <AppText variant="footnote" color="textSecondary" align="center">
                  Your admins add and change addresses.
                </AppText>
              )}
            </ScrollContent>
            {addresses.length > 0 && isAdmin && (
              <StickyFooter>
                <Button
                  label="Add an address"
                  icon="plus"
                  isDisabled={isOffline}
                  onPress={() => navigation.navigate('AddressForm')}
                />
              </StickyFooter>
            )}
          </>
        )}
      </QueryView>
      <RemoveAddressSheet address={addressToRemove} onClose={() => setAddressToRemove(null)} />
    </Screen>
  );
}
