import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import type { Database } from '../../src/database/database.js';
import { importCatalog } from '../../src/features/catalogImport/importCatalog.js';

export const REQUIRED_HEADER = 'sku,title,category,base_price';
export const WORKBOOK_PATH = fileURLToPath(new URL('../fixtures/catalog.xlsx', import.meta.url));

/** Writes a catalog file, with `images/` beside it, that is deleted after the test. */
export async function writeCatalogFile(
  content: string | Buffer,
  imagesByName: Record<string, Buffer> = {},
  fileName = 'catalog.csv',
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tallycrate-catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await mkdir(path.join(directory, 'images'));
  for (const [name, image] of Object.entries(imagesByName)) {
    await writeFile(path.join(directory, 'images', name), image);
  }
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

/** Writes a workbook whose rows hold text, or cells given as the attributes and content of their XML element. */
export async function writeWorkbookFile(rows: (string | { attributes: string; content: string })[][]) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) => {
      const { attributes, content } =
        typeof cell === 'string' ? { attributes: 't="inlineStr"', content: `<is><t>${cell}</t></is>` } : cell;
      return `<c r="${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}" ${attributes}>${content}</c>`;
    });
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  const sheet = strToU8(`<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`);
  const workbook = zipSync({ ...unzipSync(await readFile(WORKBOOK_PATH)), 'xl/worksheets/sheet1.xml': sheet });
  return writeCatalogFile(Buffer.from(workbook), {}, 'catalog.xlsx');
}

export async function importLines(database: Database, lines: string[], imagesByName?: Record<string, Buffer>) {
  return importCatalog(database, await writeCatalogFile(lines.join('\n'), imagesByName), { currency: 'USD' });
}

export function createImage(width = 64, height = 64, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}
