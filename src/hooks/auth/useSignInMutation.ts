import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createSession } from '../../services/api/auth.service';
import { startSession } from '../../services/core/session';
import type { ApiBody } from '../../types/api';

export function useSignInMutation(): UseMutationResult<void, Error, ApiBody<'signIn'>> {
  return useMutation({
    mutationFn: async credentials => startSession(await createSession(credentials)),
  });
}
