import { useState, type ReactElement } from 'react';
import { useCartQuery } from '../../hooks/cart/useCartQuery';
import { IconButton } from '../shared/IconButton';
import { CreateListSheet } from './CreateListSheet';

export function SaveCartButton(): ReactElement | null {
  const lines = useCartQuery().data?.lines ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton icon="playlist-plus" label="Save cart as a list" onPress={() => setIsSheetOpen(true)} />
      <CreateListSheet
        title="Save cart as a list"
        items={lines}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
