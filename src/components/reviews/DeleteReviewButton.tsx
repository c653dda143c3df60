import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { IconButton } from '../shared/IconButton';

export function DeleteReviewButton({ deletion }: { deletion: UseMutationResult<void, Error, void> }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="trash-can-outline" label="Delete your review" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming && !deletion.isSuccess}
        onClose={() => setIsConfirming(false)}
        title="Delete your review?"
        message="Your rating, text and photos will be removed. This can't be undone."
        confirmLabel="Delete"
        isDestructive
        mutation={deletion}
        onConfirm={() => deletion.mutate()}
      />
    </>
  );
}
