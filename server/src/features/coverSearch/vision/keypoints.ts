/** An oriented point. `x` and `y` are pixels from the image's center; `angle` is in radians. */
export interface Keypoint {
  x: number;
  y: number;
  scale: number;
  angle: number;
}

const POSITION_STEP_COUNT = 512;
const SCALE_STEPS_PER_OCTAVE = 16;
const ANGLE_STEP_COUNT = 128;

/** Packs 9 bits of `x`, 9 of `y`, 7 of `scale` and 7 of `angle`. The image is less than 512 pixels wide and high. */
export function packKeypoint({ x, y, scale, angle }: Keypoint): number {
  const scaleStep = Math.round(Math.log2(scale) * SCALE_STEPS_PER_OCTAVE);
  const angleStep = Math.round((angle / (2 * Math.PI)) * ANGLE_STEP_COUNT) & (ANGLE_STEP_COUNT - 1);
  const xStep = Math.round(x) + POSITION_STEP_COUNT / 2;
  const yStep = Math.round(y) + POSITION_STEP_COUNT / 2;
  return (xStep << 23) | (yStep << 14) | (scaleStep << 7) | angleStep;
}

export function unpackKeypoint(packed: number): Keypoint {
  return {
    x: (packed >>> 23) - POSITION_STEP_COUNT / 2,
    y: ((packed >>> 14) & (POSITION_STEP_COUNT - 1)) - POSITION_STEP_COUNT / 2,
    scale: 2 ** (((packed >>> 7) & 127) / SCALE_STEPS_PER_OCTAVE),
    angle: (2 * Math.PI * (packed & (ANGLE_STEP_COUNT - 1))) / ANGLE_STEP_COUNT,
  };
}
