import type { ReactElement } from 'react';
import { useCartSelector } from '../../hooks/cart/useCartQuery';
import { useSetCartAddress } from '../../hooks/cart/useSetCartAddress';
import { showErrorToast } from '../../store/toast.store';
import type { Address } from '../../types/checkout';
import { Notice } from '../shared/Notice';

/** An offer applies only to deliveries in its region, so this offers `address` while the cart's is elsewhere. */
export function OfferRegionNotice({ address }: { address: Address }): ReactElement | null {
  const cartAddress = useCartSelector(cart => cart.address);
  const { mutate } = useSetCartAddress();
  if (!cartAddress || cartAddress.regionCode === address.regionCode) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="map-marker-outline"
      message={`These prices apply to deliveries to ${address.label}. Your cart goes to ${cartAddress.label}.`}
      action={{
        label: `Deliver to ${address.label}`,
        onPress: () => mutate(address.id, { onError: showErrorToast }),
      }}
    />
  );
}
