import type { CellError } from './importErrors.js';

/** A cell's text, or the reason that a workbook's cell has none. */
export type TableCell = string | CellError;

export interface TableRow {
  /** The row's number in a spreadsheet: empty rows count, line breaks inside a cell do not. */
  rowNumber: number;
  cells: TableCell[];
}
