import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSaveAddress } from '../../hooks/addresses/useAddressMutations';
import { useGoBackWhenSaved } from '../../hooks/core/useGoBackWhenSaved';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import type { Address, Region } from '../../types/checkout';
import { FormScreen } from '../shared/FormScreen';
import { SubmitButton } from '../shared/SubmitButton';
import { AddressFields } from './AddressFields';
import { addressFormSchema, getInitialValues } from './addressFormValues';

interface AddressFormProps {
  title: string;
  /** Undefined for a new address. */
  address: Address | undefined;
  regions: Region[];
}

export function AddressForm({ title, address, regions }: AddressFormProps): ReactElement {
  const saveAddress = useSaveAddress(address?.id);
  const form = useForm({ resolver: zodResolver(addressFormSchema), defaultValues: getInitialValues(address) });
  const submitForm = useSubmitHandler(form, saveAddress.mutateAsync);
  useGoBackWhenSaved(saveAddress.isSuccess, 'Address saved');

  return (
    <FormScreen
      title={title}
      hasUnsavedChanges={form.formState.isDirty && !saveAddress.isSuccess}
      footer={<SubmitButton control={form.control} label="Save address" onPress={submitForm} />}
    >
      <AddressFields form={form} regions={regions} />
    </FormScreen>
  );
}
