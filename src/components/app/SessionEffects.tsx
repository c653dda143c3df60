import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useMemberRefresh } from '../../hooks/core/useMember';
import { useForegroundPushes } from '../../hooks/device/useForegroundPushes';
import { usePushRegistration } from '../../hooks/device/usePushRegistration';
import { useScanQueueSync } from '../../hooks/receiving/useScanQueueSync';
import { useAnnouncement } from '../shared/useAnnouncement';

/** Runs the background work of a signed-in member. It is mounted once per session. */
export function SessionEffects(): null {
  useMemberRefresh();
  usePushRegistration();
  useForegroundPushes();
  useScanQueueSync();
  // Every screen of the stack mounts an OfflineBanner, so the announcement is made once, here.
  useAnnouncement(useIsOffline() ? "You're offline." : undefined);
  return null;
}
