import sharp, { type CreateRaw } from 'sharp';
import { openPixels } from './extractFeatures.js';
import type { RgbImage } from './plane.js';

const MAX_PIXELS = 900;
const BACKGROUND_PIXELS = 90;
const BACKGROUND_WINDOW_PIXELS = 15;
const INK_CONTRAST = 60;
const MAX_SKEW_DEGREES = 35;
const SKEW_SAMPLE_STRIDE = 7;

/** Returns a PNG in which text of any color is black on white, with level lines. */
export async function isolateText(photo: RgbImage): Promise<Buffer> {
  const { data: luminance, info } = await openPixels(photo)
    .resize(MAX_PIXELS, MAX_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: 1 } as const;
  const background = await estimateBackground(luminance, raw);
  const page = luminance.map((value, index) => (Math.abs(value - (background[index] ?? 0)) > INK_CONTRAST ? 0 : 255));
  return sharp(page, { raw })
    .rotate(-findSkewDegrees(page, raw.width), { background: 'white' })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** A median over a window larger than a letter removes the text and keeps the edges of the package. */
async function estimateBackground(luminance: Buffer, raw: CreateRaw): Promise<Buffer> {
  const reduced = await sharp(luminance, { raw })
    .resize(BACKGROUND_PIXELS, BACKGROUND_PIXELS, { fit: 'fill' })
    .png()
    .toBuffer();
  const filtered = await sharp(reduced).median(BACKGROUND_WINDOW_PIXELS).toBuffer();
  return sharp(filtered).resize(raw.width, raw.height, { fit: 'fill' }).grayscale().raw().toBuffer();
}

/** Returns the clockwise angle along which the black pixels fall into the fewest, fullest rows. */
function findSkewDegrees(page: Uint8Array, width: number): number {
  const inkIndexes: number[] = [];
  for (let index = 0; index < page.length; index += SKEW_SAMPLE_STRIDE) {
    if (page[index] === 0) inkIndexes.push(index);
  }
  let best = { degrees: 0, sharpness: 0 };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees++) {
    const [sine, cosine] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
    const rowCounts = new Uint32Array(3 * MAX_PIXELS);
    for (const index of inkIndexes) {
      const row = MAX_PIXELS + Math.round(Math.floor(index / width) * cosine - (index % width) * sine);
      rowCounts[row] = (rowCounts[row] ?? 0) + 1;
    }
    const sharpness = rowCounts.reduce((sum, count) => sum + count * count, 0);
    if (sharpness > best.sharpness) best = { degrees, sharpness };
  }
  return best.degrees;
}
