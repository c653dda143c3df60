import { useMemo, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import { useTimeZonesQuery } from '../../hooks/accounts/useTimeZonesQuery';
import type { businessProfileSchema } from '../../utils/accountSchemas';
import { buildTimeZoneOptions } from '../../utils/timeZones';
import { FormTextField } from '../shared/FormTextField';
import { Notice } from '../shared/Notice';
import { SelectField } from '../shared/SelectField';
import { BusinessTypePicker } from './BusinessTypePicker';

/** The fields of `businessProfileSchema`, inside a `FormProvider`. */
export function BusinessFields(): ReactElement {
  const { control } = useFormContext<z.input<typeof businessProfileSchema>>();
  const businessType = useController({ control, name: 'businessType' });
  const timeZone = useController({ control, name: 'timeZone' });
  const { data: timeZones, isLoadingError, refetch } = useTimeZonesQuery();
  const timeZoneOptions = useMemo(
    () => buildTimeZoneOptions(timeZones ?? [], timeZone.field.value),
    [timeZones, timeZone.field.value],
  );

  return (
    <>
      <FormTextField
        control={control}
        name="businessName"
        label="Business name"
        icon="store-outline"
        autoCapitalize="words"
        autoComplete="organization"
        maxLength={120}
        enterKeyHint="done"
      />
      <BusinessTypePicker value={businessType.field.value} onChange={businessType.field.onChange} />
      <SelectField
        label="Time zone"
        icon="earth"
        hint="Sets the dates on invoices, budgets and reports."
        options={timeZoneOptions}
        value={timeZone.field.value}
        onChange={timeZone.field.onChange}
        error={timeZone.fieldState.error?.message}
      />
      {isLoadingError && (
        <Notice
          tone="neutral"
          message="The full list of time zones didn't load."
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
    </>
  );
}
