export const colors = {
  brand: '#D63C00',
  brandText: '#B83300',
  brandTintLight: '#FFF6F1',
  brandTint: '#FFEDE3',
  brandTintStrong: '#FFD2BC',

  text: '#16181D',
  textSecondary: '#5B6472',
  textInverse: '#FFFFFF',

  page: '#F6F7F9',
  surface: '#FFFFFF',
  surfaceInverse: '#16181D',
  divider: '#E6E9EE',
  outline: '#8A94A3',
  outlineLight: '#CFD5DE',

  success: '#166534',
  successTint: '#DCFCE7',
  successBright: '#4ADE80',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  neutral: '#3F4854',
  neutralTint: '#F1F3F6',

  transparent: 'transparent',
  scrim: 'rgba(22, 24, 29, 0.5)',
  translucentWhite: 'rgba(255, 255, 255, 0.2)',
} as const;

export type ColorName = keyof typeof colors;

export type Tone = 'brand' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

/** The text color and its background for each status. */
export const tones = {
  brand: { foreground: 'brandText', background: 'brandTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'neutral', background: 'neutralTint' },
} as const satisfies Record<Tone, { foreground: ColorName; background: ColorName }>;

/** Fills that only illustrations use. They never carry text. */
export const illustrationColors = {
  cardboard: '#F2B880',
  cardboardShade: '#DE9A5B',
  cardboardLight: '#FBD9B0',
  gold: '#FBBF24',
  blue: '#6C9BF5',
  green: '#22A55B',
} as const;
