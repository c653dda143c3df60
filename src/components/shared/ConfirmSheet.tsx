import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from '../../services/core/apiError';
import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show progress and a refusal. The caller closes it. */
  onConfirm: () => void;
  /** The request that `onConfirm` starts. The sheet shows its progress and error, and clears the error on closing. */
  mutation?: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  mutation,
  isDestructive = false,
  isConfirmDisabled,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  function closeSheet(): void {
    onClose();
    if (mutation?.error) {
      mutation.reset();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeSheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={mutation?.isPending}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={closeSheet} />
        </>
      }
    >
      <AppText variant="bodyLarge" color="textSecondary">
        {message}
      </AppText>
      {children}
      {mutation?.error && <Notice tone="error" message={getErrorMessage(mutation.error)} />}
    </Sheet>
  );
}
