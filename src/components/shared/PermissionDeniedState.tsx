import type { ReactElement } from 'react';
import { useDevice } from '../../services/device/DeviceProvider';
import { EmptyState, type StateAction } from './EmptyState';
import type { IllustrationName } from './illustrations/Illustration';

interface PermissionDeniedStateProps {
  illustration?: IllustrationName;
  title: string;
  message: string;
  /** The way to finish the task without the permission. */
  manualAction?: StateAction;
  isCompact?: boolean;
}

export function PermissionDeniedState({
  illustration = 'camera',
  manualAction,
  ...stateProps
}: PermissionDeniedStateProps): ReactElement {
  const { permissions } = useDevice();
  return (
    <EmptyState
      {...stateProps}
      illustration={illustration}
      action={{ label: 'Open Settings', icon: 'cog-outline', onPress: () => void permissions.openSettings() }}
      secondaryAction={manualAction}
    />
  );
}
