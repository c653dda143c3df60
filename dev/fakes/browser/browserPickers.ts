import type { LocalFile } from '../../../src/services/device/fileStore';
import { MAX_PHOTO_BYTES, type DocumentPicker, type PhotoPicker } from '../../../src/services/device/pickers';
import { PHOTO_ENCODINGS } from '../../../src/services/device/photoEncodings';
import { createLocalFile } from '../fakeFileStore';

function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: maxCount > 1 });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])].slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function compressPhoto(file: File): Promise<LocalFile> {
  const bitmap = await createImageBitmap(file);
  for (const { maxEdgePixels, quality } of PHOTO_ENCODINGS) {
    const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    if (jpeg.size <= MAX_PHOTO_BYTES) {
      return createLocalFile(jpeg, 'photo.jpg');
    }
  }
  throw new Error(`Photo exceeds MAX_PHOTO_BYTES at every encoding: name=${file.name}`);
}

export const browserPhotoPicker: PhotoPicker = {
  pickPhotos: async (source, maxCount) => {
    const files = await chooseFiles('image/*', source === 'camera' ? 1 : maxCount);
    return Promise.all(files.map(compressPhoto));
  },
};

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: async () => {
    const [file] = await chooseFiles('application/pdf,image/jpeg,image/png', 1);
    return file ? createLocalFile(file, file.name) : null;
  },
};
