import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardChangesSheet({ isOpen, onClose, onDiscard }: DiscardChangesSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
