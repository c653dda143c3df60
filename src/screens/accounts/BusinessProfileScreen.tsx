import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { BusinessFields } from '../../components/accounts/BusinessFields';
import { CloseBusinessSheet } from '../../components/accounts/CloseBusinessSheet';
import { AdminOnlyView } from '../../components/shared/AdminOnlyView';
import { FormScreen } from '../../components/shared/FormScreen';
import { ListGroup } from '../../components/shared/ListGroup';
import { ListRow } from '../../components/shared/ListRow';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { useBusinessProfileMutation } from '../../hooks/accounts/useAccountMutations';
import { useMember } from '../../hooks/core/useMember';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { showToast } from '../../store/toast.store';
import { businessProfileSchema } from '../../utils/accountSchemas';
import { hasRole } from '../../utils/roles';

const TITLE = 'Business profile';

export function BusinessProfileScreen(): ReactElement {
  const member = useMember();
  const { name, type, timeZone } = member.business;
  const [isCloseSheetOpen, setIsCloseSheetOpen] = useState(false);
  const profileUpdate = useBusinessProfileMutation();
  const form = useForm({
    resolver: zodResolver(businessProfileSchema),
    defaultValues: { businessName: name, businessType: type, timeZone },
  });
  const { isDirty } = form.formState;
  const submitForm = useSubmitHandler(form, async profile => {
    await profileUpdate.mutateAsync(profile);
    form.reset(profile);
    showToast('Business profile saved');
  });

  if (!hasRole(member, 'admin')) {
    return <AdminOnlyView title={TITLE} message="Only admins can change the business profile." />;
  }

  return (
    <FormScreen
      title={TITLE}
      hasUnsavedChanges={isDirty}
      footer={<SubmitButton control={form.control} label="Save changes" isDisabled={!isDirty} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <BusinessFields />
      </FormProvider>
      <ListGroup footnote="A business can close once every order is received, rejected or cancelled.">
        <ListRow
          icon="store-off-outline"
          title="Close business"
          isDestructive
          onPress={() => setIsCloseSheetOpen(true)}
        />
      </ListGroup>
      <CloseBusinessSheet isOpen={isCloseSheetOpen} onClose={() => setIsCloseSheetOpen(false)} />
    </FormScreen>
  );
}
