import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useSignInMutation } from '../../hooks/auth/useSignInMutation';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getErrorMessage, hasErrorCode } from '../../services/core/apiError';
import { useSessionStore } from '../../store/session.store';
import { spacing } from '../../theme/spacing';
import { currentPasswordSchema, emailSchema } from '../../utils/accountSchemas';
import { CurrentPasswordField, EmailField } from '../accounts/accountFields';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';
import { TextLink } from '../shared/TextLink';
import { NoBusinessNotice } from './NoBusinessNotice';

const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInForm(): ReactElement {
  const navigation = useAppNavigation();
  const hasSessionExpired = useSessionStore(state => state.signOutReason === 'expired');
  const signIn = useSignInMutation();
  const form = useForm({ resolver: zodResolver(credentialsSchema), defaultValues: { email: '', password: '' } });

  const submitCredentials = useSubmitHandler(form, signIn.mutateAsync);
  const hasNoBusiness = hasErrorCode(signIn.error, 'no_business');

  function resetSignIn(): void {
    signIn.reset();
    form.reset();
  }

  return (
    <View style={styles.form}>
      {hasSessionExpired && signIn.isIdle && <Notice message="You were signed out. Sign in again to carry on." />}
      <EmailField
        control={form.control}
        name="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label="Password"
        labelAccessory={
          <TextLink
            label="Forgot password?"
            onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
          />
        }
        placeholder="Your password"
        enterKeyHint="go"
        onSubmitEditing={submitCredentials}
      />
      {signIn.isError && !hasNoBusiness && <Notice tone="error" message={getErrorMessage(signIn.error)} />}
      {signIn.isError && hasNoBusiness && (
        <NoBusinessNotice
          message={getErrorMessage(signIn.error)}
          credentials={signIn.variables}
          onDeleted={resetSignIn}
        />
      )}
      <Button label="Sign in" isLoading={signIn.isPending} onPress={submitCredentials} style={styles.submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  submit: { marginTop: spacing.xs },
});
