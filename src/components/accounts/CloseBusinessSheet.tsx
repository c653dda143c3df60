import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCloseBusinessMutation } from '../../hooks/accounts/useAccountMutations';
import { useMember } from '../../hooks/core/useMember';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { currentPasswordSchema } from '../../utils/accountSchemas';
import { FormSheet, type SheetVisibility } from '../shared/FormSheet';
import { Notice } from '../shared/Notice';
import { SwitchRow } from '../shared/SwitchRow';
import { CurrentPasswordField } from './accountFields';
import { ConsequenceList, type Consequence } from './ConsequenceList';

const formSchema = z.object({ currentPassword: currentPasswordSchema, shouldDeleteAccount: z.boolean() });

const CONSEQUENCES: Consequence[] = [
  { icon: 'account-group-outline', text: 'Everyone on the team is signed out and loses access.' },
  { icon: 'receipt-text-outline', text: 'Download the invoices you need first. Unpaid invoices are still due.' },
];

export function CloseBusinessSheet(visibility: SheetVisibility): ReactElement {
  const { business } = useMember();
  const closure = useCloseBusinessMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', shouldDeleteAccount: false },
  });
  const { field: shouldDeleteAccount } = useController({ control: form.control, name: 'shouldDeleteAccount' });
  const submitForm = useSubmitHandler(form, closure.mutateAsync);

  return (
    <FormSheet
      {...visibility}
      title="Close this business?"
      subtitle="This can't be undone."
      form={form}
      submitLabel="Close for good"
      isDestructive
      onSubmit={submitForm}
    >
      <ConsequenceList consequences={CONSEQUENCES} />
      {business.plan === 'premium' && (
        <Notice tone="warning" message="Premium keeps renewing until you cancel it in your phone's subscriptions." />
      )}
      <CurrentPasswordField control={form.control} name="currentPassword" enterKeyHint="done" />
      <SwitchRow
        title="Also delete my account"
        subtitle="Your profile, reviews and documents"
        isOn={shouldDeleteAccount.value}
        onChange={shouldDeleteAccount.onChange}
      />
    </FormSheet>
  );
}
