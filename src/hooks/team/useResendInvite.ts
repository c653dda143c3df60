import * as teamService from '../../services/api/team.service';
import { getErrorMessage } from '../../services/core/apiError';
import { showToast } from '../../store/toast.store';
import { useTeamMutation } from './useTeam';

interface InviteResender {
  resendInvite: (memberId: string, onSent?: () => void) => void;
  isResending: boolean;
}

/** Resends an invite, and reports the outcome in a toast. */
export function useResendInvite(): InviteResender {
  const mutation = useTeamMutation(teamService.resendInvite);

  function resendInvite(memberId: string, onSent?: () => void): void {
    // A second request would cancel the link that the first one sends.
    if (mutation.isPending) {
      return;
    }
    mutation.mutate(memberId, {
      onSuccess: member => {
        showToast(`New invite sent to ${member.email}`);
        onSent?.();
      },
      onError: error => showToast(getErrorMessage(error), { tone: 'error' }),
    });
  }

  return { resendInvite, isResending: mutation.isPending };
}
