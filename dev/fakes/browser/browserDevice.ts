import { createFakeDevice, type FakeDevice } from '../fakeDevice';
import { browserDocumentPicker, browserPhotoPicker } from './browserPickers';
import { browserBlobStore, browserStorage } from './browserStorage';
import { persistDeviceSettings } from './persistDeviceSettings';

declare global {
  interface Window {
    /** Lets browser tests control the device. */
    fakeDevice: FakeDevice;
  }
}

/** Loading the preview at a path under `/app/` stands for a cold start from that link. */
function consumeInitialUrl(): string | null {
  const { pathname, search } = window.location;
  if (!pathname.startsWith('/app/')) {
    return null;
  }
  window.history.replaceState(null, '', '/');
  return `tallycrate:/${pathname}${search}`;
}

export function createBrowserDevice(): FakeDevice {
  const device = createFakeDevice({
    storage: browserStorage,
    blobStore: browserBlobStore,
    photoPicker: browserPhotoPicker,
    documentPicker: browserDocumentPicker,
    initialUrl: consumeInitialUrl(),
  });
  persistDeviceSettings(device);
  device.shareSheet.subscribe(item => {
    if ('uri' in item) {
      window.open(item.uri);
    }
  });
  window.fakeDevice = device;
  return device;
}
