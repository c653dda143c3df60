import { readFile } from 'node:fs/promises';
import { readSheet } from 'read-excel-file/node';
import { findFailedFormulas, type FailedFormula } from './findFailedFormulas.js';
import { CatalogFileError, CellError } from './importErrors.js';
import type { TableCell, TableRow } from './tableRow.js';

const SPREADSHEET_PRECISION = 15;

/** A workbook stores 11.49 as the nearest double; a spreadsheet displays 15 digits of it. */
function parseNumber(text: string): number {
  return Number(Number(text).toPrecision(SPREADSHEET_PRECISION));
}

function toTableCell(value: unknown): TableCell {
  return value instanceof Date
    ? new CellError('a spreadsheet turned this into a date or time. Format the column as text and enter it again.')
    : String(value ?? '');
}

function createFormulaError({ errorText }: FailedFormula): CellError {
  return new CellError(
    errorText
      ? `holds the spreadsheet error ${errorText}.`
      : 'holds a formula without a result. Open the file in a spreadsheet and save it again.',
  );
}

async function readFirstSheet(workbook: Buffer): Promise<TableCell[][]> {
  const rows = (await readSheet(workbook, { parseNumber })).map(values => values.map(toTableCell));
  const columnCount = rows[0]?.length ?? 0;
  for (const formula of findFailedFormulas(workbook).filter(({ columnIndex }) => columnIndex < columnCount)) {
    // The library drops the last rows when it reads all of their cells as empty.
    const cells = (rows[formula.rowIndex] ??= Array.from({ length: columnCount }, () => ''));
    cells[formula.columnIndex] = createFormulaError(formula);
  }
  return rows;
}

export async function* readWorkbookRows(filePath: string): AsyncGenerator<TableRow> {
  const rows = await readFile(filePath)
    .then(readFirstSheet)
    .catch((error: unknown) => {
      throw new CatalogFileError(`The file is not a readable .xlsx workbook. ${String(error)}`);
    });
  for (const [index, cells = []] of rows.entries()) {
    yield { rowNumber: index + 1, cells };
  }
}
