/** One channel of an image, row by row. */
export interface Plane {
  width: number;
  height: number;
  values: Float32Array;
}

export interface ColorPlanes {
  red: Plane;
  green: Plane;
  blue: Plane;
}

/** Interleaved 8-bit RGB pixels. */
export interface RgbImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const KERNEL_RADIUS_IN_SIGMAS = 2.5;

/** Returns the weighted sum of the channels, with values from 0 to 1. */
export function mixChannels({ width, height, pixels }: RgbImage, red: number, green: number, blue: number): Plane {
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) {
    const offset = 3 * index;
    values[index] =
      (red * (pixels[offset] ?? 0) + green * (pixels[offset + 1] ?? 0) + blue * (pixels[offset + 2] ?? 0)) / 255;
  }
  return { width, height, values };
}

export function splitChannels(image: RgbImage): ColorPlanes {
  return { red: mixChannels(image, 1, 0, 0), green: mixChannels(image, 0, 1, 0), blue: mixChannels(image, 0, 0, 1) };
}

export function blurPlane(plane: Plane, sigma: number): Plane {
  const kernel = createHalfKernel(sigma);
  return blurRowsAndTranspose(blurRowsAndTranspose(plane, kernel), kernel);
}

/** The center weight of a normalized Gaussian kernel, then the weights of one side. */
function createHalfKernel(sigma: number): Float32Array {
  const length = Math.ceil(sigma * KERNEL_RADIUS_IN_SIGMAS) + 1;
  const weights = Float32Array.from({ length }, (_, distance) => Math.exp(-((distance / sigma) ** 2) / 2));
  const weightSum = weights.reduce((sum, weight) => sum + 2 * weight, -1);
  return weights.map(weight => weight / weightSum);
}

function blurRowsAndTranspose({ width, height, values }: Plane, kernel: Float32Array): Plane {
  const radius = kernel.length - 1;
  const output = new Float32Array(values.length);
  const paddedRow = new Float32Array(width + 2 * radius);
  for (let y = 0; y < height; y++) {
    const row = values.subarray(y * width, (y + 1) * width);
    paddedRow.fill(row[0] ?? 0, 0, radius).fill(row[width - 1] ?? 0, radius + width);
    paddedRow.set(row, radius);
    for (let x = 0; x < width; x++) {
      const center = x + radius;
      let sum = (paddedRow[center] ?? 0) * (kernel[0] ?? 0);
      for (let distance = 1; distance <= radius; distance++) {
        sum += ((paddedRow[center - distance] ?? 0) + (paddedRow[center + distance] ?? 0)) * (kernel[distance] ?? 0);
      }
      output[x * height + y] = sum;
    }
  }
  return { width: height, height: width, values: output };
}

export function halvePlane(plane: Plane): Plane {
  const width = Math.floor(plane.width / 2);
  const height = Math.floor(plane.height / 2);
  const values = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      values[y * width + x] = plane.values[2 * (y * plane.width + x)] ?? 0;
    }
  }
  return { width, height, values };
}

/** Interpolates bilinearly. A position outside the plane takes the value at the nearest edge. */
export function samplePlane({ width, height, values }: Plane, x: number, y: number): number {
  const clampedX = Math.max(0, Math.min(width - 1, x));
  const clampedY = Math.max(0, Math.min(height - 1, y));
  const left = Math.min(Math.floor(clampedX), width - 2);
  const top = Math.min(Math.floor(clampedY), height - 2);
  const rightWeight = clampedX - left;
  const bottomWeight = clampedY - top;
  const index = top * width + left;
  const upper = (values[index] ?? 0) * (1 - rightWeight) + (values[index + 1] ?? 0) * rightWeight;
  const lower = (values[index + width] ?? 0) * (1 - rightWeight) + (values[index + width + 1] ?? 0) * rightWeight;
  return upper * (1 - bottomWeight) + lower * bottomWeight;
}
