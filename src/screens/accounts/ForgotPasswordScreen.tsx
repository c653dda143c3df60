import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { EmailField } from '../../components/accounts/accountFields';
import { CheckEmailView } from '../../components/accounts/CheckEmailView';
import { FormIntro } from '../../components/accounts/FormIntro';
import { FormScreen } from '../../components/shared/FormScreen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { usePasswordResetMutation } from '../../hooks/accounts/useAccountMutations';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import type { AppScreenProps } from '../../navigation/routes';
import { emailSchema } from '../../utils/accountSchemas';

const TITLE = 'Reset password';
const formSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ route }: AppScreenProps<'ForgotPassword'>): ReactElement {
  const [sentEmail, setSentEmail] = useState<string>();
  const resetRequest = usePasswordResetMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: route.params?.email ?? '' } });
  const submitForm = useSubmitHandler(form, async ({ email }) => {
    await resetRequest.mutateAsync({ email });
    setSentEmail(email);
  });

  if (sentEmail) {
    return (
      <CheckEmailView
        title={TITLE}
        message={`If ${sentEmail} has an account, we sent it a link that works for 1 hour.`}
        request={{ email: sentEmail }}
        mutation={resetRequest}
        onChangeEmail={() => setSentEmail(undefined)}
      />
    );
  }

  return (
    <FormScreen
      title={TITLE}
      footer={<SubmitButton control={form.control} label="Send reset link" onPress={submitForm} />}
    >
      <FormIntro
        illustration="password"
        title="Forgot your password?"
        message="Enter the address you sign in with, and we'll send a link to choose a new one."
      />
      <EmailField control={form.control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
    </FormScreen>
  );
}
