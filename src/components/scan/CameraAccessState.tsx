import type { ReactElement } from 'react';
import type { CameraAccess } from '../../hooks/scan/useCameraAccess';
import { EmptyState, type StateAction } from '../shared/EmptyState';
import { PermissionDeniedState } from '../shared/PermissionDeniedState';

interface CameraAccessStateProps {
  access: CameraAccess;
  purpose: string;
  manualAction: StateAction;
}

/** Replaces the camera preview while the camera cannot be used. */
export function CameraAccessState({ access, purpose, manualAction }: CameraAccessStateProps): ReactElement | null {
  switch (access.status) {
    case 'undetermined':
      return (
        <EmptyState
          illustration="camera"
          title="Scan with your camera"
          message={purpose}
          action={{ label: 'Turn on camera', icon: 'camera-outline', onPress: () => void access.requestPermission() }}
          secondaryAction={manualAction}
        />
      );
    case 'denied':
      return (
        <PermissionDeniedState
          title="Camera access is off"
          message={`${purpose} You can allow it in Settings.`}
          manualAction={manualAction}
        />
      );
    case 'unavailable':
      return (
        <EmptyState
          illustration="camera"
          title="The camera isn't available"
          message="Another app may be using it, or this device has no rear camera."
          action={manualAction}
          secondaryAction={{ label: 'Try the camera again', onPress: access.retryCamera }}
        />
      );
    case 'checking':
    case 'granted':
      return null;
  }
}
