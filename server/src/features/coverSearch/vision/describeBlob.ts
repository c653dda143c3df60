import { interpolatePeak, type Blob } from './detectBlobs.js';
import { samplePlane } from './plane.js';

export const CELLS_PER_SIDE = 4;
export const DIRECTION_COUNT = 8;
export const HISTOGRAM_LENGTH = CELLS_PER_SIDE * CELLS_PER_SIDE * DIRECTION_COUNT;

const GRID_SIZE = 16;
const PATCH_SIZE = GRID_SIZE + 2;
const ORIENTATION_BIN_COUNT = 36;
const ORIENTATION_SMOOTHING_COUNT = 3;
const MIN_SECONDARY_PEAK_RATIO = 0.8;

/** How a grid of gradients is sampled. `spacing` is in blob sigmas. */
interface Window {
  spacing: number;
  weights: Float32Array;
}

const ORIENTATION_WINDOW: Window = { spacing: 0.6, weights: createGaussianWeights(3) };
const HISTOGRAM_WINDOW: Window = { spacing: 0.75, weights: createGaussianWeights(8) };

// Reused by every call, since an image has thousands of blobs.
const patch = new Float32Array(PATCH_SIZE * PATCH_SIZE);

function createGaussianWeights(sigma: number): Float32Array {
  const center = (GRID_SIZE - 1) / 2;
  return Float32Array.from({ length: GRID_SIZE * GRID_SIZE }, (_, index) => {
    const distance = Math.hypot((index % GRID_SIZE) - center, Math.floor(index / GRID_SIZE) - center);
    return Math.exp(-((distance / sigma) ** 2) / 2);
  });
}

/** Visits a grid around `blob`, rotated by `angle`. `direction` is in turns, from 0.5 to 1.5. */
function visitGradients(
  blob: Blob,
  angle: number,
  { spacing, weights }: Window,
  visitGradient: (magnitude: number, direction: number, column: number, row: number) => void,
): void {
  const stepX = Math.cos(angle) * spacing * blob.sigma;
  const stepY = Math.sin(angle) * spacing * blob.sigma;
  const center = (PATCH_SIZE - 1) / 2;
  for (let row = 0; row < PATCH_SIZE; row++) {
    for (let column = 0; column < PATCH_SIZE; column++) {
      const x = blob.x + stepX * (column - center) - stepY * (row - center);
      const y = blob.y + stepY * (column - center) + stepX * (row - center);
      patch[row * PATCH_SIZE + column] = samplePlane(blob.plane, x, y);
    }
  }
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      const index = (row + 1) * PATCH_SIZE + column + 1;
      const dx = (patch[index + 1] ?? 0) - (patch[index - 1] ?? 0);
      const dy = (patch[index + PATCH_SIZE] ?? 0) - (patch[index - PATCH_SIZE] ?? 0);
      const magnitude = Math.sqrt(dx * dx + dy * dy) * (weights[row * GRID_SIZE + column] ?? 0);
      visitGradient(magnitude, Math.atan2(dy, dx) / (2 * Math.PI) + 1, column, row);
    }
  }
}

function addToBin(histogram: Float32Array, bin: number, amount: number): void {
  histogram[bin] = (histogram[bin] ?? 0) + amount;
}

/** Returns the dominant gradient directions around `blob`, in radians. */
export function findOrientations(blob: Blob): number[] {
  let histogram = new Float32Array(ORIENTATION_BIN_COUNT);
  visitGradients(blob, 0, ORIENTATION_WINDOW, (magnitude, direction) => {
    addToBin(histogram, Math.round(direction * ORIENTATION_BIN_COUNT) % ORIENTATION_BIN_COUNT, magnitude);
  });
  const getBin = (bin: number): number => histogram[(bin + ORIENTATION_BIN_COUNT) % ORIENTATION_BIN_COUNT] ?? 0;
  for (let pass = 0; pass < ORIENTATION_SMOOTHING_COUNT; pass++) {
    histogram = histogram.map((value, bin) => getBin(bin - 1) + value + getBin(bin + 1));
  }
  const minPeak = MIN_SECONDARY_PEAK_RATIO * Math.max(...histogram);
  return [...histogram.keys()]
    .filter(bin => getBin(bin) > Math.max(minPeak, getBin(bin - 1), getBin(bin + 1)))
    .map(bin => bin + interpolatePeak(getBin(bin - 1), getBin(bin), getBin(bin + 1)))
    .map(peak => (2 * Math.PI * peak) / ORIENTATION_BIN_COUNT);
}

/** Computes the RootSIFT histogram: gradient directions per cell, indexed by row, column and direction. */
export function computeGradientHistogram(blob: Blob, angle: number): Float32Array {
  const histogram = new Float32Array(HISTOGRAM_LENGTH);
  visitGradients(blob, angle, HISTOGRAM_WINDOW, (magnitude, direction, column, row) => {
    const cellX = ((column + 0.5) * CELLS_PER_SIDE) / GRID_SIZE - 0.5;
    const cellY = ((row + 0.5) * CELLS_PER_SIDE) / GRID_SIZE - 0.5;
    const lowerBin = Math.floor(direction * DIRECTION_COUNT);
    const upperWeight = direction * DIRECTION_COUNT - lowerBin;
    for (let y = Math.max(0, Math.floor(cellY)); y < Math.min(CELLS_PER_SIDE, cellY + 1); y++) {
      for (let x = Math.max(0, Math.floor(cellX)); x < Math.min(CELLS_PER_SIDE, cellX + 1); x++) {
        const amount = magnitude * (1 - Math.abs(cellX - x)) * (1 - Math.abs(cellY - y));
        const cellOffset = (y * CELLS_PER_SIDE + x) * DIRECTION_COUNT;
        addToBin(histogram, cellOffset + (lowerBin % DIRECTION_COUNT), amount * (1 - upperWeight));
        addToBin(histogram, cellOffset + ((lowerBin + 1) % DIRECTION_COUNT), amount * upperWeight);
      }
    }
  });
  const total = histogram.reduce((sum, value) => sum + value, Number.EPSILON);
  return histogram.map(value => Math.sqrt(value / total));
}
