import sharp, { type Sharp } from 'sharp';
import { computeGradientHistogram, findOrientations } from './describeBlob.js';
import { createDescriptors } from './descriptors.js';
import { detectBlobs } from './detectBlobs.js';
import type { Keypoint } from './keypoints.js';
import { mixChannels, type RgbImage } from './plane.js';
import { stretchCenter } from './stretchCenter.js';

export interface ImageFeatures {
  keypoints: Keypoint[];
  descriptors: Int32Array;
  thumbnail: RgbImage;
}

export interface ExtractedFeatures {
  features: ImageFeatures;
  /** One per keypoint, for computing visual words. */
  histograms: Float32Array[];
}

/** The number of image pixels per thumbnail pixel. */
export const THUMBNAIL_STRIDE = 7;

export const PHOTO_PIXELS = 640;
const COVER_PIXELS = 448;
const MAX_PHOTO_FEATURE_COUNT = 2000;
const MAX_STRETCHED_FEATURE_COUNT = 500;
const MAX_COVER_FEATURE_COUNT = 500;
const BACKGROUND_TOLERANCE = 16;
const MIN_TRIMMABLE_PIXELS = 3;

export function openPixels({ width, height, pixels }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function readPixels(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** With `stretchAngle`, the features are those of `stretchCenter`'s result. */
export async function extractPhotoFeatures(photo: RgbImage, stretchAngle?: number): Promise<ExtractedFeatures> {
  const image = await readPixels(openPixels(photo).resize(PHOTO_PIXELS, PHOTO_PIXELS, { fit: 'inside' }));
  return stretchAngle === undefined
    ? extractFeatures(image, MAX_PHOTO_FEATURE_COUNT)
    : extractFeatures(stretchCenter(image, stretchAngle), MAX_STRETCHED_FEATURE_COUNT);
}

/** Crops the white margin first, so that every product has about the same size. */
export async function extractCoverFeatures(content: Uint8Array): Promise<ExtractedFeatures> {
  const pipeline = sharp(content);
  const { width, height } = await pipeline.metadata();
  if (Math.min(width, height) >= MIN_TRIMMABLE_PIXELS) {
    pipeline.trim({ background: 'white', threshold: BACKGROUND_TOLERANCE });
  }
  const image = await readPixels(pipeline.resize(COVER_PIXELS, COVER_PIXELS, { fit: 'inside' }));
  return extractFeatures(image, MAX_COVER_FEATURE_COUNT);
}

async function extractFeatures(image: RgbImage, maxCount: number): Promise<ExtractedFeatures> {
  const keypoints: Keypoint[] = [];
  const histograms: Float32Array[] = [];
  for (const blob of detectBlobs(mixChannels(image, 0.299, 0.587, 0.114))) {
    if (keypoints.length >= maxCount) break;
    for (const angle of findOrientations(blob)) {
      keypoints.push({
        x: blob.x * blob.stride - (image.width - 1) / 2,
        y: blob.y * blob.stride - (image.height - 1) / 2,
        scale: blob.sigma * blob.stride,
        angle,
      });
      histograms.push(computeGradientHistogram(blob, angle));
    }
  }
  const [width, height] = [image.width, image.height].map(size => Math.max(1, Math.round(size / THUMBNAIL_STRIDE)));
  const thumbnail = await readPixels(openPixels(image).resize(width, height, { fit: 'fill' }));
  return { features: { keypoints, descriptors: createDescriptors(histograms), thumbnail }, histograms };
}
