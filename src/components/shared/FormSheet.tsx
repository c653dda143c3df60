import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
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
  function closeSheet(): void {
    onClose();
    form.reset();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeSheet}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <SubmitButton
          control={form.control}
          label={submitLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onSubmit}
        />
      }
    />
  );
}
