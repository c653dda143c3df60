import type { Keypoint } from './keypoints.js';
import { computeCovariance, computeMean } from './statistics.js';

/** A cover's keypoint and the photo's keypoint that resembles it. */
export interface Match {
  cover: Keypoint;
  photo: Keypoint;
  weight: number;
}

interface Point {
  x: number;
  y: number;
}

/** An affine map from cover to photo coordinates: x' = xx·x + xy·y + dx, and y' = yx·x + yy·y + dy. */
export interface Transform {
  xx: number;
  xy: number;
  dx: number;
  yx: number;
  yy: number;
  dy: number;
}

const POSITION_TOLERANCE_PIXELS = 12;
// A transform from one match ignores perspective, so its error grows with the distance from that match.
const TOLERANCE_PER_SEED_DISTANCE = 0.25;
const MAX_SCALE_RATIO = 1.65;
const MIN_ANGLE_COSINE = 0.85;
const DUPLICATE_CELL_PIXELS = 8;
const FRAME_RADIUS_IN_SCALES = 2;
const FRAME_ANGLES = [0, Math.PI / 2, Math.PI, -Math.PI / 2];

export function sumWeights(matches: Match[]): number {
  return matches.reduce((sum, match) => sum + match.weight, 0);
}

export function applyTransform({ xx, xy, dx, yx, yy, dy }: Transform, { x, y }: Point): Point {
  return { x: xx * x + xy * y + dx, y: yx * x + yy * y + dy };
}

/** Returns 0 for a transform that mirrors. */
export function getScale({ xx, xy, yx, yy }: Transform): number {
  return Math.sqrt(Math.max(0, xx * yy - xy * yx));
}

/** Returns 1 for a similarity, and more for a transform that stretches or shears. */
export function getDistortion(transform: Transform): number {
  const { xx, xy, yx, yy } = transform;
  return (xx ** 2 + xy ** 2 + yx ** 2 + yy ** 2) / (2 * getScale(transform) ** 2);
}

/** Returns the similarity that maps the match's cover keypoint onto its photo keypoint. */
export function createSeedTransform({ cover, photo }: Match): Transform {
  const xx = (Math.cos(photo.angle - cover.angle) * photo.scale) / cover.scale;
  const yx = (Math.sin(photo.angle - cover.angle) * photo.scale) / cover.scale;
  return {
    xx,
    xy: -yx,
    dx: photo.x - xx * cover.x + yx * cover.y,
    yx,
    yy: xx,
    dy: photo.y - yx * cover.x - xx * cover.y,
  };
}

/** Returns the matches that agree with `transform` in position, scale and angle, at most one per spot of the cover. */
export function findInliers(transform: Transform, matches: Match[], seed?: Point): Match[] {
  const scale = getScale(transform);
  const angle = Math.atan2(transform.yx - transform.xy, transform.xx + transform.yy);
  const inliersByCell = new Map<string, Match>();
  for (const match of matches) {
    const { cover, photo } = match;
    const scaleRatio = photo.scale / cover.scale / scale;
    if (scaleRatio > MAX_SCALE_RATIO || scaleRatio < 1 / MAX_SCALE_RATIO) continue;
    if (Math.cos(photo.angle - cover.angle - angle) < MIN_ANGLE_COSINE) continue;
    const tolerance = POSITION_TOLERANCE_PIXELS + (seed ? TOLERANCE_PER_SEED_DISTANCE * getDistance(cover, seed) : 0);
    if (getDistance(applyTransform(transform, cover), photo) > scale * tolerance) continue;
    const cell = `${Math.floor(cover.x / DUPLICATE_CELL_PIXELS)},${Math.floor(cover.y / DUPLICATE_CELL_PIXELS)}`;
    inliersByCell.set(cell, inliersByCell.get(cell) ?? match);
  }
  return [...inliersByCell.values()];
}

function getDistance(first: Point, second: Point): number {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

/** Fits by least squares. Each match supplies four points around its keypoints, so one match is enough. */
export function fitTransform(matches: Match[]): Transform {
  const coverPoints = matches.flatMap(match => listFramePoints(match.cover));
  const photoPoints = matches.flatMap(match => listFramePoints(match.photo));
  const x = coverPoints.map(point => point.x);
  const y = coverPoints.map(point => point.y);
  const [xx, xy, dx] = regressLinearly(
    x,
    y,
    photoPoints.map(point => point.x),
  );
  const [yx, yy, dy] = regressLinearly(
    x,
    y,
    photoPoints.map(point => point.y),
  );
  return { xx, xy, dx, yx, yy, dy };
}

function listFramePoints({ x, y, scale, angle }: Keypoint): Point[] {
  const radius = FRAME_RADIUS_IN_SCALES * scale;
  return FRAME_ANGLES.map(offset => ({
    x: x + radius * Math.cos(angle + offset),
    y: y + radius * Math.sin(angle + offset),
  }));
}

/** Returns the coefficients of `x` and `y` and the intercept that best predict `target`. */
function regressLinearly(x: number[], y: number[], target: number[]): [number, number, number] {
  const varianceX = computeCovariance(x, x);
  const varianceY = computeCovariance(y, y);
  const covarianceXy = computeCovariance(x, y);
  const covarianceX = computeCovariance(x, target);
  const covarianceY = computeCovariance(y, target);
  const determinant = varianceX * varianceY - covarianceXy ** 2;
  const slopeX = (covarianceX * varianceY - covarianceY * covarianceXy) / determinant;
  const slopeY = (covarianceY * varianceX - covarianceX * covarianceXy) / determinant;
  return [slopeX, slopeY, computeMean(target) - slopeX * computeMean(x) - slopeY * computeMean(y)];
}
