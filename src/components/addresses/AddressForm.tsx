import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSaveAddress } from '../../hooks/addresses/useAddressMutations';
import { useSetCartAddress } from '../../hooks/cart/useSetCartAddress';
import { useGoBackWhenSaved } from '../../hooks/core/useGoBackWhenSaved';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { showToast } from '../../store/toast.store';
import type { Address, AddressInput, Region } from '../../types/checkout';
import { FormScreen } from '../shared/FormScreen';
import { SubmitButton } from '../shared/SubmitButton';
import { AddressFields } from './AddressFields';
import { addressFormSchema, getInitialValues } from './addressFormValues';

interface AddressFormProps {
  title: string;
  /** Undefined for a new address. */
  address: Address | undefined;
  regions: Region[];
  /** Makes the saved address the cart's. */
  isForCart: boolean;
}

export function AddressForm({ title, address, regions, isForCart }: AddressFormProps): ReactElement {
  const saveAddress = useSaveAddress(address?.id);
  const setCartAddress = useSetCartAddress();
  const form = useForm({ resolver: zodResolver(addressFormSchema), defaultValues: getInitialValues(address) });
  const submitForm = useSubmitHandler(form, submitAddress);
  useGoBackWhenSaved(saveAddress.isSuccess, 'Address saved');

  async function submitAddress(input: AddressInput): Promise<void> {
    const { id, label } = await saveAddress.mutateAsync(input);
    if (isForCart) {
      // The form is closing by now, so it cannot show this failure.
      await setCartAddress
        .mutateAsync(id)
        .catch(() => showToast(`Your cart doesn't go to ${label} yet. Choose it under Deliver to.`, { tone: 'error' }));
    }
  }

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
