import type { PriceTier } from '../catalog/catalog.tables.js';
import { CatalogFileError, CellError, createRowError } from './importErrors.js';
import {
  cleanCell,
  parseBoolean,
  parseCode,
  parseCredentialType,
  parseGtin,
  parseImageSources,
  parseLine,
  parseParagraphs,
  parsePriceCents,
  parsePriceTiers,
  parseStock,
} from './parseCells.js';
import { readHeader, type CatalogColumn, type CatalogHeader } from './readHeader.js';
import type { TableRow } from './tableRow.js';

/** An undefined field keeps the stored value, and an empty string clears it. */
export interface CatalogRow {
  rowNumber: number;
  sku: string;
  title: string;
  category: string;
  basePriceCents: number;
  brand: string | undefined;
  description: string | undefined;
  unitLabel: string | undefined;
  gtin: string | undefined;
  priceTiers: PriceTier[] | undefined;
  stock: number | undefined;
  taxExemptEligible: boolean | undefined;
  requiresCredential: string | undefined;
  isActive: boolean | undefined;
  imageSources: string[] | undefined;
}

interface CatalogFile {
  ignoredColumns: string[];
  rows: AsyncGenerator<CatalogRow>;
}

function parseRow({ rowNumber, cells }: TableRow, header: CatalogHeader, currency: string): CatalogRow {
  function readCell<Value>(column: CatalogColumn, parseText: (text: string) => Value): Value | undefined {
    const index = header.columnIndexes.get(column);
    try {
      return index === undefined ? undefined : parseText(cleanCell(cells[index] ?? ''));
    } catch (error) {
      throw error instanceof CellError ? createRowError(rowNumber, column, error.message) : error;
    }
  }
  function readFilledCell<Value>(column: CatalogColumn, parseText: (text: string) => Value): Value | undefined {
    return readCell(column, text => (text === '' ? undefined : parseText(text)));
  }
  function readRequiredCell<Value>(column: CatalogColumn, parseText: (text: string) => Value): Value {
    const value = readFilledCell(column, parseText);
    if (value === undefined || value === '') {
      throw createRowError(rowNumber, column, 'is empty.');
    }
    return value;
  }

  return {
    rowNumber,
    sku: readRequiredCell('sku', text => parseCode(text, 64)),
    title: readRequiredCell('title', text => parseLine(text, 500)),
    category: readRequiredCell('category', text => parseLine(text, 100)),
    basePriceCents: readRequiredCell('base_price', text => parsePriceCents(text, currency)),
    brand: readCell('brand', text => parseLine(text, 100)),
    description: readCell('description', text => parseParagraphs(text, 10_000)),
    unitLabel: readCell('unit_label', text => parseLine(text, 60)),
    gtin: readCell('gtin', text => (text === '' ? '' : parseGtin(text))),
    priceTiers: readCell('price_tiers', text => parsePriceTiers(text, currency)),
    stock: readFilledCell('stock', parseStock),
    taxExemptEligible: readFilledCell('tax_exempt_eligible', parseBoolean),
    requiresCredential: readCell('requires_credential', text => (text === '' ? '' : parseCredentialType(text))),
    isActive: readFilledCell('is_active', parseBoolean),
    imageSources: readCell('images', parseImageSources),
  };
}

async function* parseRows(header: CatalogHeader, currency: string): AsyncGenerator<CatalogRow> {
  for await (const row of header.dataRows) {
    if (row.cells.every(cell => typeof cell === 'string' && cell.trim() === '')) {
      continue;
    }
    // An unquoted `4,20` shifts every later cell, so even an empty surplus cell is refused.
    if (row.cells.length !== header.cellCount) {
      throw new CatalogFileError(
        `Row ${row.rowNumber} has ${row.cells.length} cells, but the header has ${header.cellCount}. ` +
          'Give each row every column, and put quotes around a value that contains the delimiter, like "4,20".',
      );
    }
    yield parseRow(row, header, currency);
  }
}

/** Reads the header now and the rows on demand. Both throw `CatalogFileError` at the first fault. */
export async function openCatalogFile(filePath: string, currency: string): Promise<CatalogFile> {
  const header = await readHeader(filePath);
  return { ignoredColumns: header.ignoredColumns, rows: parseRows(header, currency) };
}
