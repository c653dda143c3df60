import { getSignature } from './descriptors.js';
import type { ExtractedFeatures } from './extractFeatures.js';
import { packKeypoint } from './keypoints.js';
import { serializeFeatures } from './serializeFeatures.js';
import { computeWord } from './visualWords.js';

export interface CoverDescription {
  features: Uint8Array;
  /** These three have one element per feature. */
  words: number[];
  signatures: bigint[];
  packedKeypoints: number[];
}

/** Converts features to the values that the index stores. */
export function encodeCover({ features, histograms }: ExtractedFeatures): CoverDescription {
  return {
    features: serializeFeatures(features),
    words: histograms.map(computeWord),
    signatures: histograms.map((_, featureIndex) => getSignature(features.descriptors, featureIndex)),
    packedKeypoints: features.keypoints.map(packKeypoint),
  };
}
