/** GS1 element values by application identifier (AI). */
export type Elements = Map<string, string>;

export const SSCC_IDENTIFIER = '00';
export const GTIN_IDENTIFIER = '01';
export const CONTENT_GTIN_IDENTIFIER = '02';

const GROUP_SEPARATOR = '\u001d';

/**
 * The elements that no separator terminates, by the first two digits of their AI. Each length includes the AI.
 * Source: GS1 General Specifications, "Element strings with predefined length".
 */
const PREDEFINED_LENGTHS = [
  { prefixPattern: /^00/, length: 20 },
  { prefixPattern: /^(0[1-3]|41)/, length: 16 },
  { prefixPattern: /^04/, length: 18 },
  { prefixPattern: /^1[1-9]/, length: 8 },
  { prefixPattern: /^20/, length: 4 },
  { prefixPattern: /^3[1-6]/, length: 10 },
];

/** Reads the printed form, such as `(01)09520123456788(10)LOT7`. */
export function readParenthesizedElements(text: string): Elements {
  const matches = [...text.matchAll(/\((\d{2,4})\)([^(]*)/g)];
  return new Map(matches.map(([, identifier = '', value = '']) => [identifier, value]));
}

/**
 * Reads the form that GS1-128, Data Matrix and DataBar carry. It returns only the predefined-length elements,
 * keyed by the first two digits of their AI; the GTIN and the SSCC are among them.
 */
export function readConcatenatedElements(text: string): Elements {
  return new Map(text.split(GROUP_SEPARATOR).flatMap(readPredefinedLengthElements));
}

function readPredefinedLengthElements(segment: string): [string, string][] {
  const length = PREDEFINED_LENGTHS.find(({ prefixPattern }) => prefixPattern.test(segment))?.length;
  if (length === undefined || segment.length < length) {
    return [];
  }
  return [[segment.slice(0, 2), segment.slice(2, length)], ...readPredefinedLengthElements(segment.slice(length))];
}

/** Reads the AI and value pairs that end the path of a GS1 Digital Link. The link is never requested. */
export function readDigitalLinkElements(link: string): Elements {
  const elements: Elements = new Map();
  const segments = URL.canParse(link) ? new URL(link).pathname.split('/') : [];
  while (segments.length >= 2) {
    const [identifier = '', value = ''] = segments.splice(-2);
    if (!/^\d{2,4}$/.test(identifier)) {
      break;
    }
    elements.set(identifier, value);
    if (identifier === GTIN_IDENTIFIER || identifier === SSCC_IDENTIFIER) {
      break;
    }
  }
  return elements;
}
