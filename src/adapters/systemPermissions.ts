import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { KeyValueStorage } from '../services/device/keyValueStorage';
import type { PermissionName, Permissions, PermissionStatus } from '../services/device/permissions';
import { createEmitter } from '../services/device/subscription';

type HardwareName = Exclude<PermissionName, 'notifications'>;

interface PermissionGroup {
  required: Permission[];
  optional?: Permission[];
}

const IOS_GROUPS: Record<HardwareName, PermissionGroup> = {
  camera: { required: [PERMISSIONS.IOS.CAMERA] },
  microphone: { required: [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION] },
  location: { required: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE] },
};

const ANDROID_GROUPS: Record<HardwareName, PermissionGroup> = {
  camera: { required: [PERMISSIONS.ANDROID.CAMERA] },
  microphone: { required: [PERMISSIONS.ANDROID.RECORD_AUDIO] },
  // Android 12 requires one request for both, and the user may grant the approximate location only.
  location: {
    required: [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
    optional: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION],
  },
};

function getGroup(name: HardwareName): PermissionGroup {
  return Platform.OS === 'ios' ? IOS_GROUPS[name] : ANDROID_GROUPS[name];
}

async function checkSystemStatuses(name: PermissionName): Promise<SystemStatus[]> {
  if (name === 'notifications') {
    return [(await checkNotifications()).status];
  }
  return Object.values(await checkMultiple(getGroup(name).required));
}

async function requestSystemStatuses(name: PermissionName): Promise<SystemStatus[]> {
  if (name === 'notifications') {
    return [(await requestNotifications(['alert', 'sound'])).status];
  }
  const { required, optional = [] } = getGroup(name);
  const statuses = await requestMultiple([...required, ...optional]);
  return required.map(permission => statuses[permission]);
}

/** The library's `denied` means that the permission can still be requested. */
function combineStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.some(status => status === 'blocked' || status === 'unavailable')) {
    return 'denied';
  }
  return statuses.includes('denied') ? 'undetermined' : 'granted';
}

function getRefusalKey(name: PermissionName): string {
  return `permission-refused:${name}`;
}

/** Android reports a refused permission and one never requested alike, so refusals are recorded in `storage`. */
export function createSystemPermissions(storage: KeyValueStorage): Permissions {
  const changes = createEmitter<PermissionName>();
  return {
    checkPermission: async name => {
      const status = combineStatuses(await checkSystemStatuses(name));
      if (status === 'granted') {
        await storage.removeItem(getRefusalKey(name));
      }
      const isRefused = Platform.OS === 'android' && (await storage.getItem(getRefusalKey(name))) !== null;
      return isRefused ? 'denied' : status;
    },
    requestPermission: async name => {
      const isGranted = combineStatuses(await requestSystemStatuses(name)) === 'granted';
      if (!isGranted) {
        await storage.setItem(getRefusalKey(name), 'true');
      }
      changes.emit(name);
      return isGranted ? 'granted' : 'denied';
    },
    subscribe: changes.subscribe,
    openSettings: () => openSettings(),
  };
}
