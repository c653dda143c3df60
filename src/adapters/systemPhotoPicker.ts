import { launchCamera, launchImageLibrary, type Asset, type OptionsCommon } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { LocalFile } from '../services/device/fileStore';
import { MAX_PHOTO_BYTES, type PhotoPicker } from '../services/device/pickers';
import { compressPhoto } from './compressPhoto';
import { convertUriToPath, readLocalFile } from './localFile';

// The picker's own resize keeps the EXIF orientation, which Nitro Image ignores on Android.
// These values therefore bring camera photos under MAX_PHOTO_BYTES without a second encoding.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.7,
  assetRepresentationMode: 'compatible',
};

// The library reports `image/jpg` on iOS.
const JPEG_TYPES = ['image/jpeg', 'image/jpg'];

async function convertAssetToPhoto({ uri, type = '', fileName }: Asset): Promise<LocalFile> {
  if (!uri) {
    throw new Error(`Picked photo has no uri: fileName=${fileName}`);
  }
  const path = convertUriToPath(uri);
  const photo = await readLocalFile(path, 'photo.jpg', 'image/jpeg');
  return JPEG_TYPES.includes(type) && photo.sizeBytes <= MAX_PHOTO_BYTES
    ? photo
    : compressPhoto(await Images.loadFromFileAsync(path));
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
