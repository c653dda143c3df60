import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { newPasswordSchema } from '../../utils/accountSchemas';
import { FormScreen } from '../shared/FormScreen';
import { SubmitButton } from '../shared/SubmitButton';
import { AccountEmailField, NewPasswordField } from './accountFields';
import { AccountSwitchNotice } from './AccountSwitchNotice';

const formSchema = z.object({ password: newPasswordSchema });

interface LinkPasswordFormProps {
  title: string;
  intro: ReactNode;
  email: string;
  submitLabel: string;
  onSubmit: (password: string) => Promise<unknown>;
}

export function LinkPasswordForm({ title, intro, email, submitLabel, onSubmit }: LinkPasswordFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  const submitForm = useSubmitHandler(form, ({ password }) => onSubmit(password));
  return (
    <FormScreen title={title} footer={<SubmitButton control={form.control} label={submitLabel} onPress={submitForm} />}>
      {intro}
      <AccountSwitchNotice email={email} />
      <AccountEmailField email={email} />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
    </FormScreen>
  );
}
