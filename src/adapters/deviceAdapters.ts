import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../services/device/device';
import { VisionCameraView } from './camera/VisionCameraView';
import { createDiskFileStore } from './diskFileStore';
import { createKeychainTokenStorage } from './keychainTokenStorage';
import { createNetInfoNetworkMonitor } from './netInfoNetworkMonitor';
import { apnsChannel } from './push/apnsChannel';
import { fcmChannel } from './push/fcmChannel';
import { createNotifeeNotifications } from './push/notifeeNotifications';
import { createStoreBilling } from './storeBilling';
import { createSystemDocumentPicker } from './systemDocumentPicker';
import { createSystemHaptics } from './systemHaptics';
import { createSystemLinkSource } from './systemLinkSource';
import { createSystemLocationSource } from './systemLocationSource';
import { createSystemPermissions } from './systemPermissions';
import { createSystemPhotoPicker } from './systemPhotoPicker';
import { createSystemShareSheet } from './systemShareSheet';
import { createVoiceKitDictation } from './voiceKitDictation';

interface DeviceAdapterOptions {
  apiBaseUrl: string;
}

/** Call it once, at module scope of an entry point, because it registers the background push handlers. */
export function createDeviceAdapters({ apiBaseUrl }: DeviceAdapterOptions): Device {
  const storage = createAsyncStorage('tallycrate');
  return {
    billing: createStoreBilling(),
    camera: { CameraView: VisionCameraView },
    dictation: createVoiceKitDictation(),
    documentPicker: createSystemDocumentPicker(),
    files: createDiskFileStore(),
    haptics: createSystemHaptics(),
    links: createSystemLinkSource(),
    location: createSystemLocationSource(),
    network: createNetInfoNetworkMonitor(apiBaseUrl),
    notifications: createNotifeeNotifications(Platform.OS === 'ios' ? apnsChannel : fcmChannel),
    permissions: createSystemPermissions(storage),
    photoPicker: createSystemPhotoPicker(),
    shareSheet: createSystemShareSheet(),
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    storage,
    tokenStorage: createKeychainTokenStorage(),
  };
}
