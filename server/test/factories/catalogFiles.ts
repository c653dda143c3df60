import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import type { Database } from '../../src/database/database.js';
import { importCatalog } from '../../src/features/catalogImport/importCatalog.js';

export const REQUIRED_HEADER = 'sku,title,category,base_price';

/** Writes a catalog file, with `images/` beside it, that is deleted after the test. */
export async function writeCatalogFile(content: string | Buffer, imagesByName: Record<string, Buffer> = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tallycrate-catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await mkdir(path.join(directory, 'images'));
  for (const [name, image] of Object.entries(imagesByName)) {
    await writeFile(path.join(directory, 'images', name), image);
  }
  const filePath = path.join(directory, 'catalog.csv');
  await writeFile(filePath, content);
  return filePath;
}

export async function importLines(database: Database, lines: string[], imagesByName?: Record<string, Buffer>) {
  return importCatalog(database, await writeCatalogFile(lines.join('\n'), imagesByName), { currency: 'USD' });
}

export function createImage(width = 64, height = 64, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}
