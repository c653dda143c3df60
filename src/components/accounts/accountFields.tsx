import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '../../utils/accountSchemas';
import { FormTextField, type FormTextFieldProps } from '../shared/FormTextField';
import { TextField } from '../shared/TextField';

type FieldProps<Values extends FieldValues, Output> = Omit<FormTextFieldProps<Values, Output>, 'label'> & {
  label?: string;
};

export function EmailField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>): ReactElement {
  return (
    <FormTextField
      label="Work e-mail"
      icon="email-outline"
      placeholder="you@company.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      maxLength={254}
      {...props}
    />
  );
}

export function NameField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>): ReactElement {
  return (
    <FormTextField
      label="Your name"
      icon="account-outline"
      autoCapitalize="words"
      autoComplete="name"
      maxLength={80}
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  return (
    <FormTextField label="Your password" icon="lock-outline" isPassword autoComplete="current-password" {...props} />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>): ReactElement {
  return (
    <FormTextField
      label="Choose a password"
      icon="lock-outline"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
      isPassword
      autoComplete="new-password"
      maxLength={200}
      enterKeyHint="go"
      {...props}
    />
  );
}

/** A read-only field, so that a password manager saves the new password under this address. */
export function AccountEmailField({ email }: { email: string }): ReactElement {
  return <TextField label="Your account" icon="email-outline" value={email} editable={false} autoComplete="username" />;
}
