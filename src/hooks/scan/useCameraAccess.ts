import { useCallback, useState } from 'react';
import type { PermissionStatus } from '../../services/device/permissions';
import { usePermission } from '../device/usePermission';

export interface CameraAccess {
  status: PermissionStatus | 'checking' | 'unavailable';
  requestPermission: () => Promise<PermissionStatus>;
  markUnavailable: () => void;
  retryCamera: () => void;
}

export function useCameraAccess(): CameraAccess {
  const { status = 'checking', requestPermission } = usePermission('camera');
  const [isUnavailable, setIsUnavailable] = useState(false);
  const markUnavailable = useCallback(() => setIsUnavailable(true), []);
  return {
    status: isUnavailable ? 'unavailable' : status,
    requestPermission,
    markUnavailable,
    retryCamera: () => setIsUnavailable(false),
  };
}
