import { DIRECTION_COUNT, HISTOGRAM_LENGTH } from './describeBlob.js';

/** The number of 32-bit integers in one binary descriptor. */
export const DESCRIPTOR_LENGTH = 8;

const BIT_COUNT = 32 * DESCRIPTOR_LENGTH;
// Coprime with BIT_COUNT. It spreads any run of bits over the whole histogram, so a prefix is a usable signature.
const COMPARISON_STRIDE = 37;
const PARTNER_CELL_OFFSET = 5;
const PARTNER_DIRECTION_OFFSET = 2;

/** Each bin is compared with the perpendicular direction of its cell, and with the same direction of another cell. */
const COMPARISONS = Array.from({ length: BIT_COUNT }, (_, bitIndex) => {
  const comparisonIndex = (bitIndex * COMPARISON_STRIDE) % BIT_COUNT;
  const bin = Math.floor(comparisonIndex / 2);
  const partnerBin =
    comparisonIndex % 2 === 0
      ? bin - (bin % DIRECTION_COUNT) + ((bin + PARTNER_DIRECTION_OFFSET) % DIRECTION_COUNT)
      : (bin + PARTNER_CELL_OFFSET * DIRECTION_COUNT) % HISTOGRAM_LENGTH;
  return { bin, partnerBin };
});

/** Returns the binary descriptors of `histograms`, concatenated. */
export function createDescriptors(histograms: Float32Array[]): Int32Array {
  const descriptors = new Int32Array(histograms.length * DESCRIPTOR_LENGTH);
  histograms.forEach((histogram, featureIndex) => {
    COMPARISONS.forEach(({ bin, partnerBin }, bitIndex) => {
      const offset = featureIndex * DESCRIPTOR_LENGTH + (bitIndex >> 5);
      const bit = Number((histogram[bin] ?? 0) > (histogram[partnerBin] ?? 0));
      descriptors[offset] = (descriptors[offset] ?? 0) | (bit << (bitIndex % 32));
    });
  });
  return descriptors;
}

/** Returns the first 64 bits of one descriptor, as PostgreSQL's bigint. */
export function getSignature(descriptors: Int32Array, featureIndex: number): bigint {
  const [high = 0, low = 0] = descriptors.subarray(featureIndex * DESCRIPTOR_LENGTH);
  return (BigInt(high) << 32n) | BigInt(low >>> 0);
}

export function countBits(value: number): number {
  const pairs = value - ((value >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
