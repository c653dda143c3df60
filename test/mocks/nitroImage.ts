import { fileSizesByPath } from './reactNativeFs';

/** The part of react-native-nitro-image's `Image` that the adapters use. Its JPEG has `bytesPerPixel` at any quality. */
export function createMockImage(width: number, height: number, bytesPerPixel: number) {
  return {
    width,
    height,
    resizeAsync: async (newWidth: number, newHeight: number): Promise<unknown> =>
      createMockImage(newWidth, newHeight, bytesPerPixel),
    rotateAsync: async (degrees: number): Promise<unknown> =>
      degrees % 180 === 0
        ? createMockImage(width, height, bytesPerPixel)
        : createMockImage(height, width, bytesPerPixel),
    saveToTemporaryFileAsync: async (format: string) => {
      const path = `/tmp/${width}x${height}.${format}`;
      fileSizesByPath.set(path, width * height * bytesPerPixel);
      return path;
    },
  };
}
