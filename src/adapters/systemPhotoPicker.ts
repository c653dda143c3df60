import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type Asset, type OptionsCommon } from 'react-native-image-picker';
import { type Image, Images } from 'react-native-nitro-image';
import type { LocalFile } from '../services/device/fileStore';
import { MAX_PHOTO_BYTES, type PhotoPicker } from '../services/device/pickers';
import { compressPhoto } from './compressPhoto';
import { applyExifOrientation } from './exifOrientation';
import { convertUriToPath, readLocalFile } from './localFile';

// These values bring most photos under MAX_PHOTO_BYTES without a second encoding.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.7,
  assetRepresentationMode: 'compatible',
};

// The library reports `image/jpg` on iOS.
const JPEG_TYPES = ['image/jpeg', 'image/jpg'];

/** Android's decoder ignores the EXIF orientation, and the second encoding drops it. */
async function loadUprightImage(path: string): Promise<Image> {
  const image = await Images.loadFromFileAsync(path);
  return Platform.OS === 'android' ? applyExifOrientation(image, path) : image;
}

async function convertAssetToPhoto({ uri, type = '', fileName }: Asset): Promise<LocalFile> {
  if (!uri) {
    throw new Error(`Picked photo has no uri: fileName=${fileName}`);
  }
  const path = convertUriToPath(uri);
  const photo = await readLocalFile(path, 'photo.jpg', 'image/jpeg');
  return JPEG_TYPES.includes(type) && photo.sizeBytes <= MAX_PHOTO_BYTES
    ? photo
    : compressPhoto(await loadUprightImage(path));
}

export function createSystemPhotoPicker(): PhotoPicker {
  return {
    pickPhotos: async (source, maxCount) => {
      const response = await (source === 'camera'
        ? launchCamera(PICKER_OPTIONS)
        : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }));
      if (response.errorCode) {
        throw new Error(`Photo picker failed: errorCode=${response.errorCode} errorMessage=${response.errorMessage}`);
      }
      // Android enforces selectionLimit only from version 13.
      return Promise.all((response.assets ?? []).slice(0, maxCount).map(convertAssetToPhoto));
    },
  };
}
