import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { inArray } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { images } from '../catalog/catalog.tables.js';
import { renderImageSizes } from '../catalog/renderImageSizes.js';
import { createRowError } from './importErrors.js';
import type { CatalogRow } from './readCatalogRows.js';

interface ImageLocations {
  imageDirectory: string;
  fetchImage: typeof fetch;
}

interface ImageReference {
  source: string;
  rowNumber: number;
}

const MAX_IMAGE_BYTES = 20_000_000;
const DOWNLOAD_TIMEOUT_MS = 30_000;
const CONCURRENT_IMAGE_COUNT = 16;

async function openImage(source: string, locations: ImageLocations): Promise<AsyncIterable<Uint8Array>> {
  if (!source.startsWith('https://')) {
    return createReadStream(path.join(locations.imageDirectory, source));
  }
  const response = await locations.fetchImage(source, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body) {
    throw new Error(`The server answered with status ${response.status}.`);
  }
  return response.body;
}

async function readImage(source: string, locations: ImageLocations): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of await openImage(source, locations)) {
    byteCount += chunk.length;
    if (byteCount > MAX_IMAGE_BYTES) {
      throw new Error(`The image is larger than ${MAX_IMAGE_BYTES} bytes.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function refuseImage({ source, rowNumber }: ImageReference, error: unknown): never {
  throw createRowError(rowNumber, 'images', `cannot use "${source}". ${error instanceof Error ? error.message : ''}`);
}

/** The id is a hash of the original, so a URL's content never changes and a known image is not rendered again. */
async function storeImages(
  transaction: Transaction,
  references: ImageReference[],
  locations: ImageLocations,
): Promise<{ source: string; id: string }[]> {
  const files = await Promise.all(
    references.map(async reference => {
      const original = await readImage(reference.source, locations).catch(error => refuseImage(reference, error));
      return { ...reference, original, id: createHash('sha256').update(original).digest('hex').slice(0, 32) };
    }),
  );
  const storedImages = await transaction
    .select({ id: images.id })
    .from(images)
    .where(
      inArray(
        images.id,
        files.map(file => file.id),
      ),
    );
  const newImages = await Promise.all(
    files
      .filter(file => !storedImages.some(image => image.id === file.id))
      .map(async file => ({
        id: file.id,
        ...(await renderImageSizes(file.original).catch(error => refuseImage(file, error))),
      })),
  );
  if (newImages.length > 0) {
    await transaction.insert(images).values(newImages).onConflictDoNothing();
  }
  return files;
}

/** Stores the images that `rows` name, and returns their ids by source. */
export async function importImages(
  transaction: Transaction,
  rows: CatalogRow[],
  locations: ImageLocations,
): Promise<Map<string, string>> {
  const references = rows.flatMap(({ imageSources = [], rowNumber }) =>
    imageSources.map(source => ({ source, rowNumber })),
  );
  const idsBySource = new Map<string, string>();
  while (references.length > 0) {
    for (const { source, id } of await storeImages(
      transaction,
      references.splice(0, CONCURRENT_IMAGE_COUNT),
      locations,
    )) {
      idsBySource.set(source, id);
    }
  }
  return idsBySource;
}
