import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../services/device/DeviceProvider';
import type { PermissionName, PermissionStatus } from '../../services/device/permissions';

interface PermissionState {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

export function usePermission(name: PermissionName): PermissionState {
  const { permissions } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    let isMounted = true;

    async function refreshStatus(): Promise<void> {
      const currentStatus = await permissions.checkPermission(name);
      if (isMounted) {
        setStatus(currentStatus);
      }
    }

    void refreshStatus();
    const unsubscribe = permissions.subscribe(changedName => {
      if (changedName === name) {
        void refreshStatus();
      }
    });
    // The system sends no event for a change made in Settings.
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void refreshStatus();
      }
    });
    return () => {
      isMounted = false;
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [name, permissions]);

  const requestPermission = useCallback(() => permissions.requestPermission(name), [name, permissions]);

  return { status, requestPermission, openSettings: permissions.openSettings };
}
