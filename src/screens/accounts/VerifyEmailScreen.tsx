import type { ReactElement } from 'react';
import { FormIntro } from '../../components/accounts/FormIntro';
import { LinkPasswordForm } from '../../components/accounts/LinkPasswordForm';
import { LinkPreviewView } from '../../components/accounts/LinkPreviewView';
import { useCompleteLinkMutation, useLinkPreviewQuery } from '../../hooks/accounts/useEmailLinks';
import type { AppScreenProps } from '../../navigation/routes';
import { completeSignUp, previewSignUp } from '../../services/api/account.service';

const TITLE = 'Verify e-mail';

export function VerifyEmailScreen({ navigation, route }: AppScreenProps<'VerifyEmail'>): ReactElement {
  const token = route.params?.token ?? '';
  const previewQuery = useLinkPreviewQuery(token, previewSignUp);
  const completion = useCompleteLinkMutation(completeSignUp);

  return (
    <LinkPreviewView
      title={TITLE}
      query={previewQuery}
      expiredMessage="It works once, for 24 hours. If you already chose a password, your account is ready."
      renewAction={{ label: 'Start again', onPress: () => navigation.replace('CreateAccount') }}
    >
      {({ email, displayName, businessName }) => (
        <LinkPasswordForm
          title={TITLE}
          intro={
            <FormIntro
              illustration="mail"
              title={`Welcome, ${displayName}`}
              message={`One last step: choose a password to open the account for ${businessName}.`}
            />
          }
          email={email}
          submitLabel="Open my account"
          onSubmit={password => completion.mutateAsync({ token, password })}
        />
      )}
    </LinkPreviewView>
  );
}
