import type { ReactElement } from 'react';
import { useArchiveAddress } from '../../hooks/addresses/useAddressMutations';
import type { Address } from '../../types/checkout';
import { ConfirmSheet } from '../shared/ConfirmSheet';

interface RemoveAddressSheetProps {
  /** The sheet is open while this is set. */
  address: Address | null;
  onClose: () => void;
}

export function RemoveAddressSheet({ address, onClose }: RemoveAddressSheetProps): ReactElement {
  const archiveAddress = useArchiveAddress();

  return (
    <ConfirmSheet
      isOpen={address !== null}
      onClose={onClose}
      title={`Remove ${address?.label}?`}
      message="Nobody can choose it at checkout any more. Orders already made still go there."
      confirmLabel="Remove address"
      isDestructive
      mutation={archiveAddress}
      onConfirm={() => address && archiveAddress.mutate(address.id, { onSuccess: onClose })}
    />
  );
}
