import { fileSizesByPath } from './reactNativeFs';

/** The part of react-native-nitro-image's `Image` that the adapters use. Its JPEG has `bytesPerPixel` at any quality. */
export function createMockImage(width: number, height: number, bytesPerPixel: number) {
  return {
    width,
    height,
    resizeAsync: async (newWidth: number, newHeight: number): Promise<unknown> =>
      createMockImage(newWidth, newHeight, bytesPerPixel),
    saveToTemporaryFileAsync: async (format: string) => {
      const path = `/tmp/${width}x${height}.${format}`;
      fileSizesByPath.set(path, width * height * bytesPerPixel);
      return path;
    },
  };
}
