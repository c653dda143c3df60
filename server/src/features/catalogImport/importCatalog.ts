import path from 'node:path';
import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { runTransaction, type Database } from '../../database/database.js';
import { refreshCategories } from '../catalog/categories.js';
import { lockCatalog } from '../catalog/lockCatalog.js';
import { enqueueCoverIndexing } from '../coverSearch/coverSearch.jobs.js';
import { finishIndexing, indexProducts } from '../search/indexProducts.js';
import type { Vocabulary } from '../search/vocabulary.js';
import { applyStagedRows } from './applyStagedRows.js';
import { CatalogFileError } from './importErrors.js';
import { importImages } from './importImages.js';
import { openCatalogFile, type CatalogRow } from './readCatalogRows.js';
import { createStagingTable, stageRows } from './stageRows.js';

interface ImportOptions {
  /** The deployment's ISO 4217 code. A price with another currency's sign is refused. */
  currency: string;
  onProgress?: (rowCount: number) => void;
  fetchImage?: typeof fetch;
}

interface ImportResult {
  rowCount: number;
  createdCount: number;
  updatedCount: number;
  ignoredColumns: string[];
}

const MAX_BATCH_ROW_COUNT = 2_000;
// Images take far longer than rows, so they also end a batch. That keeps progress reports frequent.
const MAX_BATCH_IMAGE_COUNT = 100;

async function* readBatches(rows: AsyncIterable<CatalogRow>): AsyncGenerator<CatalogRow[]> {
  let batch: CatalogRow[] = [];
  let imageCount = 0;
  for await (const row of rows) {
    batch.push(row);
    imageCount += row.imageSources?.length ?? 0;
    if (batch.length === MAX_BATCH_ROW_COUNT || imageCount >= MAX_BATCH_IMAGE_COUNT) {
      yield batch;
      batch = [];
      imageCount = 0;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/** Inserts or updates products by SKU in one transaction. A fault in the file throws `CatalogFileError`. */
export async function importCatalog(
  database: Database,
  filePath: string,
  { currency, onProgress, fetchImage = fetch }: ImportOptions,
): Promise<ImportResult> {
  const imageLocations = { imageDirectory: path.join(path.dirname(filePath), 'images'), fetchImage };
  return runTransaction(database, async transaction => {
    await lockCatalog(transaction);
    await createStagingTable(transaction);
    const { rows, ignoredColumns } = await openCatalogFile(filePath, currency);
    const vocabularyChanges: Vocabulary = new Map();
    let rowCount = 0;
    // The stream reads one batch ahead, so that Node parses while PostgreSQL writes.
    const batches: AsyncIterable<CatalogRow[]> = Readable.from(readBatches(rows), { highWaterMark: 1 });
    for await (const batch of batches) {
      const imageIdsBySource = await importImages(transaction, batch, imageLocations);
      await indexProducts(transaction, await stageRows(transaction, batch, imageIdsBySource), vocabularyChanges);
      rowCount += batch.length;
      onProgress?.(rowCount);
    }
    if (rowCount === 0) {
      throw new CatalogFileError('The file has a header but no products.');
    }
    await finishIndexing(transaction, vocabularyChanges);
    const counts = await applyStagedRows(transaction);
    await refreshCategories(transaction);
    await enqueueCoverIndexing(transaction);
    // Autovacuum would take a minute to notice the new rows, and queries would be planned badly until then.
    await transaction.execute(sql`
      analyze search_documents, search_terms, categories,
        products (id, sku, category_id, gtin, base_price_cents, rating_rank, is_active)`);
    return { rowCount, ...counts, ignoredColumns };
  });
}
