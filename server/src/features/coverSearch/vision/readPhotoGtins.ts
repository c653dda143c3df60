import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { parseBarcode } from '../../barcodes/parseBarcode.js';
import { openPixels } from './extractFeatures.js';
import type { RgbImage } from './plane.js';

const MAX_SYMBOL_COUNT = 4;

// Without `wasmBinary` the library downloads its module from a CDN.
const wasmFile = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });

/** Returns the 14-digit GTINs of the barcodes in the photo. */
export async function readPhotoGtins(photo: RgbImage): Promise<string[]> {
  const data = new Uint8ClampedArray(await openPixels(photo).ensureAlpha().raw().toBuffer());
  const symbols = await readBarcodes(
    { data, width: photo.width, height: photo.height, colorSpace: 'srgb' },
    { textMode: 'Plain', maxNumberOfSymbols: MAX_SYMBOL_COUNT },
  );
  return symbols.flatMap(symbol => {
    const barcode = parseBarcode(symbol.symbologyIdentifier + symbol.text);
    return barcode.kind === 'gtin' ? barcode.candidates : [];
  });
}
