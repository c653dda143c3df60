import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { startSession } from '../../services/core/session';
import type { Session } from '../../types/member';

/** Describes a single-use link. The result is not kept, so opening a used link again asks the server. */
export function useLinkPreviewQuery<Preview>(
  token: string,
  previewLink: (token: string) => Promise<Preview>,
): UseQueryResult<Preview> {
  return useQuery({
    queryKey: ['linkPreview', token],
    queryFn: () => previewLink(token),
    // A static query never refetches, but a link that was opened offline must load on reconnect.
    staleTime: query => (query.state.data === undefined ? 0 : 'static'),
    gcTime: 0,
  });
}

/** Uses a link, and signs in with the session that it returns. */
export function useCompleteLinkMutation<Body>(
  completeLink: (body: Body) => Promise<Session | null>,
): UseMutationResult<Session | null, Error, Body> {
  return useMutation({ mutationFn: completeLink, onSuccess: session => (session ? startSession(session) : undefined) });
}
