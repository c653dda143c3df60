import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { startConnectivityMonitor } from '../../services/core/connectivity';
import { setRuntime, type Runtime } from '../../services/core/runtime';
import { restoreSession, revokeEndedSession } from '../../services/core/session';
import { usePreferencesStore } from '../../store/preferences.store';
import { useIsOffline } from './useIsOffline';

/** Connects the services to the device. Returns true once the stored session and preferences are loaded. */
export function useAppStartup({ apiBaseUrl, device }: Runtime): boolean {
  const [isReady, setIsReady] = useState(false);
  const isOffline = useIsOffline();

  useEffect(() => {
    setRuntime({ apiBaseUrl, device });
    // Unreadable storage leaves the user signed out with default preferences; it must not keep the splash screen up.
    void Promise.allSettled([restoreSession(), usePreferencesStore.persist.rehydrate()]).then(() => setIsReady(true));
    return startConnectivityMonitor();
  }, [apiBaseUrl, device]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => focusManager.setFocused(status === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isReady) {
      void device.splashScreen.hide();
    }
  }, [isReady, device]);

  useEffect(() => {
    if (isReady && !isOffline) {
      void revokeEndedSession();
    }
  }, [isReady, isOffline]);

  return isReady;
}
