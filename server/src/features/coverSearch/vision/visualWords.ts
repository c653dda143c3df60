import { CELLS_PER_SIDE, DIRECTION_COUNT, HISTOGRAM_LENGTH } from './describeBlob.js';

/**
 * The cosine components of a gradient histogram with the highest variance, in descending order:
 * column frequency, row frequency, direction frequency, phase (1 is sine) and mean.
 * The order and the means were measured on the demo catalog's images.
 */
// prettier-ignore
const COMPONENTS = [
  [0, 0, 2, 0, 0.21], [1, 0, 1, 0, 0], [0, 0, 1, 0, 0.14], [2, 0, 1, 0, -0.13], [0, 1, 1, 1, 0.01], [3, 0, 1, 0, -0.01],
  [1, 0, 0, 0, -0.02], [1, 0, 2, 0, 0.01], [0, 0, 1, 1, 0], [0, 1, 2, 0, 0], [0, 0, 4, 0, 0.1], [0, 0, 3, 0, 0.06],
  [2, 0, 2, 0, -0.08], [0, 0, 2, 1, 0], [0, 2, 1, 1, 0], [0, 1, 2, 1, 0.01], [1, 0, 3, 0, -0.01], [1, 1, 1, 1, -0.03],
  [1, 0, 1, 1, 0], [1, 0, 2, 1, 0], [1, 1, 1, 0, 0], [0, 1, 0, 0, 0], [2, 0, 3, 0, -0.05], [2, 1, 1, 0, 0],
  [1, 2, 1, 1, 0], [0, 3, 1, 1, 0], [0, 1, 1, 0, 0], [1, 1, 2, 1, 0],
] as const;

export const WORD_BIT_COUNT = COMPONENTS.length;

const UNCERTAIN_BIT_COUNT = 3;
const MIN_PREFIX_BIT_COUNT = 12;
const PREFIX_BITS_OVER_IMAGE_COUNT = 7;

const PROJECTIONS = COMPONENTS.map(([columnFrequency, rowFrequency, directionFrequency, phase, mean]) => {
  const basis = Float32Array.from({ length: HISTOGRAM_LENGTH }, (_, bin) => {
    const cell = Math.floor(bin / DIRECTION_COUNT);
    return (
      Math.cos((Math.PI * columnFrequency * ((cell % CELLS_PER_SIDE) + 0.5)) / CELLS_PER_SIDE) *
      Math.cos((Math.PI * rowFrequency * (Math.floor(cell / CELLS_PER_SIDE) + 0.5)) / CELLS_PER_SIDE) *
      Math.cos((2 * Math.PI * directionFrequency * bin) / DIRECTION_COUNT - (phase * Math.PI) / 2)
    );
  });
  const norm = Math.hypot(...basis);
  return { basis: basis.map(value => value / norm), mean };
});

/** Returns the mask of each of the word's first `bitCount` bits, with the coordinate whose sign sets it. */
function projectHistogram(histogram: Float32Array, bitCount: number): { mask: number; coordinate: number }[] {
  return PROJECTIONS.slice(0, bitCount).map(({ basis, mean }, index) => {
    let coordinate = -mean;
    for (let bin = 0; bin < HISTOGRAM_LENGTH; bin++) {
      coordinate += (basis[bin] ?? 0) * (histogram[bin] ?? 0);
    }
    return { mask: 1 << (WORD_BIT_COUNT - 1 - index), coordinate };
  });
}

function combineBits(bits: { mask: number; coordinate: number }[]): number {
  return bits.reduce((word, { mask, coordinate }) => (coordinate > 0 ? word | mask : word), 0);
}

/** A locality-sensitive hash: similar histograms tend to share a long prefix. */
export function computeWord(histogram: Float32Array): number {
  return combineBits(projectHistogram(histogram, WORD_BIT_COUNT));
}

/** Returns the word prefixes to look up, padded with zeros: every combination of the least certain bits. */
export function listProbes(histogram: Float32Array, prefixBitCount: number): number[] {
  const bits = projectHistogram(histogram, prefixBitCount);
  return bits
    .toSorted((first, second) => Math.abs(first.coordinate) - Math.abs(second.coordinate))
    .slice(0, UNCERTAIN_BIT_COUNT)
    .reduce((probes, { mask }) => [...probes, ...probes.map(probe => probe ^ mask)], [combineBits(bits)]);
}

/** One more bit for each doubling of the catalog keeps the number of rows per probe constant. */
export function getPrefixBitCount(imageCount: number): number {
  const bitCount = Math.round(Math.log2(imageCount)) + PREFIX_BITS_OVER_IMAGE_COUNT;
  return Math.max(MIN_PREFIX_BIT_COUNT, Math.min(WORD_BIT_COUNT, bitCount));
}
