import { normalizeGtin, normalizeUpcE } from '../barcodes/gtin.js';
import { MAX_PRICE_CENTS, MAX_PRICE_TIER_COUNT, MAX_STOCK, MAX_TIER_QUANTITY } from '../catalog/catalogLimits.js';
import type { PriceTier } from '../catalog/catalog.tables.js';
import { CellError } from './importErrors.js';
import { parseAmountCents, parseWholeNumber } from './parseNumbers.js';
import type { TableCell } from './tableRow.js';

const MAX_IMAGE_COUNT = 10;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+)?e\+\d+$/i;
const SPREADSHEET_ERROR_PATTERN = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|CALC!|ERROR!|#{2,})$/;
// A spreadsheet takes the single tier `24:9.29` for minutes and seconds, and saves `24:09.3`.
const DURATION_PATTERN = /^\d\d:[0-5]\d\.\d$/;
const TRUE_WORDS = ['true', 'yes', 'y', '1'];
const FALSE_WORDS = ['false', 'no', 'n', '0'];

/** Trims a cell, and refuses one whose content was lost when the file was saved. */
export function cleanCell(cell: TableCell): string {
  if (cell instanceof CellError) throw cell;
  // The CSV library decodes each invalid byte sequence to U+FFFD.
  if (/[\uFFFD\0]/.test(cell)) {
    throw new CellError('contains bytes that are not UTF-8 text. Save the file as "CSV UTF-8" or as .xlsx.');
  }
  const text = cell
    .replace(/[\u200B\uFEFF]/g, '')
    .trim()
    .normalize('NFC');
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    throw new CellError(`holds the spreadsheet error ${text}.`);
  }
  return text;
}

export function parseParagraphs(text: string, maxLength: number): string {
  if (text.length > maxLength) {
    throw new CellError(`has ${text.length} characters; the limit is ${maxLength}.`);
  }
  return text.replace(/\r\n?/g, '\n');
}

export function parseLine(text: string, maxLength: number): string {
  return parseParagraphs(text.replace(/\s+/g, ' '), maxLength);
}

/** Removes the `'…` and `="…"` wrappers that make a spreadsheet keep digits as text. */
export function parseCode(text: string, maxLength: number): string {
  const code = text.replace(/^'|^="(.*)"$/, '$1');
  if (SCIENTIFIC_NOTATION_PATTERN.test(code)) {
    throw new CellError(
      `a spreadsheet shortened this code to "${code}". Format the column as text and enter it again.`,
    );
  }
  return parseLine(code, maxLength);
}

export function parseGtin(text: string): string {
  const digits = parseCode(text, 32).replace(/[\s-]|\.0$/g, '');
  // Leading zeros do not affect the check digit, so padding restores those that a spreadsheet dropped.
  const gtin = /^\d{7,14}$/.test(digits) ? (normalizeGtin(digits.padStart(14, '0')) ?? normalizeUpcE(digits)) : null;
  if (gtin === null) {
    throw new CellError(`"${text}" is not a GTIN: it needs 8, 12, 13 or 14 digits and a correct check digit.`);
  }
  return gtin;
}

function checkRange(value: number, minimum: number, maximum: number, text: string): number {
  if (value < minimum || value > maximum) {
    throw new CellError(`"${text}" is too ${value < minimum ? 'small' : 'large'}.`);
  }
  return value;
}

export function parsePriceCents(text: string, currency: string): number {
  return checkRange(parseAmountCents(text, currency), 1, MAX_PRICE_CENTS, text);
}

export function parseStock(text: string): number {
  return checkRange(parseWholeNumber(text), 0, MAX_STOCK, text);
}

function splitList(text: string, maxCount: number): string[] {
  const items = text
    .split('|')
    .map(item => item.trim())
    .filter(item => item !== '');
  if (items.length > maxCount) {
    throw new CellError(`has ${items.length} entries; the limit is ${maxCount}.`);
  }
  return items;
}

export function parsePriceTiers(text: string, currency: string): PriceTier[] {
  if (DURATION_PATTERN.test(text)) {
    throw new CellError(`"${text}" may be a tier that a spreadsheet turned into a time. Write two decimals.`);
  }
  const tiers = splitList(text, MAX_PRICE_TIER_COUNT).map(entry => {
    const [quantity, price, ...rest] = entry.split(':').map(part => part.trim());
    if (!quantity || !price || rest.length > 0) {
      throw new CellError(`"${entry}" is not a tier. Write quantity:price, like 10:9.50|50:8.00.`);
    }
    return {
      minQty: checkRange(parseWholeNumber(quantity), 1, MAX_TIER_QUANTITY, quantity),
      unitPriceCents: parsePriceCents(price, currency),
    };
  });
  if (new Set(tiers.map(tier => tier.minQty)).size < tiers.length) {
    throw new CellError(`"${text}" has two tiers with the same quantity.`);
  }
  return tiers.sort((first, second) => first.minQty - second.minQty);
}

export function parseBoolean(text: string): boolean {
  const word = text.toLowerCase();
  if (!TRUE_WORDS.includes(word) && !FALSE_WORDS.includes(word)) {
    throw new CellError(`"${text}" is neither true nor false.`);
  }
  return TRUE_WORDS.includes(word);
}

export function parseCredentialType(text: string): string {
  const type = parseLine(text, 64).toLowerCase().replace(/[ -]/g, '_');
  // A placeholder stored as a credential type would make the product impossible to buy.
  if (!/^[a-z][a-z\d_]*$/.test(type) || [...TRUE_WORDS, ...FALSE_WORDS, 'none', 'null', 'na', 'nan'].includes(type)) {
    throw new CellError(`"${text}" is not a credential type such as medical_license. Leave the cell empty for none.`);
  }
  return type;
}

export function parseImageSources(text: string): string[] {
  return splitList(text, MAX_IMAGE_COUNT).map(source => {
    if (!source.startsWith('https://') && /^[a-z]+:|^[\\/]|(?:^|[\\/])\.\.(?:[\\/]|$)/i.test(source)) {
      throw new CellError(`"${source}" is neither an https:// URL nor the name of a file in images/.`);
    }
    return source;
  });
}
