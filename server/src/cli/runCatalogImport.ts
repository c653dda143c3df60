import {
  currencyConfigSchema,
  databaseConfigSchema,
  parseEnvironment,
  SetupError,
  type Environment,
} from '../config.js';
import { connectClient } from '../database/connectClient.js';
import { createDatabase, getDatabaseError } from '../database/database.js';
import { importCatalog } from '../features/catalogImport/importCatalog.js';
import { CatalogFileError } from '../features/catalogImport/importErrors.js';
import { createLogger } from '../logger.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';

const UNDEFINED_TABLE = '42P01';

function printProgress(rowCount: number): void {
  process.stderr.write(`Read ${rowCount.toLocaleString('en-US')} products${process.stderr.isTTY ? '\r' : '\n'}`);
}

function explainFailure(error: unknown): never {
  if (error instanceof CatalogFileError) {
    throw new SetupError(`${error.message}\nNothing was imported.`);
  }
  if (getDatabaseError(error)?.code === UNDEFINED_TABLE) {
    throw new SetupError('The database has no tables yet. Run `npm run migrate`, or `npm run dev` once.');
  }
  // Drizzle's wrapper would print a whole batch as the query's parameters.
  throw getDatabaseError(error) ?? error;
}

/** Imports the file that the command's argument names into `environment.DATABASE_URL`, and prints the outcome. */
export async function runCatalogImport(environment: Environment): Promise<void> {
  const filePath = resolveArgumentPath('import-catalog -- FILE');
  const config = parseEnvironment(databaseConfigSchema.extend(currencyConfigSchema.shape), environment);
  // Reports an unreachable server with its fix, which the pool does not.
  const client = await connectClient(config.DATABASE_URL);
  await client.end();
  console.log(`Importing into database "${client.database}" at ${client.host}:${client.port}.`);
  const database = createDatabase(config.DATABASE_URL, createLogger('warn'), 1);
  const startTime = performance.now();
  const options = { currency: config.CURRENCY, onProgress: printProgress };
  const { rowCount, createdCount, updatedCount, ignoredColumns } = await importCatalog(database, filePath, options)
    .catch(explainFailure)
    .finally(() => database.$client.end());

  const seconds = ((performance.now() - startTime) / 1000).toFixed(1);
  const unchangedCount = rowCount - createdCount - updatedCount;
  console.log(
    `Imported ${rowCount} products in ${seconds} s: ${createdCount} new, ${updatedCount} updated, ${unchangedCount} unchanged.`,
  );
  if (ignoredColumns.length > 0) {
    console.warn(`Ignored columns that are not part of the format: ${ignoredColumns.join(', ')}`);
  }
}
