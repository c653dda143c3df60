import { countBits, DESCRIPTOR_LENGTH } from './descriptors.js';
import type { ImageFeatures } from './extractFeatures.js';
import type { Match } from './geometry.js';

// Distances are numbers of differing bits.
const MAX_MATCH_DISTANCE = 64;
const UNRELATED_DISTANCE = 90;
const MAX_PREFIX_DISTANCE = 23;
const PREFIX_LENGTH = 2;
const MAX_MATCH_COUNT = 150;
const MIN_WEIGHT = 0.1;

/** Pairs each cover feature with its nearest photo feature. Matches with the most distant runner-up come first. */
export function matchFeatures(cover: ImageFeatures, photo: ImageFeatures): Match[] {
  return cover.keypoints
    .flatMap((coverKeypoint, coverIndex): Match[] => {
      const descriptor = cover.descriptors.subarray(coverIndex * DESCRIPTOR_LENGTH);
      const { index, distance, runnerUpDistance } = findNearestDescriptor(descriptor, photo.descriptors);
      const photoKeypoint = photo.keypoints[index];
      if (!photoKeypoint || distance >= MAX_MATCH_DISTANCE) return [];
      const weight = MIN_WEIGHT + (runnerUpDistance - distance) / Math.max(1, runnerUpDistance);
      return [{ cover: coverKeypoint, photo: photoKeypoint, weight }];
    })
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_MATCH_COUNT);
}

function findNearestDescriptor(
  descriptor: Int32Array,
  candidates: Int32Array,
): { index: number; distance: number; runnerUpDistance: number } {
  const nearest = { index: -1, distance: UNRELATED_DISTANCE, runnerUpDistance: UNRELATED_DISTANCE };
  const [first = 0, second = 0] = descriptor;
  for (let offset = 0; offset < candidates.length; offset += DESCRIPTOR_LENGTH) {
    // The prefix alone rules out most candidates.
    let distance = countBits(first ^ (candidates[offset] ?? 0)) + countBits(second ^ (candidates[offset + 1] ?? 0));
    if (distance > MAX_PREFIX_DISTANCE) continue;
    for (let part = PREFIX_LENGTH; part < DESCRIPTOR_LENGTH; part++) {
      distance += countBits((descriptor[part] ?? 0) ^ (candidates[offset + part] ?? 0));
    }
    nearest.runnerUpDistance = Math.min(nearest.runnerUpDistance, Math.max(nearest.distance, distance));
    if (distance < nearest.distance) {
      nearest.index = offset / DESCRIPTOR_LENGTH;
      nearest.distance = distance;
    }
  }
  return nearest;
}
