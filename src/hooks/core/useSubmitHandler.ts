import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../services/core/apiError';
import { applyFieldErrors } from '../../services/core/fieldErrors';

/** Validates and submits `form`. A failure goes beside its field, or else to the root error that `SubmitButton` shows. */
export function useSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const isSubmittingRef = useRef(false);

  async function submitOrShowError(values: Output): Promise<void> {
    try {
      await submitValues(values);
    } catch (error) {
      if (!applyFieldErrors(error, form)) {
        form.setError('root', { message: getErrorMessage(error) });
      }
    }
  }

  return async () => {
    // The keyboard's return key stays enabled during the request.
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    await form.handleSubmit(submitOrShowError)();
    isSubmittingRef.current = false;
  };
}
