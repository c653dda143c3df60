import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { CatalogFileError } from './importErrors.js';
import type { TableRow } from './tableRow.js';

type TableReader = () => AsyncGenerator<TableRow>;

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_RECORD_LENGTH = 100_000;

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

async function* readXlsxRows(filePath: string): AsyncGenerator<TableRow> {
  // Loaded on first use, because its libraries take a fifth of the command's start.
  const { readWorkbookRows } = await import('./readWorkbookRows.js');
  yield* readWorkbookRows(filePath);
}

/** Returns each way in which the file may be laid out. The header row decides between them. */
export function listTableReaders(filePath: string): TableReader[] {
  if (path.extname(filePath).toLowerCase() === '.xlsx') {
    return [() => readXlsxRows(filePath)];
  }
  return DELIMITERS.map(delimiter => () => readCsvRows(filePath, delimiter));
}
