import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useSignInMutation } from '../../hooks/auth/useSignInMutation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getErrorMessage } from '../../services/core/apiError';
import { applyFieldErrors } from '../../services/core/fieldErrors';
import { useSessionStore } from '../../store/session.store';
import { spacing } from '../../theme/spacing';
import { Button } from '../shared/Button';
import { FormTextField } from '../shared/FormTextField';
import { Notice } from '../shared/Notice';
import { TextLink } from '../shared/TextLink';

const credentialsSchema = z.object({
  email: z.string().trim().min(1, 'Enter your work e-mail.').pipe(z.email('Enter an e-mail like you@company.com.')),
  password: z.string().min(1, 'Enter your password.'),
});

export function SignInForm(): ReactElement {
  const navigation = useAppNavigation();
  const hasSessionExpired = useSessionStore(state => state.signOutReason === 'expired');
  const signIn = useSignInMutation();
  const form = useForm({ resolver: zodResolver(credentialsSchema), defaultValues: { email: '', password: '' } });

  const submitCredentials = form.handleSubmit(credentials =>
    signIn.mutate(credentials, { onError: error => applyFieldErrors(error, form) }),
  );

  return (
    <View style={styles.form}>
      {hasSessionExpired && signIn.isIdle && <Notice message="You were signed out. Sign in again to carry on." />}
      <FormTextField
        control={form.control}
        name="email"
        label="Work e-mail"
        icon="email-outline"
        placeholder="you@company.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        labelAccessory={<TextLink label="Forgot password?" onPress={() => navigation.navigate('ForgotPassword')} />}
        icon="lock-outline"
        placeholder="Your password"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitCredentials()}
      />
      {signIn.isError && <Notice tone="error" message={getErrorMessage(signIn.error)} />}
      <Button label="Sign in" isLoading={signIn.isPending} onPress={submitCredentials} style={styles.submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  submit: { marginTop: spacing.xs },
});
