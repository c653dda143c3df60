import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import type { AddressInput, Region } from '../../types/checkout';
import { formatWeekday } from '../../utils/addresses';
import { FormTextField } from '../shared/FormTextField';
import { SectionTitle } from '../shared/SectionTitle';
import { SelectField } from '../shared/SelectField';
import { WEEKDAYS, type AddressFormValues } from './addressFormValues';
import { CoordinatesField } from './CoordinatesField';

const WEEKDAY_OPTIONS = WEEKDAYS.map(weekday => ({ value: weekday, label: formatWeekday(weekday) }));

interface AddressFieldsProps {
  form: UseFormReturn<AddressFormValues, unknown, AddressInput>;
  regions: Region[];
}

export function AddressFields({ form: { control, setFocus }, regions }: AddressFieldsProps): ReactElement {
  const regionOptions = regions.map(region => ({ value: region.regionCode, label: region.regionName }));

  function getNextFieldProps(name: keyof AddressFormValues): {
    enterKeyHint: 'next';
    submitBehavior: 'submit';
    onSubmitEditing: () => void;
  } {
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(name) };
  }

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Name"
        placeholder="Such as Head office"
        maxLength={60}
        {...getNextFieldProps('lines')}
      />
      <FormTextField
        control={control}
        name="lines"
        label="Street address"
        autoComplete="street-address"
        autoCapitalize="words"
        maxLength={200}
        {...getNextFieldProps('city')}
      />
      <FormTextField
        control={control}
        name="city"
        label="City"
        autoComplete={Platform.select({ android: 'postal-address-locality' })}
        textContentType="addressCity"
        autoCapitalize="words"
        maxLength={100}
        {...getNextFieldProps('postalCode')}
      />
      <FormTextField
        control={control}
        name="postalCode"
        label="Postal code"
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={20}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="regionCode"
        render={({ field, fieldState }) => (
          <SelectField
            label="State or region"
            options={regionOptions}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="coordinates"
        render={({ field }) => <CoordinatesField value={field.value} onChange={field.onChange} />}
      />

      <SectionTitle title="For the driver" subtitle="Optional" isSmall />
      <FormTextField
        control={control}
        name="contactName"
        label="Contact name"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={100}
        {...getNextFieldProps('contactPhone')}
      />
      <FormTextField
        control={control}
        name="contactPhone"
        label="Contact phone"
        autoComplete="tel"
        inputMode="tel"
        maxLength={40}
        {...getNextFieldProps('deliveryInstructions')}
      />
      <FormTextField
        control={control}
        name="deliveryInstructions"
        label="Delivery instructions"
        placeholder="Gate code, dock or opening hours"
        multiline
        maxLength={500}
      />
      <Controller
        control={control}
        name="consolidatedWeekday"
        render={({ field }) => (
          <SelectField
            label="Weekly delivery day"
            hint="Orders with weekly delivery arrive together on this day."
            options={WEEKDAY_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
