import type { Device } from '../../src/services/device/device';
import type { KeyValueStorage } from '../../src/services/device/keyValueStorage';
import type { DocumentPicker, PhotoPicker } from '../../src/services/device/pickers';
import { createFakeLocationSource, type FakeLocationSource } from '../../test/fakes/fakeLocationSource';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeDictation, type FakeDictation } from './fakeDictation';
import { createFakeFileStore, createMemoryBlobStore, type BlobStore } from './fakeFileStore';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeLinkSource, type FakeLinkSource } from './fakeLinkSource';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import {
  createFakeDocumentPicker,
  createFakePhotoPicker,
  type FakeDocumentPicker,
  type FakePhotoPicker,
} from './fakePickers';
import { createFakeShareSheet, type FakeShareSheet } from './fakeShareSheet';
import { createFakeTokenStorage, createMemoryStorage } from './fakeStorage';

/** A `Device` whose members also have functions that control and inspect them. */
export interface FakeDevice extends Device {
  billing: FakeBilling;
  camera: FakeCamera;
  dictation: FakeDictation;
  documentPicker: FakeDocumentPicker;
  haptics: FakeHaptics;
  links: FakeLinkSource;
  location: FakeLocationSource;
  network: FakeNetworkMonitor;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  photoPicker: FakePhotoPicker;
  shareSheet: FakeShareSheet;
}

interface FakeDeviceOptions {
  storage?: KeyValueStorage;
  blobStore?: BlobStore;
  photoPicker?: PhotoPicker;
  documentPicker?: DocumentPicker;
  initialUrl?: string | null;
}

export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  const { storage = createMemoryStorage(), blobStore = createMemoryBlobStore(), initialUrl = null } = options;
  const network = createFakeNetworkMonitor();
  const photoPicker = createFakePhotoPicker(options.photoPicker);

  return {
    billing: createFakeBilling(storage),
    camera: createFakeCamera(photoPicker),
    dictation: createFakeDictation(),
    documentPicker: createFakeDocumentPicker(options.documentPicker),
    files: createFakeFileStore(blobStore, network),
    haptics: createFakeHaptics(),
    links: createFakeLinkSource(initialUrl),
    location: createFakeLocationSource(),
    network,
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    photoPicker,
    shareSheet: createFakeShareSheet(),
    splashScreen: { hide: async () => {} },
    storage,
    tokenStorage: createFakeTokenStorage(storage),
  };
}
