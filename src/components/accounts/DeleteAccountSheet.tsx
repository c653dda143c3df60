import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDeleteAccountMutation } from '../../hooks/accounts/useAccountMutations';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode } from '../../services/core/apiError';
import { currentPasswordSchema } from '../../utils/accountSchemas';
import { FormSheet, type SheetVisibility } from '../shared/FormSheet';
import { ListRow } from '../shared/ListRow';
import { Sheet } from '../shared/Sheet';
import { CurrentPasswordField } from './accountFields';
import { ConsequenceList, type Consequence } from './ConsequenceList';

const formSchema = z.object({ currentPassword: currentPasswordSchema });

const CONSEQUENCES: Consequence[] = [
  { icon: 'account-remove-outline', text: 'Your profile, reviews, documents and private lists are deleted.' },
  { icon: 'timer-sand', text: 'Your orders that are waiting for approval are cancelled.' },
  { icon: 'receipt-text-outline', text: "Past orders and invoices stay in your business's records." },
];

export function DeleteAccountSheet({ isOpen, onClose }: SheetVisibility): ReactElement {
  const navigation = useAppNavigation();
  const deletion = useDeleteAccountMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { currentPassword: '' } });
  const submitForm = useSubmitHandler(form, deletion.mutateAsync);
  const isLastAdmin = hasErrorCode(deletion.error, 'last_admin');

  function closeRefusal(): void {
    onClose();
    deletion.reset();
    form.reset();
  }

  return (
    <>
      <FormSheet
        isOpen={isOpen && !isLastAdmin}
        onClose={onClose}
        title="Delete your account?"
        subtitle="This can't be undone."
        form={form}
        submitLabel="Delete my account"
        isDestructive
        onSubmit={submitForm}
      >
        <ConsequenceList consequences={CONSEQUENCES} />
        <CurrentPasswordField control={form.control} name="currentPassword" enterKeyHint="done" />
      </FormSheet>
      <Sheet
        isOpen={isOpen && isLastAdmin}
        onClose={closeRefusal}
        title="You're the last admin"
        subtitle="A business always needs one. Choose what happens to it first."
      >
        <ListRow
          icon="shield-account-outline"
          iconTone="brand"
          title="Make someone else an admin"
          subtitle="The business carries on without you"
          onPress={() => navigation.navigate('Team')}
        />
        <ListRow
          icon="store-off-outline"
          iconTone="error"
          title="Close the business"
          subtitle="You can delete your account in the same step"
          onPress={() => navigation.navigate('BusinessProfile')}
        />
      </Sheet>
    </>
  );
}
