import type { LocalFile } from '../../src/services/device/fileStore';
import type { DocumentPicker, PhotoPicker } from '../../src/services/device/pickers';

export interface FakePhotoPicker extends PhotoPicker {
  /** Queues a photo for the next pick, or for the camera's next `takePhoto`. */
  supplyPhoto: (photo: LocalFile) => void;
}

export interface FakeDocumentPicker extends DocumentPicker {
  supplyDocument: (document: LocalFile) => void;
}

/** With no photo queued, the pick goes to `fallbackPicker`, or counts as cancelled. */
export function createFakePhotoPicker(fallbackPicker?: PhotoPicker): FakePhotoPicker {
  const queuedPhotos: LocalFile[] = [];
  return {
    pickPhotos: async (source, maxCount) =>
      queuedPhotos.length === 0 && fallbackPicker
        ? fallbackPicker.pickPhotos(source, maxCount)
        : queuedPhotos.splice(0, source === 'camera' ? 1 : maxCount),
    supplyPhoto: photo => {
      queuedPhotos.push(photo);
    },
  };
}

/** With no document queued, the pick goes to `fallbackPicker`, or counts as cancelled. */
export function createFakeDocumentPicker(fallbackPicker?: DocumentPicker): FakeDocumentPicker {
  const queuedDocuments: LocalFile[] = [];
  return {
    pickDocument: async () => queuedDocuments.shift() ?? fallbackPicker?.pickDocument() ?? null,
    supplyDocument: document => {
      queuedDocuments.push(document);
    },
  };
}
