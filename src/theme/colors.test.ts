import { type ColorName, colors, tones } from './colors';

function getRelativeLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: ColorName, background: ColorName): number {
  const luminances = [colors[foreground], colors[background]].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function pairColors(foregrounds: ColorName[], backgrounds: ColorName[]): [ColorName, ColorName][] {
  return foregrounds.flatMap(foreground =>
    backgrounds.map((background): [ColorName, ColorName] => [foreground, background]),
  );
}

const textPairs = [
  ...pairColors(
    ['text', 'textSecondary', 'brandText'],
    ['page', 'surface', 'neutralTint', 'divider', 'brandTintLight', 'brandTint'],
  ),
  ...pairColors(['success', 'warning', 'error', 'info'], ['page', 'surface']),
  ...pairColors(['textInverse'], ['brand', 'success', 'error', 'surfaceInverse']),
  ...pairColors(['brandTintStrong', 'successBright'], ['surfaceInverse']),
  ...Object.values(tones).flatMap(tone => pairColors([tone.foreground], [tone.background])),
];

test.each(textPairs)('%s text on %s meets the WCAG AA ratio of 4.5', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
});

test('the input outline meets the WCAG AA ratio of 3 against the input background', () => {
  expect(getContrastRatio('outline', 'surface')).toBeGreaterThanOrEqual(3);
});
