import type { ReactElement } from 'react';
import { FormIntro } from '../../components/accounts/FormIntro';
import { LinkPasswordForm } from '../../components/accounts/LinkPasswordForm';
import { LinkPreviewView } from '../../components/accounts/LinkPreviewView';
import { useCompleteLinkMutation, useLinkPreviewQuery } from '../../hooks/accounts/useEmailLinks';
import type { AppScreenProps } from '../../navigation/routes';
import { completePasswordReset, previewPasswordReset } from '../../services/api/account.service';
import { showToast } from '../../store/toast.store';

const TITLE = 'Reset password';

export function ResetPasswordScreen({ navigation, route }: AppScreenProps<'ResetPassword'>): ReactElement {
  const token = route.params?.token ?? '';
  const previewQuery = useLinkPreviewQuery(token, previewPasswordReset);
  const completion = useCompleteLinkMutation(completePasswordReset);

  async function savePassword(password: string): Promise<void> {
    // `onSuccess` runs only while mounted, that is when no change of member has replaced the navigator.
    await completion.mutateAsync({ token, password }, { onSuccess: () => navigation.popToTop() });
    showToast('Password changed');
  }

  return (
    <LinkPreviewView
      title={TITLE}
      query={previewQuery}
      expiredMessage="A reset link works once, for 1 hour. Your password stays as it is until you use a new link."
      renewAction={{ label: 'Get a new link', onPress: () => navigation.replace('ForgotPassword') }}
    >
      {({ email }) => (
        <LinkPasswordForm
          title={TITLE}
          intro={
            <FormIntro
              illustration="password"
              title="Set a new password"
              message="Your other devices will be signed out."
            />
          }
          email={email}
          submitLabel="Save password"
          onSubmit={savePassword}
        />
      )}
    </LinkPreviewView>
  );
}
