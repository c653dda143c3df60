import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase, replaceDatabaseName } from '../../dev/databases.js';
import { createBusiness, createMember } from '../../test/factories/accounts.js';
import { importLines, REQUIRED_HEADER } from '../../test/factories/catalogFiles.js';
import { systemClock } from '../adapters/clock.js';
import { searchProducts } from '../features/search/searchProducts.js';
import { createLogger } from '../logger.js';
import { createDatabase } from './database.js';
import { assertMigrated, migrateDatabase } from './migrateDatabase.js';

const FIRST_SCHEMA_MIGRATION_COUNT = 2;

async function copyFirstMigrations() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tallycrate-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp('migrations', directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  journal.entries.length = FIRST_SCHEMA_MIGRATION_COUNT;
  await writeFile(journalPath, JSON.stringify(journal));
  return directory;
}

async function createFirstSchemaDatabase() {
  const databaseUrl = replaceDatabaseName(inject('templateDatabaseUrl'), `tallycrate_test_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(databaseUrl);
  const database = createDatabase(databaseUrl, createLogger('error'));
  onTestFinished(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });
  await migrateDatabase(databaseUrl, await copyFirstMigrations());
  return { database, databaseUrl };
}

test('refuses to start on a database with pending migrations', async () => {
  const { databaseUrl } = await createFirstSchemaDatabase();

  await expect(assertMigrated(databaseUrl)).rejects.toThrow('pending migrations');
});

test('finds a product of the first schema by text and price after the migrations', async () => {
  const { database, databaseUrl } = await createFirstSchemaDatabase();
  const business = await createBusiness(database);
  const member = await createMember(database, business);
  await importLines(database, [REQUIRED_HEADER, 'CHEAP,Copy Paper,Paper,4', 'COSTLY,Copy Paper,Paper,40']);

  await migrateDatabase(databaseUrl);

  const context = { database, business, member, clock: systemClock };
  const { items } = await searchProducts(context, { query: 'paper', maxPriceCents: 500 });
  expect(items.map(item => item.sku)).toEqual(['CHEAP']);
});
