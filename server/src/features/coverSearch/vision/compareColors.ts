import { THUMBNAIL_STRIDE } from './extractFeatures.js';
import { applyTransform, type Transform } from './geometry.js';
import { samplePlane, type ColorPlanes } from './plane.js';
import { computeCovariance, computeMean } from './statistics.js';

export interface ColorComparison {
  luminanceCorrelation: number;
  chromaCorrelation: number;
  chromaDistance: number;
}

/** Opponent colors. The two chroma channels are divided by the brightness, so shading hardly changes them. */
interface ColorSamples {
  luminance: number[];
  redGreen: number[];
  yellowBlue: number[];
}

const MIN_SAMPLE_COUNT = 30;
const BACKGROUND_LUMINANCE = 0.985;
// Cover pixels far from the center often show a side of the package, which the transform does not fit.
const CENTER_WEIGHT_SIGMA = 0.32;
const DARK_NOISE_FLOOR = 0.25;
const YELLOW_BLUE_GAIN = 0.3;
const VARIANCE_FLOOR = 0.0001;
const MAX_WHITE_BALANCE_SHIFT = 0.04;
const MAX_CHROMA_DISTANCE = 0.25;

/** Compares the cover's thumbnail with the photo's under `transform`. Returns null if they barely overlap. */
export function compareColors(cover: ColorPlanes, photo: ColorPlanes, transform: Transform): ColorComparison | null {
  const coverSamples: ColorSamples = { luminance: [], redGreen: [], yellowBlue: [] };
  const photoSamples: ColorSamples = { luminance: [], redGreen: [], yellowBlue: [] };
  const weights: number[] = [];
  const { width, height } = cover.red;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = column - (width - 1) / 2;
      const y = row - (height - 1) / 2;
      const point = applyTransform(transform, { x: x * THUMBNAIL_STRIDE, y: y * THUMBNAIL_STRIDE });
      const photoX = point.x / THUMBNAIL_STRIDE + (photo.red.width - 1) / 2;
      const photoY = point.y / THUMBNAIL_STRIDE + (photo.red.height - 1) / 2;
      const isInsidePhoto = photoX >= 0 && photoY >= 0 && photoX < photo.red.width && photoY < photo.red.height;
      if (!isInsidePhoto || isBackground(cover, row * width + column)) continue;
      addSample(coverSamples, cover, column, row);
      addSample(photoSamples, photo, photoX, photoY);
      weights.push(Math.exp(-((x / width) ** 2 + (y / height) ** 2) / (2 * CENTER_WEIGHT_SIGMA ** 2)));
    }
  }
  if (weights.length < MIN_SAMPLE_COUNT) return null;
  return {
    luminanceCorrelation: correlateChannels(coverSamples, photoSamples, ['luminance'], weights),
    chromaCorrelation: correlateChannels(coverSamples, photoSamples, ['redGreen', 'yellowBlue'], weights),
    chromaDistance: measureChromaDistance(coverSamples, photoSamples, weights),
  };
}

function isBackground({ red, green, blue }: ColorPlanes, index: number): boolean {
  return Math.min(red.values[index] ?? 0, green.values[index] ?? 0, blue.values[index] ?? 0) > BACKGROUND_LUMINANCE;
}

function addSample(samples: ColorSamples, planes: ColorPlanes, x: number, y: number): void {
  const red = samplePlane(planes.red, x, y);
  const green = samplePlane(planes.green, x, y);
  const blue = samplePlane(planes.blue, x, y);
  const luminance = red + green + blue;
  samples.luminance.push(luminance);
  samples.redGreen.push((red - green) / (luminance + DARK_NOISE_FLOOR));
  samples.yellowBlue.push((YELLOW_BLUE_GAIN * (red + green - 2 * blue)) / (luminance + DARK_NOISE_FLOOR));
}

function correlateChannels(
  cover: ColorSamples,
  photo: ColorSamples,
  channels: (keyof ColorSamples)[],
  weights: number[],
): number {
  const sumCovariances = (first: ColorSamples, second: ColorSamples): number =>
    channels.reduce((sum, channel) => sum + computeCovariance(first[channel], second[channel], weights), 0);
  const coverVariance = sumCovariances(cover, cover) + VARIANCE_FLOOR;
  const photoVariance = sumCovariances(photo, photo) + VARIANCE_FLOOR;
  return sumCovariances(cover, photo) / Math.sqrt(coverVariance * photoVariance);
}

function measureChromaDistance(cover: ColorSamples, photo: ColorSamples, weights: number[]): number {
  const redGreen = subtractChannel(cover.redGreen, photo.redGreen, weights);
  const yellowBlue = subtractChannel(cover.yellowBlue, photo.yellowBlue, weights);
  const distances = redGreen.map((difference, index) =>
    Math.min(MAX_CHROMA_DISTANCE, Math.sqrt(difference ** 2 + (yellowBlue[index] ?? 0) ** 2)),
  );
  return computeMean(distances, weights);
}

/** Returns the differences that remain after removing a shift that the lighting can explain. */
function subtractChannel(cover: number[], photo: number[], weights: number[]): number[] {
  const differences = cover.map((value, index) => value - (photo[index] ?? 0));
  const meanDifference = computeMean(differences, weights);
  const shift = Math.max(-MAX_WHITE_BALANCE_SHIFT, Math.min(MAX_WHITE_BALANCE_SHIFT, meanDifference));
  return differences.map(difference => difference - shift);
}
