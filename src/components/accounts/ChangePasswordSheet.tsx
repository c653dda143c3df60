import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useChangePasswordMutation } from '../../hooks/accounts/useAccountMutations';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { showToast } from '../../store/toast.store';
import { currentPasswordSchema, newPasswordSchema } from '../../utils/accountSchemas';
import { FormSheet, type SheetVisibility } from '../shared/FormSheet';
import { CurrentPasswordField, NewPasswordField } from './accountFields';

const formSchema = z.object({ currentPassword: currentPasswordSchema, password: newPasswordSchema });

export function ChangePasswordSheet(visibility: SheetVisibility): ReactElement {
  const passwordChange = useChangePasswordMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { currentPassword: '', password: '' } });
  const submitForm = useSubmitHandler(form, async passwords => {
    await passwordChange.mutateAsync(passwords);
    visibility.onClose();
    form.reset();
    showToast('Password changed');
  });

  return (
    <FormSheet
      {...visibility}
      title="Change password"
      subtitle="Your other devices will be signed out."
      form={form}
      submitLabel="Save password"
      onSubmit={submitForm}
    >
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" label="New password" onSubmitEditing={submitForm} />
    </FormSheet>
  );
}
