import { useMemberRefresh } from '../../hooks/core/useMember';

/** Runs the background work of a signed-in member. It is mounted once per session. */
export function SessionEffects(): null {
  useMemberRefresh();
  return null;
}
