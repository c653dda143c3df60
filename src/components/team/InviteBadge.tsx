import type { ReactElement } from 'react';
import type { TeamMember } from '../../types/team';
import { formatDate } from '../../utils/dates';
import { Badge } from '../shared/Badge';

export function InviteBadge({ invite }: { invite: NonNullable<TeamMember['invite']> }): ReactElement {
  return invite.isExpired ? (
    <Badge variant="dashed" tone="error" icon="clock-alert-outline" label="Invite expired" />
  ) : (
    <Badge
      variant="dashed"
      tone="warning"
      icon="email-fast-outline"
      label={`Invited · expires ${formatDate(invite.expiresAt)}`}
    />
  );
}
