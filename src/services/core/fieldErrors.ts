import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { ApiError } from './apiError';

const validationDetailsSchema = z.object({ fields: z.record(z.string(), z.string()) });

/**
 * Shows the `details.fields` of a refusal beside the form's fields, and focuses the first.
 * Returns false when no field matched, in which case the caller shows the error's message.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const messages =
    error instanceof ApiError ? validationDetailsSchema.safeParse(error.details).data?.fields : undefined;
  const values = form.getValues();
  const isFormField = (name: string): name is Path<Values> => name in values;

  const fieldNames = Object.keys(messages ?? {}).filter(isFormField);
  fieldNames.forEach((name, index) => {
    form.setError(name, { type: 'server', message: messages?.[name] }, { shouldFocus: index === 0 });
  });
  return fieldNames.length > 0;
}
