import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import * as accountService from '../../services/api/account.service';
import { invalidateServerQueries } from '../../services/core/queryClient';
import { endSession, saveMember } from '../../services/core/session';
import { showToast } from '../../store/toast.store';
import type { ApiBody } from '../../types/api';
import type { Member } from '../../types/member';

const ACCOUNT_DELETED_MESSAGE = 'Your account was deleted';

function useMemberMutation<Body>(
  updateMember: (body: Body) => Promise<Member>,
): UseMutationResult<Member, Error, Body> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateMember,
    onSuccess: async member => {
      await saveMember(member);
      // Names appear on many screens, and the time zone decides every date.
      void invalidateServerQueries(queryClient);
    },
  });
}

async function signOutWithToast(message: string): Promise<void> {
  await endSession('requested');
  showToast(message);
}

export function useSignUpMutation(): UseMutationResult<void, Error, ApiBody<'requestSignUp'>> {
  return useMutation({ mutationFn: accountService.requestSignUp });
}

export function usePasswordResetMutation(): UseMutationResult<void, Error, ApiBody<'requestPasswordReset'>> {
  return useMutation({ mutationFn: accountService.requestPasswordReset });
}

export function useProfileMutation(): UseMutationResult<Member, Error, ApiBody<'updateProfile'>> {
  return useMemberMutation(accountService.updateProfile);
}

export function useBusinessProfileMutation(): UseMutationResult<Member, Error, ApiBody<'updateBusinessProfile'>> {
  return useMemberMutation(accountService.updateBusinessProfile);
}

export function useChangePasswordMutation(): UseMutationResult<void, Error, ApiBody<'changePassword'>> {
  return useMutation({ mutationFn: accountService.changePassword });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, ApiBody<'deleteAccount'>> {
  return useMutation({
    mutationFn: accountService.deleteAccount,
    onSuccess: () => signOutWithToast(ACCOUNT_DELETED_MESSAGE),
  });
}

export function useDeleteUserMutation(): UseMutationResult<void, Error, ApiBody<'deleteUser'>> {
  return useMutation({ mutationFn: accountService.deleteUser, onSuccess: () => showToast(ACCOUNT_DELETED_MESSAGE) });
}

export function useCloseBusinessMutation(): UseMutationResult<void, Error, ApiBody<'closeBusiness'>> {
  return useMutation({
    mutationFn: accountService.closeBusiness,
    onSuccess: () => signOutWithToast('Your business account was closed'),
  });
}
