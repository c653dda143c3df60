import type { LocalFile } from './fileStore';

export const MAX_PHOTO_BYTES = 1_000_000;

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /**
   * Resolves to at most `maxCount` JPEGs of at most `MAX_PHOTO_BYTES` each, and to none if the user cancels.
   * The source `camera` requires the camera permission; `library` requires no permission.
   */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<LocalFile[]>;
}

export interface DocumentPicker {
  /** Resolves to a PDF, JPEG or PNG file, or to null if the user cancels. */
  pickDocument: () => Promise<LocalFile | null>;
}
