import type { ReactElement } from 'react';
import { AcceptInviteForm } from '../../components/accounts/AcceptInviteForm';
import { LinkPreviewView } from '../../components/accounts/LinkPreviewView';
import { useLinkPreviewQuery } from '../../hooks/accounts/useEmailLinks';
import type { AppScreenProps } from '../../navigation/routes';
import { previewInvite } from '../../services/api/team.service';

export function AcceptInviteScreen({ route }: AppScreenProps<'AcceptInvite'>): ReactElement {
  const token = route.params?.token ?? '';
  const previewQuery = useLinkPreviewQuery(token, previewInvite);
  return (
    <LinkPreviewView
      title="Your invite"
      query={previewQuery}
      expiredMessage="The invite expired, was replaced or was already accepted. Look for a newer e-mail, or ask your admin to resend it."
    >
      {invite => <AcceptInviteForm token={token} invite={invite} />}
    </LinkPreviewView>
  );
}
