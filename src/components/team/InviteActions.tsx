import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useResendInvite } from '../../hooks/team/useResendInvite';
import { useTeamMutation } from '../../hooks/team/useTeam';
import { revokeInvite } from '../../services/api/team.service';
import { getErrorMessage } from '../../services/core/apiError';
import type { TeamMember } from '../../types/team';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';

export function InviteActions({ member, onRevoked }: { member: TeamMember; onRevoked: () => void }): ReactElement {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { resendInvite, isResending } = useResendInvite();
  const revocation = useTeamMutation(revokeInvite);

  function closeSheet(): void {
    setIsConfirming(false);
    revocation.reset();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="email-sync-outline"
          title={isResending ? 'Sending…' : 'Resend invite'}
          hasChevron={false}
          isDisabled={isOffline || isResending}
          onPress={() => resendInvite(member.id)}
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
        onClose={closeSheet}
        title="Revoke this invite?"
        message={`The link sent to ${member.email} will stop working. You can invite them again later.`}
        confirmLabel="Revoke"
        isDestructive
        isLoading={revocation.isPending}
        errorMessage={revocation.isError ? getErrorMessage(revocation.error) : undefined}
        onConfirm={() => revocation.mutate(member.id, { onSuccess: onRevoked })}
      />
    </>
  );
}
