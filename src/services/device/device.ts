import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Dictation } from './dictation';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkSource } from './linkSource';
import type { LocationSource } from './locationSource';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { DocumentPicker, PhotoPicker } from './pickers';
import type { ShareSheet } from './shareSheet';
import type { SplashScreen } from './splashScreen';
import type { TokenStorage } from './tokenStorage';

/** Every native capability that the app uses. The entry point supplies the implementations. */
export interface Device {
  billing: Billing;
  camera: Camera;
  dictation: Dictation;
  documentPicker: DocumentPicker;
  files: FileStore;
  haptics: Haptics;
  links: LinkSource;
  location: LocationSource;
  network: NetworkMonitor;
  notifications: Notifications;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
