import { Dimensions } from 'react-native';
import { readNativeProp } from './nativeProps';

declare global {
  interface Window {
    /** The system text size to simulate. The screenshot harness sets it before the page loads. */
    simulatedFontScale?: number;
  }
}

const TEXT_SELECTOR = '[dir="auto"], span, input, textarea';
const SCALED_ATTRIBUTE = 'data-scaled-font';

/** Returns the CSS declarations that scale `element`, or undefined if the app disables scaling for it. */
function buildScaledFont(element: Element, fontScale: number): string | undefined {
  const maxMultiplier = readNativeProp(element, 'maxFontSizeMultiplier');
  if (typeof maxMultiplier !== 'number' || readNativeProp(element, 'allowFontScaling') === false) {
    return undefined;
  }
  const multiplier = Math.min(fontScale, maxMultiplier);
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * multiplier}px`;
  return `font-size: ${parseFloat(fontSize) * multiplier}px !important; line-height: ${scaledLineHeight} !important`;
}

function listChangedTexts(records: MutationRecord[]): Element[] {
  const changedElements = records.flatMap(record =>
    record.type === 'attributes'
      ? [record.target]
      : [...record.addedNodes].flatMap(node =>
          node instanceof Element ? [node, ...node.querySelectorAll(TEXT_SELECTOR)] : [],
        ),
  );
  return changedElements.filter(node => node instanceof Element).filter(element => element.matches(TEXT_SELECTOR));
}

/** Scales text as a phone's text size setting does. react-native-web has no such setting: its `fontScale` is always 1. */
export function simulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  // Rules select on an attribute because React owns each element's `style` and `class`.
  const styleSheet = new CSSStyleSheet();
  const insertedFonts = new Set<string>();
  document.adoptedStyleSheets.push(styleSheet);

  function applyFont(element: Element, font: string): void {
    if (!insertedFonts.has(font)) {
      insertedFonts.add(font);
      styleSheet.insertRule(`[${SCALED_ATTRIBUTE}="${font}"] { ${font} }`);
    }
    element.setAttribute(SCALED_ATTRIBUTE, font);
  }

  new MutationObserver(records => {
    const texts = listChangedTexts(records);
    texts.forEach(text => text.removeAttribute(SCALED_ATTRIBUTE));
    const scaledTexts = texts.map(text => ({ text, font: buildScaledFont(text, fontScale) }));
    scaledTexts.forEach(({ text, font }) => font && applyFont(text, font));
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['style', 'class'] });
}
