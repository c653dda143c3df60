import { fileURLToPath } from 'node:url';
import type { ServerContext } from '../../src/context.js';
import { importCatalog } from '../../src/features/catalogImport/importCatalog.js';

const DEMO_CATALOG_PATH = fileURLToPath(new URL('../catalog/catalog.csv', import.meta.url));

export async function seedCatalog({ database, config }: ServerContext): Promise<void> {
  await importCatalog(database, DEMO_CATALOG_PATH, { currency: config.CURRENCY });
}
