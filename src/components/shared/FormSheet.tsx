import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';
import { SubmitButton } from './SubmitButton';

export type SheetVisibility = Pick<SheetProps, 'isOpen' | 'onClose'>;

interface FormSheetProps<Values extends FieldValues, Output> extends SheetVisibility {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Closing resets the form, so no typed password outlives the sheet. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  isDestructive = false,
  onSubmit,
  onClose,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty } = form.formState;

  function closeSheet(): void {
    setIsConfirmingDiscard(false);
    onClose();
    form.reset();
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={closeSheet}
        hasUnsavedChanges={isDirty}
        // Back also hides the keyboard, so one press too many must not discard the text.
        onBackPress={isDirty ? () => setIsConfirmingDiscard(true) : closeSheet}
        footer={
          <SubmitButton
            control={form.control}
            label={submitLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onSubmit}
          />
        }
      />
      <DiscardChangesSheet
        isOpen={sheetProps.isOpen && isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={closeSheet}
      />
    </>
  );
}
