import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidateServerQueries } from '../../services/core/queryClient';
import { useDevice } from '../../services/device/DeviceProvider';

/** Displays each push that arrives while the app is open, and refetches because an order or an approval has changed. */
export function useForegroundPushes(): void {
  const { notifications } = useDevice();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      notifications.subscribeToMessages(message => {
        void notifications.displayNotification(message);
        void invalidateServerQueries(queryClient);
      }),
    [notifications, queryClient],
  );
}
