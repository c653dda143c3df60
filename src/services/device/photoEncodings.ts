interface PhotoEncoding {
  maxEdgePixels: number;
  /** JPEG quality from 0 to 100. */
  quality: number;
}

/** Tried in order until the JPEG fits `MAX_PHOTO_BYTES`. The last one fits for any content. */
export const PHOTO_ENCODINGS: readonly PhotoEncoding[] = [
  { maxEdgePixels: 2048, quality: 80 },
  { maxEdgePixels: 1600, quality: 70 },
  { maxEdgePixels: 1280, quality: 60 },
  { maxEdgePixels: 800, quality: 50 },
];
