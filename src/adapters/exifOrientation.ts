import { read } from '@dr.pogodin/react-native-fs';
import type { Image } from 'react-native-nitro-image';

// The EXIF segment holds at most 64 KiB, and only small segments precede it.
const HEADER_BYTE_COUNT = 128 * 1024;
const EXIF_SIGNATURE = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTE_COUNT = 12;

/** The clockwise rotation, followed by a horizontal mirroring, that makes a picture upright. */
const CORRECTIONS_BY_ORIENTATION: Partial<Record<number, { degrees: number; isMirrored: boolean }>> = {
  2: { degrees: 0, isMirrored: true },
  3: { degrees: 180, isMirrored: false },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90, isMirrored: false },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270, isMirrored: false },
};

function findOrientationInTiff(tiff: DataView): number | undefined {
  const isLittleEndian = tiff.getUint8(0) === 'I'.charCodeAt(0);
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index += 1) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_BYTE_COUNT;
    if (tiff.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return tiff.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return undefined;
}

/** `header` holds one byte per character. Returns undefined when the EXIF data is absent or truncated. */
function parseOrientation(header: string): number | undefined {
  const signatureIndex = header.indexOf(EXIF_SIGNATURE);
  if (signatureIndex === -1) {
    return undefined;
  }
  const bytes = Uint8Array.from(header.slice(signatureIndex + EXIF_SIGNATURE.length), byte => byte.charCodeAt(0));
  try {
    return findOrientationInTiff(new DataView(bytes.buffer));
  } catch (error) {
    if (error instanceof RangeError) {
      return undefined;
    }
    throw error;
  }
}

/** Rotates and mirrors `image` as the EXIF orientation of its file at `path` prescribes. */
export async function applyExifOrientation(image: Image, path: string): Promise<Image> {
  const orientation = parseOrientation(await read(path, HEADER_BYTE_COUNT, 0, 'ascii'));
  const correction = orientation === undefined ? undefined : CORRECTIONS_BY_ORIENTATION[orientation];
  if (!correction) {
    return image;
  }
  const rotatedImage = await image.rotateAsync(correction.degrees);
  return correction.isMirrored ? rotatedImage.mirrorHorizontallyAsync() : rotatedImage;
}
