// The entry point of the worker threads. Each exported function is a task with one structured-cloneable argument.
import sharp from 'sharp';
import { getSignature } from './descriptors.js';
import { encodeCover, type CoverDescription } from './encodeCover.js';
import { extractCoverFeatures, extractPhotoFeatures, readPixels, type ImageFeatures } from './extractFeatures.js';
import type { Keypoint } from './keypoints.js';
import type { RgbImage } from './plane.js';
import { scoreCover } from './scoreCover.js';
import { deserializeFeatures } from './serializeFeatures.js';
import { shortlistCovers, type WordHit } from './shortlistCovers.js';
import { listProbes } from './visualWords.js';

export interface PhotoDescription {
  features: ImageFeatures;
  /** These three have one element per probe. */
  probes: { featureIndexes: number[]; words: number[]; signatures: bigint[] };
}

const MAX_INPUT_PIXELS = 50_000_000;
const DECODED_PIXELS = 1600;

/** Returns null if `content` is damaged or has more than `MAX_INPUT_PIXELS`. */
export function decodePhoto(content: Uint8Array): Promise<RgbImage | null> {
  const pipeline = sharp(content, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
  pipeline.resize(DECODED_PIXELS, DECODED_PIXELS, { fit: 'inside', withoutEnlargement: true });
  return readPixels(pipeline).catch(() => null);
}

export async function describeCover(content: Uint8Array): Promise<CoverDescription> {
  return encodeCover(await extractCoverFeatures(content));
}

export async function describePhoto(input: {
  photo: RgbImage;
  prefixBitCount: number;
  stretchAngle?: number;
}): Promise<PhotoDescription> {
  const { features, histograms } = await extractPhotoFeatures(input.photo, input.stretchAngle);
  const probes = histograms
    .flatMap((histogram, featureIndex) => {
      const signature = getSignature(features.descriptors, featureIndex);
      return listProbes(histogram, input.prefixBitCount).map(word => ({ featureIndex, word, signature }));
    })
    // In index order, consecutive probes read the same pages.
    .sort((first, second) => first.word - second.word);
  return {
    features,
    probes: {
      featureIndexes: probes.map(probe => probe.featureIndex),
      words: probes.map(probe => probe.word),
      signatures: probes.map(probe => probe.signature),
    },
  };
}

export function createShortlist(input: { keypoints: Keypoint[]; hits: WordHit[] }): number[] {
  return shortlistCovers(input.keypoints, input.hits);
}

export function scoreCovers(input: { photo: ImageFeatures; covers: Uint8Array[] }): number[] {
  return input.covers.map(cover => scoreCover(deserializeFeatures(cover), input.photo));
}

// The two WebAssembly libraries load on demand, because indexing needs neither.
export async function readGtins(photo: RgbImage): Promise<string[]> {
  return (await import('./readPhotoGtins.js')).readPhotoGtins(photo);
}

export async function readWords(photo: RgbImage): Promise<string[]> {
  return (await import('./readPhotoWords.js')).readPhotoWords(photo);
}
