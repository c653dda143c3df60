import { useState, type ReactElement } from 'react';
import type { ProductSummary } from '../../types/catalog';
import { Button } from '../shared/Button';
import { IconButton } from '../shared/IconButton';
import { Sheet } from '../shared/Sheet';
import { CreateListSheet } from './CreateListSheet';
import { ListChoices } from './ListChoices';

export function AddToListButton({ product }: { product: ProductSummary }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'choose' | 'create' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton icon="playlist-plus" label="Add to a list" onPress={() => setOpenSheet('choose')} />
      <Sheet
        isOpen={openSheet === 'choose'}
        onClose={closeSheet}
        title="Add to a list"
        subtitle={product.title}
        footer={<Button variant="tinted" icon="plus" label="New list" onPress={() => setOpenSheet('create')} />}
      >
        <ListChoices product={product} />
      </Sheet>
      <CreateListSheet items={[{ product, quantity: 1 }]} isOpen={openSheet === 'create'} onClose={closeSheet} />
    </>
  );
}
