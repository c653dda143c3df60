import { SetupError } from '../../config.js';

/** A fault in the catalog file. Its message tells the operator what to correct. */
export class CatalogFileError extends SetupError {}

/** A fault in one cell, raised where the row and the column are not known. */
export class CellError extends Error {}

export function createRowError(rowNumber: number, column: string, problem: string): CatalogFileError {
  return new CatalogFileError(`Row ${rowNumber}, column ${column}: ${problem}`);
}
