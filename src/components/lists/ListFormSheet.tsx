import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { FormSheet, type SheetVisibility } from '../shared/FormSheet';
import { FormTextField } from '../shared/FormTextField';
import { SwitchRow } from '../shared/SwitchRow';

const listFormSchema = z.object({ name: z.string().trim().min(1, 'Give the list a name.'), shared: z.boolean() });

export type ListFormValues = z.infer<typeof listFormSchema>;

interface ListFormSheetProps extends SheetVisibility {
  title: string;
  subtitle?: string;
  submitLabel: string;
  initialValues: ListFormValues;
  canChangeSharing?: boolean;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit: (values: ListFormValues) => Promise<unknown>;
}

export function ListFormSheet({
  initialValues,
  canChangeSharing = true,
  onSubmit,
  ...sheetProps
}: ListFormSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(listFormSchema), values: initialValues });
  const submitForm = useSubmitHandler(form, async values => {
    await onSubmit(values);
    sheetProps.onClose();
    form.reset();
  });
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={submitForm}>
      <FormTextField
        control={form.control}
        name="name"
        label="List name"
        placeholder="Monthly restock"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {canChangeSharing && (
        <Controller
          control={form.control}
          name="shared"
          render={({ field }) => (
            <SwitchRow
              icon="account-multiple-outline"
              iconTone="info"
              title="Share with your team"
              subtitle="Everyone in your business can see it and change its products."
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </FormSheet>
  );
}
