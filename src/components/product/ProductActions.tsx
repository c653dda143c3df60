import type { ReactElement } from 'react';
import { useDevice } from '../../services/device/DeviceProvider';
import { showToast } from '../../store/toast.store';
import type { Product } from '../../types/catalog';
import { AddToListButton } from '../lists/AddToListButton';
import { IconButton } from '../shared/IconButton';

export function ProductActions({ product }: { product: Product }): ReactElement {
  const { shareSheet } = useDevice();

  // Business prices are private, so a shared product is only its title and link.
  function shareProduct(): void {
    shareSheet
      .shareLink({ title: product.title, url: product.shareUrl })
      .catch(() => showToast("The share sheet didn't open. Please try again.", { tone: 'error' }));
  }

  return (
    <>
      <AddToListButton product={product} />
      <IconButton icon="export-variant" label="Share" onPress={shareProduct} />
    </>
  );
}
