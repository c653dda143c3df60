import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps<Values extends FieldValues, Output> extends Omit<ButtonProps, 'isLoading'> {
  control: Control<Values, unknown, Output>;
}

/** A form's main action. It shows progress, the root error of `useSubmitHandler`, and why it is disabled offline. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  isDisabled,
  ...buttonProps
}: SubmitButtonProps<Values, Output>): ReactElement {
  const isOffline = useIsOffline();
  const { isSubmitting, errors } = useFormState({ control });
  return (
    <>
      {isOffline && <Notice tone="neutral" icon="cloud-off-outline" message="You're offline. Reconnect to continue." />}
      {!isOffline && errors.root?.message && <Notice tone="error" message={errors.root.message} />}
      <Button {...buttonProps} isLoading={isSubmitting} isDisabled={isDisabled || isOffline} />
    </>
  );
}
