import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { readSheet } from 'read-excel-file/node';
import { CatalogFileError } from './importErrors.js';

export interface TableRow {
  /** The row's number in a spreadsheet: empty rows count, line breaks inside a cell do not. */
  rowNumber: number;
  cells: string[];
}

export type TableReader = () => AsyncGenerator<TableRow>;

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_RECORD_LENGTH = 100_000;
const SPREADSHEET_PRECISION = 15;

async function* readCsvRows(filePath: string, delimiter: string): AsyncGenerator<TableRow> {
  const parser = parse({
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_RECORD_LENGTH,
  });
  // `pipeline` forwards a read error to the parser, whose iterator throws it.
  const records: AsyncIterable<string[]> = pipeline(createReadStream(filePath), parser, () => undefined);
  let rowNumber = 0;
  try {
    for await (const cells of records) {
      rowNumber += 1;
      yield { rowNumber, cells };
    }
  } catch (error) {
    if (error instanceof CsvError) {
      throw new CatalogFileError(`Row ${parser.info.records + 1} is not valid CSV. ${error.message}`);
    }
    throw error;
  }
}

async function* readWorkbookRows(filePath: string): AsyncGenerator<TableRow> {
  // A workbook stores 11.49 as the nearest double; a spreadsheet displays 15 digits of it.
  const parseNumber = (text: string): number => Number(Number(text).toPrecision(SPREADSHEET_PRECISION));
  const rows = await readSheet(filePath, { parseNumber }).catch((error: unknown) => {
    throw new CatalogFileError(`The file is not a readable .xlsx workbook. ${String(error)}`);
  });
  for (const [index, values] of rows.entries()) {
    const cells = values.map(value => (value instanceof Date ? value.toISOString() : String(value ?? '')));
    yield { rowNumber: index + 1, cells };
  }
}

/** Returns each way in which the file may be laid out. The header row decides between them. */
export function listTableReaders(filePath: string): TableReader[] {
  if (path.extname(filePath).toLowerCase() === '.xlsx') {
    return [() => readWorkbookRows(filePath)];
  }
  return DELIMITERS.map(delimiter => () => readCsvRows(filePath, delimiter));
}
