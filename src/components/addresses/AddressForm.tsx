import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSaveAddress } from '../../hooks/addresses/useAddressMutations';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getErrorMessage } from '../../services/core/apiError';
import { applyFieldErrors } from '../../services/core/fieldErrors';
import { showToast } from '../../store/toast.store';
import type { Address, Region } from '../../types/checkout';
import { Button } from '../shared/Button';
import { FormScreen } from '../shared/FormScreen';
import { Notice } from '../shared/Notice';
import { AddressFields } from './AddressFields';
import { addressFormSchema, getInitialValues } from './addressFormValues';

interface AddressFormProps {
  title: string;
  /** Undefined for a new address. */
  address: Address | undefined;
  regions: Region[];
}

export function AddressForm({ title, address, regions }: AddressFormProps): ReactElement {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const saveAddress = useSaveAddress(address?.id);
  const form = useForm({ resolver: zodResolver(addressFormSchema), defaultValues: getInitialValues(address) });
  const { isDirty, errors } = form.formState;

  // Leaving in an effect lets the unsaved-changes guard switch off first.
  useEffect(() => {
    if (saveAddress.isSuccess) {
      showToast('Address saved');
      navigation.goBack();
    }
  }, [saveAddress.isSuccess, navigation]);

  const submitAddress = form.handleSubmit(input =>
    saveAddress.mutate(input, {
      onError: error => {
        if (!applyFieldErrors(error, form)) {
          form.setError('root', { message: getErrorMessage(error) });
        }
      },
    }),
  );

  return (
    <FormScreen
      title={title}
      hasUnsavedChanges={isDirty && !saveAddress.isSuccess}
      footer={
        <>
          {isOffline && <Notice tone="neutral" icon="cloud-off-outline" message="You're offline. Reconnect to save." />}
          {!isOffline && !!errors.root?.message && <Notice tone="error" message={errors.root.message} />}
          <Button
            label="Save address"
            isLoading={saveAddress.isPending}
            isDisabled={isOffline}
            onPress={submitAddress}
          />
        </>
      }
    >
      <AddressFields form={form} regions={regions} />
    </FormScreen>
  );
}
