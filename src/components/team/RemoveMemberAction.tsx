import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useTeamMemberQuery, useTeamMutation } from '../../hooks/team/useTeam';
import { removeMember } from '../../services/api/team.service';
import type { TeamMember } from '../../types/team';
import { formatCount } from '../../utils/text';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';

export function RemoveMemberAction({ member, onRemoved }: { member: TeamMember; onRemoved: () => void }): ReactElement {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const memberQuery = useTeamMemberQuery(member.id);
  const removal = useTeamMutation(removeMember);
  const pendingOrderCount = memberQuery.data?.pendingOrderCount ?? 0;

  function openSheet(): void {
    // The member can have ordered since the screen opened.
    void memberQuery.refetch();

    setIsConfirming(true);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="account-remove-outline"
          title="Remove from team"
          hasChevron={false}
          isDestructive
          isDisabled={isOffline}
          onPress={openSheet}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Remove ${member.displayName}?`}
        message="They are signed out at once. Their past orders stay, and their shared lists pass to you."
        confirmLabel="Remove"
        isDestructive
        mutation={removal}
        isConfirmDisabled={memberQuery.isFetching}
        onConfirm={() => removal.mutate(member.id, { onSuccess: onRemoved })}
      >
        {pendingOrderCount > 0 ? (
          <Notice
            tone="warning"
            message={`${formatCount(pendingOrderCount, 'order')} waiting for approval will be cancelled.`}
          />
        ) : (
          <Notice tone="neutral" message="They have no orders waiting for approval." />
        )}
      </ConfirmSheet>
    </>
  );
}
