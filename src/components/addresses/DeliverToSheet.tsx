import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAddressesQuery } from '../../hooks/addresses/useAddressesQuery';
import { useCoordinates } from '../../hooks/addresses/useCoordinates';
import { useCartSelector } from '../../hooks/cart/useCartQuery';
import { useSetCartAddress } from '../../hooks/cart/useSetCartAddress';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useMember } from '../../hooks/core/useMember';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getErrorMessage } from '../../services/core/apiError';
import { usePreferencesStore } from '../../store/preferences.store';
import type { Address } from '../../types/checkout';
import { findNearestAddress, formatAddress } from '../../utils/addresses';
import { hasRole } from '../../utils/roles';
import { Button } from '../shared/Button';
import { ChoiceRow } from '../shared/ChoiceRow';
import { ListSkeleton } from '../shared/ListSkeleton';
import { Notice } from '../shared/Notice';
import { QueryView } from '../shared/QueryView';
import { Sheet } from '../shared/Sheet';
import { LocationPrompt } from './LocationPrompt';
import { NoAddressState } from './NoAddressState';

interface DeliverToSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Sets the cart's address. */
export function DeliverToSheet({ isOpen, onClose }: DeliverToSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Deliver to" subtitle="Offers and tax follow this address.">
      <AddressChooser onDone={onClose} />
    </Sheet>
  );
}

// A component of its own, so that addresses are requested only once the sheet opens.
function AddressChooser({ onDone }: { onDone: () => void }): ReactElement {
  return (
    <QueryView query={useAddressesQuery()} skeleton={<ListSkeleton rowCount={2} hasGutter={false} />} isCompact>
      {addresses =>
        addresses.length === 0 ? <NoAddressState isCompact /> : <AddressOptions addresses={addresses} onDone={onDone} />
      }
    </QueryView>
  );
}

function AddressOptions({ addresses, onDone }: { addresses: Address[]; onDone: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = hasRole(useMember(), 'admin');
  const isOffline = useIsOffline();
  const cartAddressId = useCartSelector(cart => cart.address?.id);
  const setAddress = useSetCartAddress();
  const nearestAddress = findNearestAddress(addresses, useCoordinates());
  const lastAddressId = usePreferencesStore(state => state.lastAddressId);
  const lastAddress = addresses.find(address => address.id === lastAddressId);
  const checkedId = setAddress.isPending ? setAddress.variables : cartAddressId;
  const suggestedAddresses = [nearestAddress, lastAddress].filter(address => address !== undefined);
  const sortedAddresses = [...new Set([...suggestedAddresses, ...addresses])];

  function getCaption(address: Address): string | undefined {
    if (address === nearestAddress) {
      return 'Nearest to you';
    }
    return address === lastAddress ? 'Used for your last order' : undefined;
  }

  return (
    <>
      {isOffline && <Notice tone="neutral" icon="cloud-off-outline" message="Reconnect to change the address." />}
      {setAddress.isError && <Notice tone="error" message={getErrorMessage(setAddress.error)} />}
      <View role="radiogroup">
        {sortedAddresses.map(address => (
          <ChoiceRow
            key={address.id}
            role="radio"
            icon={address === nearestAddress ? 'near-me' : 'map-marker-outline'}
            iconTone={address === nearestAddress ? 'success' : 'neutral'}
            caption={getCaption(address)}
            title={address.label}
            subtitle={formatAddress(address)}
            isChecked={address.id === checkedId}
            isDisabled={isOffline}
            onPress={() => setAddress.mutate(address.id, { onSuccess: onDone })}
          />
        ))}
      </View>
      {addresses.some(address => address.lat !== null) && <LocationPrompt />}
      {isAdmin && (
        <Button
          label="Add an address"
          icon="plus"
          variant="secondary"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('AddressForm', { isForCart: true })}
        />
      )}
    </>
  );
}
