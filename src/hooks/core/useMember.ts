import { useQuery } from '@tanstack/react-query';
import { getCurrentMember } from '../../services/api/auth.service';
import { saveMember } from '../../services/core/session';
import { useSessionStore } from '../../store/session.store';
import type { Member } from '../../types/member';

/** Invalidate this key after a change to the member, their roles or their business. */
export const MEMBER_QUERY_KEY = ['member'] as const;

/** The signed-in member, with roles and business. Only for components that render while signed in. */
export function useMember(): Member {
  const member = useSessionStore(state => state.session?.member);
  if (!member) {
    throw new Error('useMember() was called without a session');
  }
  return member;
}

/** Refetches the member at start, on return to the foreground and on reconnect, since an admin can change their roles. */
export function useMemberRefresh(): void {
  useQuery({
    queryKey: MEMBER_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const member = await getCurrentMember(signal);
      await saveMember(member);
      return member;
    },
  });
}
