import {
  CONTENT_GTIN_IDENTIFIER,
  GTIN_IDENTIFIER,
  SSCC_IDENTIFIER,
  readConcatenatedElements,
  readDigitalLinkElements,
  readParenthesizedElements,
  type Elements,
} from './elements.js';
import { normalizeGtin, normalizeUpcE } from './gtin.js';
import { isValidSscc } from './sscc.js';

type ParsedBarcode =
  | {
      kind: 'gtin';
      /** The GTIN as 14 digits. */
      value: string;
      /** Every GTIN to look up, `value` first. Eight digits without a symbology can be both UPC-E and EAN-8. */
      candidates: string[];
    }
  | { kind: 'sscc'; value: string }
  | { kind: 'invalid' };

const INVALID_BARCODE: ParsedBarcode = { kind: 'invalid' };

/** The ISO/IEC 15424 symbology identifier that some scanners put first, such as `]C1`. */
const SYMBOLOGY_IDENTIFIER_PATTERN = /^\][A-Za-z]\d/;
const ELEMENT_STRING_IDENTIFIERS = new Set([']C1', ']d2', ']e0', ']Q3']);
const EAN_8_IDENTIFIER = ']E4';

/** The digit counts that each fixed-length symbology carries. iOS reports UPC-A as 13 digits. */
const DIGIT_COUNTS_BY_SYMBOLOGY = new Map([
  ['ean-8', [8]],
  ['ean-13', [13]],
  ['upc-a', [12, 13]],
  ['upc-e', [8, 12, 13]],
  ['itf', [14]],
  ['itf-14', [14]],
]);

/**
 * Extracts the GTIN or SSCC from scanned or typed `text`. An SSCC takes precedence when both are present.
 * `symbology` is the scanner's name for the symbol, such as `upc-e`; an unknown name is ignored.
 */
export function parseBarcode(text: string, symbology?: string): ParsedBarcode {
  const trimmedText = text.trim();
  const identifier = SYMBOLOGY_IDENTIFIER_PATTERN.exec(trimmedText)?.[0] ?? '';
  const content = trimmedText.slice(identifier.length);
  if (/^https?:\/\//i.test(content)) {
    return parseElements(readDigitalLinkElements(content));
  }

  const compactContent = content.replace(/[\s-]/g, '');
  if (compactContent.startsWith('(')) {
    return parseElements(readParenthesizedElements(compactContent));
  }
  if (/^(\d{8,14}|\d{18})$/.test(compactContent) && !ELEMENT_STRING_IDENTIFIERS.has(identifier)) {
    return parseDigits(compactContent, identifier === EAN_8_IDENTIFIER ? 'ean-8' : symbology);
  }
  return parseElements(readConcatenatedElements(compactContent));
}

function parseElements(elements: Elements): ParsedBarcode {
  const sscc = elements.get(SSCC_IDENTIFIER);
  if (sscc !== undefined) {
    return isValidSscc(sscc) ? { kind: 'sscc', value: sscc } : INVALID_BARCODE;
  }
  const gtin = elements.get(GTIN_IDENTIFIER) ?? elements.get(CONTENT_GTIN_IDENTIFIER) ?? '';
  return createGtinResult([normalizeGtin(gtin)]);
}

function parseDigits(digits: string, symbology = ''): ParsedBarcode {
  const digitCounts = DIGIT_COUNTS_BY_SYMBOLOGY.get(symbology);
  if (digitCounts && !digitCounts.includes(digits.length)) {
    return INVALID_BARCODE;
  }
  if (isValidSscc(digits)) {
    return { kind: 'sscc', value: digits };
  }
  if (digits.length !== 8 || symbology === 'ean-8') {
    return createGtinResult([normalizeGtin(digits)]);
  }
  return createGtinResult(
    symbology === 'upc-e' ? [normalizeUpcE(digits)] : [normalizeGtin(digits), normalizeUpcE(digits)],
  );
}

function createGtinResult(readings: (string | null)[]): ParsedBarcode {
  const candidates = [...new Set(readings.filter(gtin => gtin !== null))];
  const [value] = candidates;
  return value === undefined ? INVALID_BARCODE : { kind: 'gtin', value, candidates };
}
