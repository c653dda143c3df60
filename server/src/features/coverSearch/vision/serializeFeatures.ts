import { DESCRIPTOR_LENGTH } from './descriptors.js';
import type { ImageFeatures } from './extractFeatures.js';
import { packKeypoint, unpackKeypoint } from './keypoints.js';

const HEADER_LENGTH = 3;

/** Writes 32-bit integers (feature count, thumbnail width and height, keypoints, descriptors), then the thumbnail. */
export function serializeFeatures({ keypoints, descriptors, thumbnail }: ImageFeatures): Uint8Array {
  const header = [keypoints.length, thumbnail.width, thumbnail.height];
  const integers = Int32Array.from([...header, ...keypoints.map(packKeypoint), ...descriptors]);
  return Buffer.concat([new Uint8Array(integers.buffer), thumbnail.pixels]);
}

export function deserializeFeatures(bytes: Uint8Array): ImageFeatures {
  // The copy starts at an offset that Int32Array accepts.
  const { buffer } = new Uint8Array(bytes);
  const [featureCount = 0, width = 0, height = 0] = new Int32Array(buffer, 0, HEADER_LENGTH);
  const integers = new Int32Array(buffer, 0, HEADER_LENGTH + featureCount * (1 + DESCRIPTOR_LENGTH));
  return {
    keypoints: Array.from(integers.subarray(HEADER_LENGTH, HEADER_LENGTH + featureCount), unpackKeypoint),
    descriptors: integers.subarray(HEADER_LENGTH + featureCount),
    thumbnail: { width, height, pixels: new Uint8Array(buffer, integers.byteLength) },
  };
}
