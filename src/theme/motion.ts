/** Reanimated skips timing, spring and layout animations by itself under the system's Reduce Motion setting. */
export const motion = {
  shortDurationMs: 200,
  longDurationMs: 300,
  layoutSpring: { damping: 20, stiffness: 150, mass: 1 },
  pressScale: 0.97,
} as const;
