import type { LocalFile } from '../../src/services/device/fileStore';
import type { SharedLink, ShareSheet } from '../../src/services/device/shareSheet';
import { createEmitter, type Unsubscribe } from '../../src/services/device/subscription';

export interface FakeShareSheet extends ShareSheet {
  sharedLinks: SharedLink[];
  sharedFiles: LocalFile[];
  subscribe: (listener: (item: SharedLink | LocalFile) => void) => Unsubscribe;
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedLinks: SharedLink[] = [];
  const sharedFiles: LocalFile[] = [];
  const shares = createEmitter<SharedLink | LocalFile>();
  return {
    sharedLinks,
    sharedFiles,
    subscribe: shares.subscribe,
    shareLink: async link => {
      sharedLinks.push(link);
      shares.emit(link);
    },
    shareFile: async file => {
      sharedFiles.push(file);
      shares.emit(file);
    },
  };
}
