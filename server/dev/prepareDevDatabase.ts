import { sql } from 'drizzle-orm';
import { SetupError } from '../src/config.js';
import type { ServerContext } from '../src/context.js';
import type { Database } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { ensureDatabase } from './databases.js';

// The mark is the comment on a schema of its own.
const SEEDING_MARK = 'seeding';
const READY_MARK = 'ready';

async function readMark(database: Database): Promise<string | null> {
  const { rows } = await database.execute<{ mark: string | null }>(
    sql`select obj_description(to_regnamespace('tallycrate_dev'), 'pg_namespace') as mark`,
  );
  return rows[0]?.mark ?? null;
}

async function writeMark(database: Database, mark: string): Promise<void> {
  await database.execute(
    sql.raw(`create schema if not exists tallycrate_dev; comment on schema tallycrate_dev is '${mark}'`),
  );
}

async function listTableNames(database: Database): Promise<string[]> {
  const { rows } = await database.execute<{ name: string }>(
    sql`select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  );
  return rows.map(row => row.name);
}

async function hasData(database: Database): Promise<boolean> {
  const checks = (await listTableNames(database)).map(tableName => `exists (select from ${tableName})`);
  const { rowCount } = await database.execute(sql.raw(`select where ${['false', ...checks].join(' or ')}`));
  return rowCount === 1;
}

/** Creates, migrates and seeds the database. Refuses one that holds data from anywhere else. */
export async function prepareDevDatabase(
  context: ServerContext,
  seedData?: (context: ServerContext) => Promise<void>,
): Promise<void> {
  const { config, database } = context;
  await ensureDatabase(config.DATABASE_URL);
  const mark = await readMark(database);
  if (mark === null && (await hasData(database))) {
    throw new SetupError(
      'DATABASE_URL names a database with data that the development server did not create. Name a new database.',
    );
  }
  await migrateDatabase(config.DATABASE_URL);
  if (mark === READY_MARK) return;

  if (mark === SEEDING_MARK) {
    // The previous seed was interrupted.
    await database.execute(sql.raw(`truncate ${(await listTableNames(database)).join(', ')} restart identity`));
  }
  await writeMark(database, SEEDING_MARK);
  await seedData?.(context);
  await writeMark(database, READY_MARK);
}
