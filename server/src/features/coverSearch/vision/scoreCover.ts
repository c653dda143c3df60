import { compareColors, type ColorComparison } from './compareColors.js';
import { PHOTO_PIXELS, type ImageFeatures } from './extractFeatures.js';
import {
  createSeedTransform,
  findInliers,
  fitTransform,
  getDistortion,
  getScale,
  sumWeights,
  type Match,
  type Transform,
} from './geometry.js';
import { matchFeatures } from './matchFeatures.js';
import { splitChannels } from './plane.js';

interface Alignment {
  transform: Transform;
  inliers: Match[];
}

const SEED_COUNT = 60;
const MAX_ALIGNMENT_COUNT = 3;
const MIN_INLIER_COUNT = 2;
const REFINEMENT_COUNT = 3;
const MAX_DISTORTION = 1.6;

const INLIER_WEIGHT_FLOOR = 0.3;
// Lighting and misalignment rarely exceed this. Unrelated covers that share a typeface usually do.
const MAX_SAME_COLOR_DISTANCE = 0.1;
const SCORE_WEIGHTS = {
  inliers: 1.5,
  luminanceCorrelation: 1.5,
  chromaCorrelation: 2,
  chromaDistance: -5,
  excessChromaDistance: -40,
  offset: -3,
  size: -0.5,
};

/** Scores how well the photo shows the cover, on a logarithmic scale. Returns -Infinity if nothing aligns. */
export function scoreCover(cover: ImageFeatures, photo: ImageFeatures): number {
  const coverColors = splitChannels(cover.thumbnail);
  const photoColors = splitChannels(photo.thumbnail);
  const scores = findAlignments(matchFeatures(cover, photo)).flatMap(alignment => {
    const colors = compareColors(coverColors, photoColors, alignment.transform);
    return colors ? scoreGeometry(alignment) + scoreColors(colors) : [];
  });
  return Math.max(...scores);
}

/** The user aims at the product, so an off-center or small cover is more likely a neighbor on the shelf. */
export function scoreGeometry({ transform, inliers }: Alignment): number {
  return (
    SCORE_WEIGHTS.inliers * Math.log(sumWeights(inliers) + INLIER_WEIGHT_FLOOR) +
    (SCORE_WEIGHTS.offset * Math.hypot(transform.dx, transform.dy)) / PHOTO_PIXELS +
    SCORE_WEIGHTS.size * Math.abs(Math.log(getScale(transform)))
  );
}

function scoreColors(colors: ColorComparison): number {
  return (
    SCORE_WEIGHTS.luminanceCorrelation * colors.luminanceCorrelation +
    SCORE_WEIGHTS.chromaCorrelation * colors.chromaCorrelation +
    SCORE_WEIGHTS.chromaDistance * colors.chromaDistance +
    SCORE_WEIGHTS.excessChromaDistance * Math.max(0, colors.chromaDistance - MAX_SAME_COLOR_DISTANCE)
  );
}

/** A deterministic RANSAC: each of the best matches proposes a transform, and the best supported ones are refined. */
function findAlignments(matches: Match[]): Alignment[] {
  const proposals = matches
    .slice(0, SEED_COUNT)
    .map(seed => findInliers(createSeedTransform(seed), matches, seed.cover))
    .filter(inliers => inliers.length >= MIN_INLIER_COUNT)
    .sort((first, second) => second.length - first.length);

  const explainedMatches = new Set<Match>();
  const alignments: Alignment[] = [];
  for (const inliers of proposals) {
    if (alignments.length === MAX_ALIGNMENT_COUNT) break;
    if (inliers.every(match => explainedMatches.has(match))) continue;
    inliers.forEach(match => explainedMatches.add(match));
    const alignment = refineAlignment(inliers, matches, REFINEMENT_COUNT);
    if (alignment) alignments.push(alignment);
  }
  return alignments;
}

function refineAlignment(previousInliers: Match[], matches: Match[], remainingCount: number): Alignment | null {
  const transform = fitTransform(previousInliers);
  const inliers = findInliers(transform, matches);
  if (inliers.length < MIN_INLIER_COUNT || getDistortion(transform) > MAX_DISTORTION) return null;
  return remainingCount > 1 ? refineAlignment(inliers, matches, remainingCount - 1) : { transform, inliers };
}
