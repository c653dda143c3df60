import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { getCurrencySymbol } from '../../utils/money';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** Holds the typed text. Validate it with `amountSchema` or `optionalAmountSchema`, which yield cents. */
export function FormAmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormTextField inputMode="decimal" placeholder="0.00" maxLength={16} prefix={getCurrencySymbol()} {...props} />
  );
}
