import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useProfileMutation } from '../../hooks/accounts/useAccountMutations';
import { useMember } from '../../hooks/core/useMember';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { showToast } from '../../store/toast.store';
import { displayNameSchema } from '../../utils/accountSchemas';
import { FormSheet, type SheetVisibility } from '../shared/FormSheet';
import { NameField } from './accountFields';

const formSchema = z.object({ displayName: displayNameSchema });

export function EditNameSheet(visibility: SheetVisibility): ReactElement {
  const { displayName } = useMember();
  const profileUpdate = useProfileMutation();
  const form = useForm({ resolver: zodResolver(formSchema), values: { displayName } });
  const submitForm = useSubmitHandler(form, async profile => {
    await profileUpdate.mutateAsync(profile);
    visibility.onClose();
    showToast('Name saved');
  });

  return (
    <FormSheet {...visibility} title="Edit your name" form={form} submitLabel="Save" onSubmit={submitForm}>
      <NameField
        control={form.control}
        name="displayName"
        hint="Shown on your orders, approvals and reviews."
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
