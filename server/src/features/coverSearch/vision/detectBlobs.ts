import { blurPlane, halvePlane, type Plane } from './plane.js';

/** A maximum of the Hessian determinant over position and scale. `x`, `y` and `sigma` are in pixels of `plane`. */
export interface Blob {
  x: number;
  y: number;
  sigma: number;
  response: number;
  /** The level of the scale space in which the blob was found. */
  plane: Plane;
  /** The number of image pixels per pixel of `plane`. */
  stride: number;
}

interface Level {
  plane: Plane;
  sigma: number;
  responses: Float32Array;
}

const BASE_SIGMA = 1.6;
const INPUT_SIGMA = 0.7;
const LEVELS_PER_OCTAVE = 3;
const LEVEL_RATIO = 2 ** (1 / LEVELS_PER_OCTAVE);
const MIN_OCTAVE_PIXELS = 24;
const MIN_RESPONSE = 0.0001;
const BORDER_PIXELS = 3;

/** Returns the blobs of every scale, strongest first. */
export function detectBlobs(luminance: Plane): Blob[] {
  const blobs: Blob[] = [];
  let basePlane = blurPlane(luminance, Math.sqrt(BASE_SIGMA ** 2 - INPUT_SIGMA ** 2));
  for (let stride = 1; Math.min(basePlane.width, basePlane.height) >= MIN_OCTAVE_PIXELS; stride *= 2) {
    let lowerLevel = createLevel(basePlane, BASE_SIGMA);
    let level = createNextLevel(lowerLevel);
    for (let levelIndex = 0; levelIndex < LEVELS_PER_OCTAVE; levelIndex++) {
      const upperLevel = createNextLevel(level);
      blobs.push(...findMaxima([lowerLevel, level, upperLevel], stride));
      [lowerLevel, level] = [level, upperLevel];
    }
    // `lowerLevel` now has twice the base sigma.
    basePlane = halvePlane(lowerLevel.plane);
  }
  return blobs.sort((first, second) => second.response - first.response);
}

function createNextLevel({ plane, sigma }: Level): Level {
  return createLevel(blurPlane(plane, sigma * Math.sqrt(LEVEL_RATIO ** 2 - 1)), sigma * LEVEL_RATIO);
}

function createLevel(plane: Plane, sigma: number): Level {
  const { width, values } = plane;
  const scaleNormalization = sigma ** 4;
  const responses = new Float32Array(values.length);
  for (let index = width + 1; index < values.length - width - 1; index++) {
    const doubledCenter = 2 * (values[index] ?? 0);
    const dxx = (values[index - 1] ?? 0) + (values[index + 1] ?? 0) - doubledCenter;
    const dyy = (values[index - width] ?? 0) + (values[index + width] ?? 0) - doubledCenter;
    const diagonal = (values[index + width + 1] ?? 0) + (values[index - width - 1] ?? 0);
    const antidiagonal = (values[index + width - 1] ?? 0) + (values[index - width + 1] ?? 0);
    const dxy = (diagonal - antidiagonal) / 4;
    responses[index] = (dxx * dyy - dxy * dxy) * scaleNormalization;
  }
  return { plane, sigma, responses };
}

function findMaxima(levels: [Level, Level, Level], stride: number): Blob[] {
  const [lowerLevel, { plane, sigma, responses }, upperLevel] = levels;
  const { width, height } = plane;
  const blobs: Blob[] = [];
  for (let y = BORDER_PIXELS; y < height - BORDER_PIXELS; y++) {
    for (let x = BORDER_PIXELS; x < width - BORDER_PIXELS; x++) {
      const index = y * width + x;
      const response = responses[index] ?? 0;
      if (response < MIN_RESPONSE || !isMaximum(levels, index, response)) continue;
      blobs.push({
        x: x + interpolatePeak(responses[index - 1], response, responses[index + 1]),
        y: y + interpolatePeak(responses[index - width], response, responses[index + width]),
        sigma:
          sigma * LEVEL_RATIO ** interpolatePeak(lowerLevel.responses[index], response, upperLevel.responses[index]),
        response,
        plane,
        stride,
      });
    }
  }
  return blobs;
}

function isMaximum(levels: Level[], index: number, response: number): boolean {
  for (const { plane, responses } of levels) {
    for (let row = index - plane.width; row <= index + plane.width; row += plane.width) {
      if (Math.max(responses[row - 1] ?? 0, responses[row] ?? 0, responses[row + 1] ?? 0) > response) return false;
    }
  }
  return true;
}

/** The offset, from -0.5 to 0.5, of the vertex of the parabola through three samples around a maximum. */
export function interpolatePeak(previous = 0, peak: number, next = 0): number {
  const curvature = previous + next - 2 * peak;
  return curvature === 0 ? 0 : (previous - next) / (2 * curvature);
}
