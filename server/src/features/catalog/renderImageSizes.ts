import sharp from 'sharp';
import type { ImageSize } from './imageUrls.js';

const TILE_PIXELS = 480;
const DETAIL_PIXELS = 1280;
const MAX_INPUT_PIXELS = 50_000_000;
const JPEG_QUALITY = 85;

/** Re-encodes an image as upright JPEGs on white, without its metadata. Throws if it is unreadable or huge. */
export async function renderImageSizes(original: Buffer): Promise<Record<ImageSize, Buffer>> {
  const renderImage = (pixelCount: number): Promise<Buffer> =>
    sharp(original, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .resize(pixelCount, pixelCount, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  return { tile: await renderImage(TILE_PIXELS), detail: await renderImage(DETAIL_PIXELS) };
}
