import { createRequire } from 'node:module';

interface FontPaths {
  regular: string;
  bold: string;
}

const { resolve } = createRequire(import.meta.url);

function resolveNotoFont(family: string): FontPaths {
  const resolveWeight = (weight: string): string =>
    resolve(`@expo-google-fonts/noto-sans-${family.toLowerCase()}/${weight}/NotoSans${family}_${weight}.ttf`);
  return { regular: resolveWeight('400Regular'), bold: resolveWeight('700Bold') };
}

// src/pdf and dist/pdf are equally deep, so these paths hold for the compiled build too.
export const BASE_FONT: FontPaths = {
  regular: resolve('../../assets/fonts/NotoSans-Regular.ttf'),
  bold: resolve('../../assets/fonts/NotoSans-Bold.ttf'),
};

/** As a fraction of the font size. */
export const BASE_FONT_ASCENT = 1.069;

/** PDFKit reads a font's file when a document first uses it, and releases it with that document. */
const FALLBACK_FONTS = [
  { paths: resolveNotoFont('Arabic'), pattern: /[\p{Script=Arabic}\u0600-\u06ff]/u },
  { paths: resolveNotoFont('KR'), pattern: /\p{Script=Hangul}/u },
  // The ranges hold Roman and circled numerals, CJK punctuation, kana, and full-width and half-width forms.
  { paths: resolveNotoFont('SC'), pattern: /[\p{Script=Han}\u2160-\u217f\u2460-\u24ff\u3000-\u33ff\uff00-\uffef]/u },
];

/** Returns the first font for a script in `text` that `BASE_FONT` lacks. */
export function findFallbackFont(text: string): FontPaths | undefined {
  return FALLBACK_FONTS.find(({ pattern }) => pattern.test(text))?.paths;
}
