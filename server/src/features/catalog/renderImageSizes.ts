import type { ImageSize } from './imageUrls.js';

const TILE_PIXELS = 480;
const DETAIL_PIXELS = 1280;
const MAX_INPUT_PIXELS = 50_000_000;
const JPEG_QUALITY = 85;
const SHRINK_TO_FIT = { fit: 'inside', withoutEnlargement: true } as const;

/** Re-encodes an image as upright JPEGs on white, without its metadata. Throws if it is unreadable or huge. */
export async function renderImageSizes(original: Buffer): Promise<Record<ImageSize, Buffer>> {
  // Loaded on first use, which keeps it out of the memory of a process that never needs it.
  const { default: sharp } = await import('sharp');
  // Decoding costs more than both encodings, so it is done once.
  const { data, info } = await sharp(original, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
    .resize(DETAIL_PIXELS, DETAIL_PIXELS, SHRINK_TO_FIT)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const encodeImage = (sidePixels: number): Promise<Buffer> =>
    sharp(data, { raw: info }).resize(sidePixels, sidePixels, SHRINK_TO_FIT).jpeg({ quality: JPEG_QUALITY }).toBuffer();
  return { tile: await encodeImage(TILE_PIXELS), detail: await encodeImage(DETAIL_PIXELS) };
}
