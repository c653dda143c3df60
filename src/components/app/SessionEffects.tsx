import { useMemberRefresh } from '../../hooks/core/useMember';
import { useForegroundPushes } from '../../hooks/device/useForegroundPushes';
import { usePushRegistration } from '../../hooks/device/usePushRegistration';
import { useScanQueueSync } from '../../hooks/receiving/useScanQueueSync';

/** Runs the background work of a signed-in member. It is mounted once per session. */
export function SessionEffects(): null {
  useMemberRefresh();
  usePushRegistration();
  useForegroundPushes();
  useScanQueueSync();
  return null;
}
