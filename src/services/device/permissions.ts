import type { Unsubscribe } from './subscription';

export const PERMISSION_NAMES = ['camera', 'microphone', 'location', 'notifications'] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `undetermined` means that the user has not answered the system prompt yet. */
export const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;

export type PermissionStatus = (typeof PERMISSION_STATUSES)[number];

export interface Permissions {
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Reports a status that changed while the app was in the foreground. */
  subscribe: (listener: (name: PermissionName) => void) => Unsubscribe;
  openSettings: () => Promise<void>;
}
