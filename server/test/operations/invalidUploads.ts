import { crc32 } from 'node:zlib';
import { PHOTO_CONTENT } from './requests/catalog.js';

const PNG_HEADER = { start: 12, width: 16, height: 20, checksum: 29 };

/** A small, well-formed PNG whose header claims the given size. */
function createHugePng(sidePixels: number): Buffer {
  const png = Buffer.from(PHOTO_CONTENT);
  png.writeUInt32BE(sidePixels, PNG_HEADER.width);
  png.writeUInt32BE(sidePixels, PNG_HEADER.height);
  png.writeUInt32BE(crc32(png.subarray(PNG_HEADER.start, PNG_HEADER.checksum)), PNG_HEADER.checksum);
  return png;
}

/** What every upload field must refuse, by the name of the fault. */
export const INVALID_UPLOADS: Record<string, Buffer | Buffer[]> = {
  'empty file': Buffer.alloc(0),
  'text file': Buffer.from('Not a picture'),
  'SVG file': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64"/>'),
  'truncated image': PHOTO_CONTENT.subarray(0, -30),
  'huge dimensions': createHugePng(60_000),
  'oversized file': Buffer.concat([PHOTO_CONTENT, Buffer.alloc(10_000_000)]),
  'too many files': Array(6).fill(PHOTO_CONTENT),
};
