import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { registerDevice } from '../../services/api/device.service';
import { useDevice } from '../../services/device/DeviceProvider';
import type { PushToken } from '../../services/device/notifications';
import { usePreferencesStore } from '../../store/preferences.store';
import { useSessionStore } from '../../store/session.store';
import { useIsOffline } from '../core/useIsOffline';
import { usePermission } from './usePermission';

function usePushToken(): PushToken | undefined {
  const { notifications } = useDevice();
  const isGranted = usePermission('notifications').status === 'granted';
  const [pushToken, setPushToken] = useState<PushToken>();

  useEffect(
    () => (isGranted ? notifications.subscribeToPushToken(setPushToken) : undefined),
    [isGranted, notifications],
  );

  return pushToken;
}

/** Keeps the server's copy of the push token and the toggles current. It never prompts for the permission. */
export function usePushRegistration(): void {
  const pushToken = usePushToken();
  const toggles = usePreferencesStore(state => state.notificationToggles);
  const isOffline = useIsOffline();
  // The server ties a registration to its session, and a password reset replaces the session without a remount.
  const refreshToken = useSessionStore(state => state.session?.refreshToken);
  // The scope serializes the requests, so the latest toggles arrive last.
  const { mutate } = useMutation({ mutationFn: registerDevice, scope: { id: 'pushRegistration' }, retry: 2 });

  useEffect(() => {
    if (pushToken && refreshToken && !isOffline) {
      mutate({ ...pushToken, toggles });
    }
  }, [pushToken, refreshToken, isOffline, toggles, mutate]);
}
