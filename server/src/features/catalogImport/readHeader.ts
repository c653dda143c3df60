import { CatalogFileError, createRowError } from './importErrors.js';
import { listTableReaders } from './readTable.js';
import type { TableCell, TableRow } from './tableRow.js';

const REQUIRED_COLUMNS = ['sku', 'title', 'category', 'base_price'] as const;
const CATALOG_COLUMNS = [
  ...REQUIRED_COLUMNS,
  'brand',
  'description',
  'unit_label',
  'gtin',
  'price_tiers',
  'stock',
  'tax_exempt_eligible',
  'requires_credential',
  'is_active',
  'images',
] as const;
const MAX_HEADER_ROW_NUMBER = 20;

export type CatalogColumn = (typeof CATALOG_COLUMNS)[number];

export interface CatalogHeader {
  columnIndexes: Map<CatalogColumn, number>;
  ignoredColumns: string[];
  cellCount: number;
  dataRows: AsyncGenerator<TableRow>;
}

/** `Base Price`, `basePrice` and `base_price` name the same column. */
function findColumn(heading: TableCell): CatalogColumn | undefined {
  if (typeof heading !== 'string') return undefined;
  const key = heading.toLowerCase().replace(/[\s_\-\u200B]/g, '');
  return CATALOG_COLUMNS.find(column => column.replaceAll('_', '') === key);
}

/** Consumes `rows` up to the header: the first row that names two catalog columns. */
async function findHeaderRow(rows: AsyncGenerator<TableRow>): Promise<TableRow | null> {
  for (let rowCount = 0; rowCount < MAX_HEADER_ROW_NUMBER; rowCount += 1) {
    const row = await rows.next();
    if (row.done) {
      break;
    }
    if (row.value.cells.filter(findColumn).length >= 2) {
      return row.value;
    }
  }
  await rows.return(undefined);
  return null;
}

function parseHeader({ rowNumber, cells }: TableRow): Omit<CatalogHeader, 'dataRows'> {
  const columnIndexes = new Map<CatalogColumn, number>();
  const ignoredColumns: string[] = [];
  for (const [index, heading] of cells.entries()) {
    const column = findColumn(heading);
    if (column && columnIndexes.has(column)) {
      throw createRowError(rowNumber, column, 'appears twice in the header.');
    } else if (column) {
      columnIndexes.set(column, index);
    } else if (typeof heading === 'string' && heading.trim() !== '') {
      ignoredColumns.push(heading.trim());
    }
  }
  const missingColumn = REQUIRED_COLUMNS.find(column => !columnIndexes.has(column));
  if (missingColumn) {
    throw createRowError(rowNumber, missingColumn, 'is required, but the header does not have it.');
  }
  return { columnIndexes, ignoredColumns, cellCount: cells.length };
}

export async function readHeader(filePath: string): Promise<CatalogHeader> {
  for (const readRows of listTableReaders(filePath)) {
    const rows = readRows();
    const headerRow = await findHeaderRow(rows);
    if (headerRow) {
      try {
        return { ...parseHeader(headerRow), dataRows: rows };
      } catch (error) {
        await rows.return(undefined);
        throw error;
      }
    }
  }
  throw new CatalogFileError(
    `None of the first ${MAX_HEADER_ROW_NUMBER} rows is a header with the columns ${REQUIRED_COLUMNS.join(', ')}. ` +
      'The file must be "CSV UTF-8" or .xlsx, with the products on its first sheet.',
  );
}
