import { unlink } from '@dr.pogodin/react-native-fs';
import type { Image } from 'react-native-nitro-image';
import type { LocalFile } from '../services/device/fileStore';
import { PHOTO_ENCODINGS } from '../services/device/photoEncodings';
import { MAX_PHOTO_BYTES } from '../services/device/pickers';
import { readLocalFile } from './localFile';

export async function compressPhoto(image: Image): Promise<LocalFile> {
  for (const { maxEdgePixels, quality } of PHOTO_ENCODINGS) {
    const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
    const resizedImage = await image.resizeAsync(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
    const path = await resizedImage.saveToTemporaryFileAsync('jpg', quality);
    const photo = await readLocalFile(path, 'photo.jpg', 'image/jpeg');
    if (photo.sizeBytes <= MAX_PHOTO_BYTES) {
      return photo;
    }
    await unlink(path);
  }
  throw new Error(`Photo exceeds MAX_PHOTO_BYTES at every encoding: width=${image.width} height=${image.height}`);
}
