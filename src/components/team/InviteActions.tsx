import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useTeamMutation } from '../../hooks/team/useTeam';
import { resendInvite, revokeInvite } from '../../services/api/team.service';
import { showErrorToast, showToast } from '../../store/toast.store';
import type { TeamMember } from '../../types/team';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';

export function InviteActions({ member, onRevoked }: { member: TeamMember; onRevoked: () => void }): ReactElement {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const resend = useTeamMutation(resendInvite);
  const revocation = useTeamMutation(revokeInvite);

  function sendNewInvite(): void {
    resend.mutate(member.id, {
      onSuccess: () => showToast(`New invite sent to ${member.email}`),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="email-sync-outline"
          title={resend.isPending ? 'Sending…' : 'Resend invite'}
          hasChevron={false}
          isDisabled={isOffline || resend.isPending}
          onPress={sendNewInvite}
        />
        <ListRow
          icon="email-remove-outline"
          title="Revoke invite"
          hasChevron={false}
          isDestructive
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Revoke this invite?"
        message={`The link sent to ${member.email} will stop working. You can invite them again later.`}
        confirmLabel="Revoke"
        isDestructive
        mutation={revocation}
        onConfirm={() => revocation.mutate(member.id, { onSuccess: onRevoked })}
      />
    </>
  );
}
