import type { ReactElement } from 'react';
import { useArchiveAddress } from '../../hooks/addresses/useAddressMutations';
import { getErrorMessage } from '../../services/core/apiError';
import type { Address } from '../../types/checkout';
import { ConfirmSheet } from '../shared/ConfirmSheet';

interface RemoveAddressSheetProps {
  /** The sheet is open while this is set. */
  address: Address | null;
  onClose: () => void;
}

export function RemoveAddressSheet({ address, onClose }: RemoveAddressSheetProps): ReactElement {
  const archiveAddress = useArchiveAddress();

  function closeSheet(): void {
    archiveAddress.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={address !== null}
      onClose={closeSheet}
      title={`Remove ${address?.label}?`}
      message="Nobody can choose it at checkout any more. Orders already made still go there."
      confirmLabel="Remove address"
      isDestructive
      isLoading={archiveAddress.isPending}
      errorMessage={archiveAddress.isError ? getErrorMessage(archiveAddress.error) : undefined}
      onConfirm={() => address && archiveAddress.mutate(address.id, { onSuccess: closeSheet })}
    />
  );
}
