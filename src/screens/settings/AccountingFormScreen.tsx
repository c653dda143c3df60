import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '../../components/shared/DateField';
import { FormScreen } from '../../components/shared/FormScreen';
import { FormTextField } from '../../components/shared/FormTextField';
import { Notice } from '../../components/shared/Notice';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { useBusinessToday } from '../../hooks/core/useBusinessToday';
import { useGoBackWhenSaved } from '../../hooks/core/useGoBackWhenSaved';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { useAccountingQuery, useConnectAccounting } from '../../hooks/finance/useAccounting';

const formSchema = z.object({
  url: z
    .string()
    .trim()
    .regex(/^https:\/\/\S+$/i, 'Enter an address that starts with https://.'),
  startDate: z.string(),
});

export function AccountingFormScreen(): ReactElement {
  const connection = useAccountingQuery().data?.connection;
  const today = useBusinessToday();
  const { mutateAsync: connectAccounting, isSuccess } = useConnectAccounting();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { url: connection?.url ?? '', startDate: connection?.startDate ?? today },
  });
  const submitForm = useSubmitHandler(form, settings => connectAccounting(settings));
  useGoBackWhenSaved(isSuccess, 'Connection saved');

  return (
    <FormScreen
      title={connection ? 'Edit connection' : 'Connect a partner'}
      hasUnsavedChanges={form.formState.isDirty && !isSuccess}
      footer={<SubmitButton control={form.control} label={connection ? 'Save' : 'Connect'} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="url"
        label="Webhook address"
        hint="Your accounting partner gives you this."
        icon="link-variant"
        placeholder="https://books.example.com/hooks"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Controller
        control={form.control}
        name="startDate"
        render={({ field, fieldState }) => (
          <DateField
            label="Start date"
            hint="Orders from this day on are sent. An order that was synced before is never sent again."
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {!connection && (
        <Notice
          tone="neutral"
          icon="key-outline"
          message="Next you get a signing secret. Your partner uses it to check that each message comes from us."
        />
      )}
    </FormScreen>
  );
}
