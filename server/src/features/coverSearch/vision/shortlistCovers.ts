import { createSeedTransform, findInliers, type Match } from './geometry.js';
import { unpackKeypoint, type Keypoint } from './keypoints.js';
import { scoreGeometry } from './scoreCover.js';

/** An indexed cover feature that resembles the photo's feature at `featureIndex`. */
export interface WordHit {
  featureIndex: number;
  coverId: number;
  packedKeypoint: number;
  /** The hit's position among that photo feature's hits, from 1 for the most similar. */
  rank: number;
}

const SHORTLIST_LENGTH = 16;
// A cover this far behind the first, on the scale of `scoreGeometry`, is not worth the full comparison.
const MAX_SCORE_GAP = 3;
const SEED_COUNT = 40;

/** Returns the ids of the covers whose hits agree best on one position in the photo, best first. */
export function shortlistCovers(photoKeypoints: Keypoint[], hits: WordHit[]): number[] {
  const matchesByCoverId = new Map<number, Match[]>();
  for (const { featureIndex, coverId, packedKeypoint, rank } of hits.toSorted((a, b) => a.rank - b.rank)) {
    const photo = photoKeypoints[featureIndex];
    if (!photo) throw new RangeError(`Hit refers to no photo keypoint: featureIndex=${featureIndex}`);
    const matches = matchesByCoverId.get(coverId) ?? [];
    matches.push({ cover: unpackKeypoint(packedKeypoint), photo, weight: 1 / Math.sqrt(rank) });
    matchesByCoverId.set(coverId, matches);
  }
  const covers = [...matchesByCoverId]
    .map(([coverId, matches]) => ({ coverId, score: scoreMatches(matches) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, SHORTLIST_LENGTH);
  const bestScore = covers[0]?.score ?? -Infinity;
  return covers.filter(({ score }) => score >= bestScore - MAX_SCORE_GAP).map(({ coverId }) => coverId);
}

function scoreMatches(matches: Match[]): number {
  const scores = matches.slice(0, SEED_COUNT).map(seed => {
    const transform = createSeedTransform(seed);
    return scoreGeometry({ transform, inliers: findInliers(transform, matches, seed.cover) });
  });
  return Math.max(...scores);
}
