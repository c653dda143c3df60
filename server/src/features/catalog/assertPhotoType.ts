import { fileTypeFromBuffer } from 'file-type';
import { createFieldError } from '../../http/apiError.js';

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Refuses an upload in the form field `field` unless its content is a JPEG, PNG or WebP image. */
export async function assertPhotoType(content: Buffer, field: string): Promise<void> {
  // Detection throws on some truncated files.
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  if (!PHOTO_MIME_TYPES.includes(fileType?.mime ?? '')) {
    throw createFieldError(field, 'Choose a JPEG, PNG or WebP photo.');
  }
}
